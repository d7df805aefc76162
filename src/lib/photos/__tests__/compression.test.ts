import { mockImageManipulator } from '@dev/testing/imageManipulator';

import { compressImage } from '../compression';

const sourceUri = 'file:///picked.heic';
const smallFiles = { getFileSize: async () => 500_000 };

test.each([
  [
    { width: 4000, height: 3000 },
    { width: 1600, height: 1200 },
  ],
  [
    { width: 3000, height: 4000 },
    { width: 1200, height: 1600 },
  ],
  [
    { width: 9000, height: 2 },
    { width: 1600, height: 1 },
  ],
])('an image of %j is scaled down to %j', async (size, expected) => {
  const { context } = mockImageManipulator(size);

  await compressImage(sourceUri, smallFiles);

  expect(context.resize).toHaveBeenCalledWith(expected);
});

test('a small image is encoded as JPEG without being enlarged', async () => {
  const { context, image } = mockImageManipulator({ width: 800, height: 600 });

  await compressImage(sourceUri, smallFiles);

  expect(context.resize).not.toHaveBeenCalled();
  expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
});

test('cropToSquare keeps the centre', async () => {
  const { context } = mockImageManipulator({ width: 4000, height: 3000 });

  await compressImage(sourceUri, smallFiles, { cropToSquare: true });

  expect(context.crop).toHaveBeenCalledWith({
    originX: 500,
    originY: 0,
    width: 3000,
    height: 3000,
  });
  expect(context.resize).toHaveBeenCalledWith({ width: 1600, height: 1600 });
});

test('the quality drops until the file has at most 1,500,000 bytes', async () => {
  mockImageManipulator();
  const getFileSize = jest.fn().mockResolvedValueOnce(1_500_001).mockResolvedValueOnce(1_500_000);

  expect(await compressImage(sourceUri, { getFileSize })).toBe('file:///compressed/0.7');
});

test('an image that is too large at every quality is rejected', async () => {
  mockImageManipulator();

  await expect(compressImage(sourceUri, { getFileSize: async () => 2_000_000 })).rejects.toThrow(
    'exceeds 1500000 bytes',
  );
});
