import type { ShareOutcome, ShareService } from './shareService';

const OBJECT_URL_LIFETIME_MS = 60_000;

/**
 * Resolves with null when the browser has no share sheet or refuses it, which it does for some
 * file types and when the tap that started the action is more than a few seconds old.
 */
async function openShareSheet(data: ShareData): Promise<ShareOutcome | null> {
  try {
    await navigator.share(data);
    return 'shared';
  } catch (error) {
    return error instanceof DOMException && error.name === 'AbortError' ? 'dismissed' : null;
  }
}

async function copyText(text: string): Promise<ShareOutcome> {
  await navigator.clipboard.writeText(text);
  return 'copied';
}

function downloadFile(file: File): ShareOutcome {
  const url = URL.createObjectURL(file);
  Object.assign(document.createElement('a'), { href: url, download: file.name }).click();
  setTimeout(() => URL.revokeObjectURL(url), OBJECT_URL_LIFETIME_MS);
  return 'downloaded';
}

async function shareFile(file: File): Promise<ShareOutcome> {
  return (await openShareSheet({ files: [file] })) ?? downloadFile(file);
}

export function createShareService(): ShareService {
  return {
    shareText: async (text) => (await openShareSheet({ text })) ?? copyText(text),
    shareTextFile: ({ fileName, mimeType, content }) =>
      shareFile(new File([content], fileName, { type: mimeType })),
    shareImage({ fileName, base64Png }) {
      const bytes = Uint8Array.from(atob(base64Png), (character) => character.charCodeAt(0));
      return shareFile(new File([bytes], fileName, { type: 'image/png' }));
    },
  };
}
