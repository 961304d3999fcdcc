export const THEME_PACKS = ['landscapes', 'neon', 'glass', 'gradient', 'minimal'] as const;

type ThemePack = (typeof THEME_PACKS)[number];

export interface ArtworkFrame {
  width: number;
  height: number;
  /**
   * Where the text is, so that bright details avoid it. `card`: in rows along the top and bottom.
   * `hero`: in a centred column. `tile`: at the start side, or nowhere. `backdrop`: anywhere.
   */
  layout: 'card' | 'hero' | 'tile' | 'backdrop';
  /** Height at the bottom that other content covers or uses. The horizon rises by this much. */
  bottomInset?: number;
  /** Prefixes gradient ids, which must be unique within a web page. */
  idPrefix: string;
}

/** Themes are plain data and SVG text, so the app, the share page and widgets draw the same. */
export interface EventTheme {
  id: string;
  pack: ThemePack;
  /** The background from top to bottom, for surfaces that cannot draw the artwork. */
  colors: [string, string];
  textColor: string;
  /** Tints the event's progress on a neutral surface. */
  accentColor: string;
  /** Returns the children of an `<svg>` whose viewBox is `0 0 width height`. */
  renderArtwork(frame: ArtworkFrame): string;
  /** An animated theme's second layer, which fades in and out over the artwork. */
  renderMotionLayer?(frame: ArtworkFrame): string;
}
