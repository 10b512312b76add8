import { PALETTES, type PaletteName } from '@/constants/palettes';
import { createSavedStore } from './savedStore';

interface PaletteChoice {
  name: PaletteName;
  choose: (name: PaletteName) => void;
}

export const usePaletteChoice = createSavedStore<PaletteChoice>(
  {
    name: 'palette',
    version: 1,
    fields: { name: (saved) => typeof saved === 'string' && Object.hasOwn(PALETTES, saved) },
  },
  (set) => ({ name: 'light', choose: (name) => set({ name }) }),
);
