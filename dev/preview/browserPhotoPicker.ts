import { colord } from 'colord';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { MAX_PHOTO_DIMENSION } from '../../src/domain/photos';
import type { PhotoPicker, PickedPhoto } from '../../src/services/photoPicker/PhotoPicker';

function drawScaled(image: ImageBitmap, width: number, height: number) {
  const context = new OffscreenCanvas(width, height).getContext('2d');
  if (!context) throw new Error('OffscreenCanvas has no 2d context');
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, width, height);
  return context;
}

async function downscalePhoto(uri: string): Promise<PickedPhoto> {
  const image = await createImageBitmap(await (await fetch(uri)).blob());
  const scale = Math.min(1, MAX_PHOTO_DIMENSION / Math.max(image.width, image.height));
  const { canvas } = drawScaled(image, image.width * scale, image.height * scale);
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.6 });
  const [r = 0, g = 0, b = 0] = drawScaled(image, 1, 1).getImageData(0, 0, 1, 1).data;
  return {
    bytes: new Uint8Array(await jpeg.arrayBuffer()),
    averageColor: colord({ r, g, b }).toHex(),
  };
}

export const browserPhotoPicker: PhotoPicker = {
  async pickPhotos(maxCount) {
    const { assets } = await launchImageLibraryAsync({ allowsMultipleSelection: maxCount > 1 });
    return Promise.all((assets ?? []).slice(0, maxCount).map(({ uri }) => downscalePhoto(uri)));
  },
};
