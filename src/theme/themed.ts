import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { DAY, type Palette } from './palette';

export const PaletteContext = createContext<Palette>(DAY);

export function usePalette(): Palette {
  return useContext(PaletteContext);
}

/** Makes a hook that gives these styles in the current palette. They are built once for each palette. */
export function themed<Styles extends StyleSheet.NamedStyles<Styles>>(
  describe: (palette: Palette) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const built = new Map<Palette, Styles>();
  return function useStyles() {
    const palette = usePalette();
    const styles = built.get(palette) ?? StyleSheet.create<Styles>(describe(palette));
    built.set(palette, styles);
    return styles;
  };
}
