export const FONT_FAMILIES = {
  light: 'NotoSans_300Light',
  regular: 'NotoSans_400Regular',
  semibold: 'NotoSans_600SemiBold',
  serif: 'Fraunces_400Regular',
  round: 'Nunito_700Bold',
  mono: 'DMMono_400Regular',
} as const;

export const TEXT_VARIANTS = {
  display: { fontFamily: FONT_FAMILIES.serif, fontSize: 32, lineHeight: 42 },
  largeTitle: { fontFamily: FONT_FAMILIES.semibold, fontSize: 28, lineHeight: 38 },
  title: { fontFamily: FONT_FAMILIES.semibold, fontSize: 24, lineHeight: 32 },
  headline: { fontFamily: FONT_FAMILIES.semibold, fontSize: 17, lineHeight: 24 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 16, lineHeight: 23 },
  bodyStrong: { fontFamily: FONT_FAMILIES.semibold, fontSize: 16, lineHeight: 23 },
  label: { fontFamily: FONT_FAMILIES.regular, fontSize: 14, lineHeight: 20 },
  labelStrong: { fontFamily: FONT_FAMILIES.semibold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 12, lineHeight: 17 },
  captionStrong: { fontFamily: FONT_FAMILIES.semibold, fontSize: 12, lineHeight: 17 },
  /** A large figure on a surface, such as a percentage or a statistic. */
  figure: { fontFamily: FONT_FAMILIES.light, fontSize: 32, lineHeight: 40 },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;

export interface EventFont {
  numerals: string;
  title: string;
}

const EVENT_FONTS = {
  sans: { numerals: FONT_FAMILIES.light, title: FONT_FAMILIES.semibold },
  serif: { numerals: FONT_FAMILIES.serif, title: FONT_FAMILIES.serif },
  round: { numerals: FONT_FAMILIES.round, title: FONT_FAMILIES.round },
  mono: { numerals: FONT_FAMILIES.mono, title: FONT_FAMILIES.mono },
} satisfies Record<string, EventFont>;

export const EVENT_FONT_IDS = Object.keys(EVENT_FONTS) as (keyof typeof EVENT_FONTS)[];

/** An unknown `fontId`, from a newer version, gives the default font. */
export function getEventFont(fontId: string): EventFont {
  return EVENT_FONTS[EVENT_FONT_IDS.find((id) => id === fontId) ?? 'sans'];
}
