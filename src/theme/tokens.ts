export interface Palette {
  background: string;
  surface: string;
  /** Icon tiles, value chips and tracks on a surface. */
  surfaceMuted: string;
  /** The selected segment of a control, on `border`. */
  surfaceRaised: string;
  text: string;
  textSecondary: string;
  accent: string;
  onAccent: string;
  accentMuted: string;
  /** The ground of a banner or a selected row. */
  accentSoft: string;
  border: string;
  /** The track of a switch that is off. */
  switchTrack: string;
  danger: string;
  onDanger: string;
  dangerSoft: string;
  backdrop: string;
}

export const PALETTES: Record<'light' | 'dark', Palette> = {
  light: {
    background: '#F5F5F3',
    surface: '#FFFFFF',
    surfaceMuted: '#F0F1ED',
    surfaceRaised: '#FFFFFF',
    text: '#2C2C2C',
    textSecondary: '#656565',
    accent: '#5A6B52',
    onAccent: '#FFFFFF',
    accentMuted: '#B9C6B3',
    accentSoft: '#E8EDE4',
    border: '#E4E4E1',
    switchTrack: '#C4C4C0',
    danger: '#B3261E',
    onDanger: '#FFFFFF',
    dangerSoft: '#FBEAE8',
    backdrop: 'rgba(18, 18, 18, 0.45)',
  },
  dark: {
    background: '#121212',
    surface: '#1E1E1E',
    surfaceMuted: '#2A2C29',
    surfaceRaised: '#4A4D48',
    text: '#F5F5F5',
    textSecondary: '#B8B8B8',
    accent: '#A3B899',
    onAccent: '#161A14',
    accentMuted: '#55644E',
    accentSoft: '#252D22',
    border: '#333333',
    switchTrack: '#555555',
    danger: '#F2B8B5',
    onDanger: '#3B0907',
    dangerSoft: '#3A2120',
    backdrop: 'rgba(0, 0, 0, 0.65)',
  },
};

export const WHITE = '#FFFFFF';
export const BLACK = '#000000';
/** Text on a light event background. */
export const INK = '#161616';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, section: 48, screen: 20 };

export const radii = { tile: 10, button: 14, group: 16, card: 20, sheet: 24, round: 999 };

export const sizes = {
  touchTarget: 44,
  header: 50,
  row: 54,
  button: 54,
  addButton: 60,
  iconTile: 32,
  /** Content stays in a centred column of this width on a tablet. */
  contentWidth: 640,
};

/** Clock digits keep their order in right-to-left languages. Use it as an inline style. */
export const CLOCK_DIRECTION = { direction: 'ltr' } as const;

export const durations = { fast: 150, normal: 250, fill: 700 };

export const shadows = {
  surface: '0 2px 10px rgba(0, 0, 0, 0.04)',
  card: '0 4px 14px rgba(0, 0, 0, 0.14)',
  floating: '0 6px 18px rgba(0, 0, 0, 0.24)',
};

export const CONFETTI_COLORS = ['#FFE0B5', '#F09A78', '#A3B899', '#6CC4CE', '#EE9FA6', '#F0AD62'];

/** The suggestions of the Editor's colour sheet. */
export const COLOR_SWATCHES = [
  '#B3362B',
  '#C8601D',
  '#F2C14E',
  '#4B7B45',
  '#17807A',
  '#1F6FB2',
  '#3D3F9E',
  '#7340A3',
  '#B03373',
  '#5C4433',
  '#3E4A56',
  '#151515',
  '#FAD4CF',
  '#FBE3C0',
  '#DCEBC8',
  '#CBE9EC',
  '#DAD7F7',
  '#F7F4EC',
] as const;
