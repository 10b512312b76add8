import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { ARROWS, MOTIF_STROKE, MOTIFS, type Motif } from '@/contract/motifs';

const ARROW_SHAPE = 0.4;

interface Drawn {
  size: number;
  color: string;
}

const pen = (color: string) =>
  ({
    fill: 'none',
    stroke: color,
    strokeWidth: MOTIF_STROKE,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  }) as const;

export function MotifDrawing({ motif, size, color }: Drawn & { motif: Motif }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <Path d={MOTIFS[motif]} {...pen(color)} />
    </Svg>
  );
}

export function Arrow({ kind, size, color }: Drawn & { kind: keyof typeof ARROWS }): ReactElement {
  const { shaft, mark, dots } = ARROWS[kind];
  return (
    <Svg width={size} height={size * ARROW_SHAPE} viewBox="0 0 100 40">
      <Path d={shaft} strokeDasharray={dots} {...pen(color)} />
      <Path d={mark} {...pen(color)} />
    </Svg>
  );
}
