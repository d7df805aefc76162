import { File, Paths } from 'expo-file-system';

import { files } from '../files';

// jest-expo backs expo-file-system with an in-memory file system.
const sourceFile = new File(Paths.cache, 'compressed.jpg');

beforeEach(async () => {
  await files.deleteAccountFiles();
  sourceFile.create({ overwrite: true });
  sourceFile.write('jpeg bytes');
  await files.saveDraftFile('first.jpg', sourceFile.uri);
  await files.saveDraftFile('second.jpg', sourceFile.uri);
});

test('saves a draft in the document directory', async () => {
  expect(await files.getDraftFileUri('first.jpg')).toBe(`${Paths.document.uri}drafts/first.jpg`);
});

test('keeps a draft after its source is evicted from the cache', async () => {
  sourceFile.delete();

  expect(await new File(Paths.document, 'drafts', 'first.jpg').text()).toBe('jpeg bytes');
});

test('deletes only the named draft', async () => {
  await files.deleteDraftFile('first.jpg');

  expect(await files.getDraftFileUri('first.jpg')).toBeNull();
  expect(await files.getDraftFileUri('second.jpg')).not.toBeNull();
});

test('ignores the deletion of a missing draft', async () => {
  await expect(files.deleteDraftFile('missing.jpg')).resolves.toBeUndefined();
});

test('deletes all drafts', async () => {
  await files.deleteAccountFiles();

  expect(await files.getDraftFileUri('first.jpg')).toBeNull();
  expect(await files.getDraftFileUri('second.jpg')).toBeNull();
});

test('measures a file in bytes', async () => {
  expect(await files.getFileSize(sourceFile.uri)).toBe(10);
});

test('gives an upload part the type that Android requires', async () => {
  expect(await files.createUploadFile(sourceFile.uri)).toMatchObject({
    uri: sourceFile.uri,
    type: 'image/jpeg',
  });
});
