import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { ImageSize } from '../lib/imageSize';

/** Re-encodes as a JPEG, which drops the EXIF data, and returns the URI of the temporary file. */
export async function resizeImage(
  uri: string,
  getSize: (sourceSize: ImageSize) => ImageSize,
  quality: number,
): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  const nativeObjects: { release: () => void }[] = [context];
  try {
    const source = await context.renderAsync();
    nativeObjects.push(source);
    const size = getSize(source);
    // Android aliases when it shrinks by more than half in one step.
    let { width, height } = source;
    while (width > 2 * size.width && height > 2 * size.height) {
      width = Math.round(width / 2);
      height = Math.round(height / 2);
      context.resize({ width, height });
    }
    const image = await context.resize(size).renderAsync();
    nativeObjects.push(image);
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: quality })).uri;
  } finally {
    for (const nativeObject of nativeObjects) nativeObject.release();
  }
}
