import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

import type { FileStorage } from '@/lib/services/types';

import { fitSize } from './geometry';

const MAX_EDGE_PX = 1600;
const MAX_FILE_BYTES = 1_500_000;
/** The encoder has no size limit option, so these are tried in order. */
const JPEG_QUALITIES = [0.85, 0.7, 0.5, 0.3, 0.1];

/**
 * Returns the URI of a JPEG within the upload limits. Every image is encoded again, which converts
 * HEIC, applies the EXIF orientation and drops the metadata.
 */
export async function compressImage(
  sourceUri: string,
  files: Pick<FileStorage, 'getFileSize'>,
  { cropToSquare } = { cropToSquare: false },
): Promise<string> {
  const image = await renderWithinLimits(sourceUri, cropToSquare);
  try {
    for (const quality of JPEG_QUALITIES) {
      const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
      if ((await files.getFileSize(uri)) <= MAX_FILE_BYTES) {
        return uri;
      }
    }
    throw new Error(`JPEG exceeds ${MAX_FILE_BYTES} bytes at every quality`);
  } finally {
    image.release();
  }
}

async function renderWithinLimits(sourceUri: string, cropToSquare: boolean): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(sourceUri);
  try {
    // The picker can report a size of 0, or the size before rotation. The decoded image is exact.
    const original = await context.renderAsync();
    const { width, height } = original;
    original.release();

    const shortEdge = Math.min(width, height);
    const size = cropToSquare ? { width: shortEdge, height: shortEdge } : { width, height };
    if (cropToSquare) {
      context.crop({
        originX: Math.floor((width - shortEdge) / 2),
        originY: Math.floor((height - shortEdge) / 2),
        ...size,
      });
    }
    if (Math.max(size.width, size.height) > MAX_EDGE_PX) {
      context.resize(fitSize(size, { width: MAX_EDGE_PX, height: MAX_EDGE_PX }));
    }
    return await context.renderAsync();
  } finally {
    context.release();
  }
}
