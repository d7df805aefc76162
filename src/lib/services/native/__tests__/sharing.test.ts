import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { files } from '../files';
import { sharing } from '../sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });

test('puts the whole text in the message, because Android drops a URL field', async () => {
  await sharing.shareText('Tresor https://example.com/clubs/1');

  expect(share).toHaveBeenLastCalledWith({ message: 'Tresor https://example.com/clubs/1' });
});

test('reports a completed share', async () => {
  expect(await sharing.shareText('Tresor')).toBe(true);
});

test('reports a dismissed share sheet', async () => {
  share.mockResolvedValueOnce({ action: Share.dismissedAction });

  expect(await sharing.shareText('Tresor')).toBe(false);
});

test('shares JSON as a file', async () => {
  await sharing.shareJsonFile('export.json', '{"points":10}');

  const file = new File(Paths.cache, 'exports', 'export.json');
  expect(shareAsync).toHaveBeenCalledWith(
    file.uri,
    expect.objectContaining({ mimeType: 'application/json' }),
  );
  expect(await file.text()).toBe('{"points":10}');
});

test('a shared file is deleted with the account’s files', async () => {
  await sharing.shareJsonFile('export.json', '{"points":10}');

  await files.deleteAccountFiles();

  expect(new File(Paths.cache, 'exports', 'export.json').exists).toBe(false);
});
