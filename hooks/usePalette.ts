import { StyleSheet } from 'react-native';
import { PALETTES, type Palette, type PaletteName } from '@/constants/palettes';
import { usePaletteChoice } from './stores/palette';

export function usePalette(): Palette {
  return PALETTES[usePaletteChoice((choice) => choice.name)];
}

/** Makes a hook that gives these styles in the current palette. Each sheet is built once. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  describe: (palette: Palette) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const sheets: Partial<Record<PaletteName, Styles>> = {};
  const sheetFor = (name: PaletteName): Styles =>
    (sheets[name] ??= StyleSheet.create(describe(PALETTES[name])));

  return function useStyles() {
    return sheetFor(usePaletteChoice((choice) => choice.name));
  };
}
