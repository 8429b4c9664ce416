import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { ShareService } from './shareService';

const TYPE_IDENTIFIERS = {
  'text/plain': 'public.utf8-plain-text',
  'text/csv': 'public.comma-separated-values-text',
  'image/png': 'public.png',
};

/** The file stays in the cache, because the receiving app may read it after the sheet closes. */
async function shareFile(
  fileName: string,
  mimeType: keyof typeof TYPE_IDENTIFIERS,
  content: string,
  encoding: 'utf8' | 'base64',
) {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(content, { encoding });
  await shareAsync(file.uri, { mimeType, UTI: TYPE_IDENTIFIERS[mimeType] });
  // expo-sharing does not report a dismissal.
  return 'shared' as const;
}

export function createShareService(): ShareService {
  return {
    async shareText(message) {
      const { action } = await Share.share({ message });
      return action === Share.dismissedAction ? 'dismissed' : 'shared';
    },
    shareTextFile: ({ fileName, mimeType, content }) =>
      shareFile(fileName, mimeType, content, 'utf8'),
    shareImage: ({ fileName, base64Png }) => shareFile(fileName, 'image/png', base64Png, 'base64'),
  };
}
