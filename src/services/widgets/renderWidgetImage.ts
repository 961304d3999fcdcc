import {
  FilterMode,
  ImageFormat,
  MipmapMode,
  type SkCanvas,
  Skia,
} from '@shopify/react-native-skia';

import { WIDGET_FRAMES, type WidgetImage } from '../../domain/widgets/snapshot';

/** The largest image then decodes to 2.2 MB, of the 30 MB that WidgetKit allows. */
const PIXELS_PER_POINT = 2;
const JPEG_QUALITY = 90;

/** Draws the photo centred and cropped to cover the frame. */
function drawPhoto(canvas: SkCanvas, bytes: Uint8Array, frameWidth: number, frameHeight: number) {
  const photo = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(bytes));
  if (!photo) throw new Error(`Skia could not decode a photo of ${bytes.length} bytes`);
  const scale = Math.max(frameWidth / photo.width(), frameHeight / photo.height());
  const [width, height] = [photo.width() * scale, photo.height() * scale];
  canvas.drawImageRectOptions(
    photo,
    Skia.XYWHRect(0, 0, photo.width(), photo.height()),
    Skia.XYWHRect((frameWidth - width) / 2, (frameHeight - height) / 2, width, height),
    FilterMode.Linear,
    MipmapMode.Linear,
  );
  photo.dispose();
}

/** Returns a JPEG. The surface is on the CPU, because a background task may not use the GPU. */
export function renderWidgetImage(image: WidgetImage, photoBytes: Uint8Array | null): Uint8Array {
  const { width, height } = WIDGET_FRAMES[image.shape];
  const surface = Skia.Surface.Make(width * PIXELS_PER_POINT, height * PIXELS_PER_POINT);
  const artwork = Skia.SVG.MakeFromString(image.svg);
  if (!surface || !artwork) throw new Error(`Skia could not prepare the image ${image.name}`);

  const canvas = surface.getCanvas();
  canvas.scale(PIXELS_PER_POINT, PIXELS_PER_POINT);
  canvas.drawSvg(artwork, width, height);
  if (image.photo && photoBytes) {
    drawPhoto(canvas, photoBytes, width, height);
    canvas.drawColor(Skia.Color(image.photo.scrimColor));
  }
  const bytes = surface.makeImageSnapshot().encodeToBytes(ImageFormat.JPEG, JPEG_QUALITY);
  surface.dispose();
  return bytes;
}
