import { decode } from 'blurhash';
import { colord } from 'colord';
import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';
import { type ImagePickerAsset, launchImageLibraryAsync } from 'expo-image-picker';

import { MAX_PHOTO_BYTES, MAX_PHOTO_DIMENSION } from '../../domain/photos';
import type { PhotoPicker, PickedPhoto } from './PhotoPicker';

const JPEG_QUALITIES = [0.8, 0.6, 0.4, 0.2];

const THUMBNAIL_SIZE = { width: 8, height: 8 };

/**
 * A blurhash with one component is the image's average colour. It is taken from a thumbnail,
 * because expo-image on Android copies its input to an unencrypted disk cache.
 */
async function getAverageColor(image: ImageRef): Promise<string> {
  const thumbnail = await ImageManipulator.manipulate(image).resize(THUMBNAIL_SIZE).renderAsync();
  const { uri } = await thumbnail.saveAsync({ format: SaveFormat.JPEG });
  try {
    const blurhash = await Image.generateBlurhashAsync(uri, [1, 1]);
    if (!blurhash) throw new Error(`Image.generateBlurhashAsync returned no hash for ${uri}`);
    const [r = 0, g = 0, b = 0] = decode(blurhash, 1, 1);
    return colord({ r, g, b }).toHex();
  } finally {
    new File(uri).delete();
  }
}

/** Re-encoding the pixels drops all metadata, the location included. */
async function encodeJpeg(image: ImageRef): Promise<Uint8Array> {
  for (const compress of JPEG_QUALITIES) {
    const file = new File((await image.saveAsync({ format: SaveFormat.JPEG, compress })).uri);
    try {
      if (file.size <= MAX_PHOTO_BYTES) return await file.bytes();
    } finally {
      file.delete();
    }
  }
  throw new Error(`The photo exceeds ${MAX_PHOTO_BYTES} bytes at the lowest JPEG quality`);
}

async function downscalePhoto({ uri, width, height }: ImagePickerAsset): Promise<PickedPhoto> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_PHOTO_DIMENSION) {
    context.resize({ [width > height ? 'width' : 'height']: MAX_PHOTO_DIMENSION });
  }
  const image = await context.renderAsync();
  return { bytes: await encodeJpeg(image), averageColor: await getAverageColor(image) };
}

export const phonePhotoPicker: PhotoPicker = {
  async pickPhotos(maxCount) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
    });
    try {
      const photos: PickedPhoto[] = [];
      // In sequence, so that only one full-size image is in memory.
      for (const asset of assets?.slice(0, maxCount) ?? [])
        photos.push(await downscalePhoto(asset));
      return photos;
    } finally {
      // The picker leaves an unencrypted copy of each photo in the cache directory.
      for (const asset of assets ?? []) new File(asset.uri).delete();
    }
  },
};
