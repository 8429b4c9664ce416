import type { ClipboardService } from '@/services/services';

/** iOS reports a refused paste as an empty clipboard, so a browser's refusal also gives "". */
export async function readClipboardText(clipboard: ClipboardService): Promise<string> {
  const text = await clipboard.readText().catch(() => '');
  return text.trim() === '' ? '' : text;
}
