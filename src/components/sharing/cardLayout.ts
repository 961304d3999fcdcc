import { countCharacters } from '../../domain/records/fields';

export const CARD_FORMATS = ['square', 'story'] as const;
export type CardFormat = (typeof CARD_FORMATS)[number];

/** A card is designed at this width, and every length is scaled to its real width. */
export const CARD_WIDTH = 360;

const IMAGE_WIDTH_PIXELS = 1080;

// A story's inset keeps the watermark above the reply bar that social apps draw over it.
export const CARD_LAYOUTS = {
  square: {
    height: 360,
    bottomInset: 0,
    horizonInset: -22,
    emoji: 34,
    title: 22,
    numeral: 84,
    label: 16,
  },
  story: {
    height: 640,
    bottomInset: 64,
    horizonInset: 70,
    emoji: 52,
    title: 28,
    numeral: 124,
    label: 20,
  },
};

/** The width in points that is at least 1080 pixels. */
export function getCaptureWidth(pixelRatio: number): number {
  return Math.ceil(IMAGE_WIDTH_PIXELS / pixelRatio);
}

/** Fits a title of 80 characters in four lines. */
export function getTitleSize(format: CardFormat, title: string): number {
  const characterCount = countCharacters(title);
  const factor = characterCount > 48 ? 0.68 : characterCount > 22 ? 0.82 : 1;
  return CARD_LAYOUTS[format].title * factor;
}

/** Fits `text` on one line, down to a size at which it wraps instead. */
export function getNumeralSize(format: CardFormat, text: string): number {
  return Math.max(28, Math.min(CARD_LAYOUTS[format].numeral, 440 / text.length));
}
