import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { createShareService } from '@/services/createShareService';

const mockWrite = jest.fn();

jest.mock('react-native', () => ({
  Share: { share: jest.fn(), dismissedAction: 'dismissedAction' },
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((directory, name) => ({
    uri: `${directory}/${name}`,
    create: jest.fn(),
    write: mockWrite,
  })),
}));

test('shareText reports a dismissed share sheet', async () => {
  Share.share.mockResolvedValue({ action: 'dismissedAction' });

  expect(await createShareService().shareText('Teams')).toBe('dismissed');
});

test('shareImage decodes the PNG into a cache file and shares that file', async () => {
  await createShareService().shareImage({ fileName: 'teams.png', base64Png: 'iVBORw0K' });

  expect(mockWrite).toHaveBeenCalledWith('iVBORw0K', { encoding: 'base64' });
  expect(shareAsync).toHaveBeenCalledWith('file:///cache/teams.png', {
    mimeType: 'image/png',
    UTI: 'public.png',
  });
});
