import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { type Palette, PALETTES } from '../theme/tokens';

export const ColorSchemeContext = createContext<'light' | 'dark'>('light');

export function useIsDark(): boolean {
  return useContext(ColorSchemeContext) === 'dark';
}

export function usePalette(): Palette {
  return PALETTES[useContext(ColorSchemeContext)];
}

/** Returns a hook for a StyleSheet that depends on the palette. Both variants are built once. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (palette: Palette) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const styles = {
    light: StyleSheet.create(createStyles(PALETTES.light)),
    dark: StyleSheet.create(createStyles(PALETTES.dark)),
  };
  return function useStyles() {
    return styles[useContext(ColorSchemeContext)];
  };
}
