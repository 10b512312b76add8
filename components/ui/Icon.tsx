import type { ReactElement } from 'react';
import { ICON_SIZE } from '@/constants/metrics';
import { TONES, type Tone } from '@/constants/palettes';
import { usePalette } from '@/hooks/usePalette';
import { Glyph } from './Glyph';

/** Write each name as a whole literal: the web build keeps only the glyphs that the code names. */
export type IconName = keyof typeof Glyph.glyphMap;

interface Props {
  name: IconName;
  size?: keyof typeof ICON_SIZE | number;
  tone?: Tone;
  /** In place of a tone, for a club's or a provider's own colour. */
  color?: string;
}

/** Hidden from screen readers: the control around it carries the label. */
export function Icon({ name, size = 'medium', tone = 'ink', color }: Props): ReactElement {
  const palette = usePalette();
  return (
    <Glyph
      aria-hidden
      name={name}
      size={typeof size === 'number' ? size : ICON_SIZE[size]}
      color={color ?? palette[TONES[tone]]}
    />
  );
}
