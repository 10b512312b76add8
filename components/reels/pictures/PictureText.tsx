import type { ReactElement } from 'react';
import { AppText, type AppTextProps } from '@/components/ui/AppText';

const TRACKING = -0.025;

interface Props extends AppTextProps {
  size: number;
  color: string;
  leading?: number;
}

/** Text at the size that the picture was fitted with, which allows for the reader's setting. */
export function PictureText({ size, color, leading = 1.3, style, ...text }: Props): ReactElement {
  const condensed = text.variant === 'figureHero';
  const setting = {
    color,
    fontSize: size,
    lineHeight: Math.round(size * leading),
    letterSpacing: condensed ? 0 : size * TRACKING,
  };
  return <AppText variant="hero" allowFontScaling={false} {...text} style={[setting, style]} />;
}
