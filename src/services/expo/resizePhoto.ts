import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { PickedPhoto } from '../media';

const JPEG_QUALITY = 0.85;

/** Re-encodes the image at `uri` as a JPEG whose longer side is at most `maxSidePixels`. */
export async function resizePhoto(uri: string, maxSidePixels: number): Promise<PickedPhoto> {
  const context = ImageManipulator.manipulate(uri);
  // The rendered size, unlike the picker's, always has the EXIF orientation applied.
  let image = await context.renderAsync();
  if (Math.max(image.width, image.height) > maxSidePixels) {
    const size = image.width > image.height ? { width: maxSidePixels } : { height: maxSidePixels };
    image = await context.resize(size).renderAsync();
  }
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  return { uri: saved.uri, mimeType: 'image/jpeg', width: saved.width, height: saved.height };
}
