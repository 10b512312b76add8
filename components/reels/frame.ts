/** The space that a page of the reels has. */
export interface Frame {
  width: number;
  height: number;
  /** The header lies over this much of the page. */
  top: number;
  fontScale: number;
}

const NARROW_WIDTH = 280;

/** Narrower, in points of text, than any phone at its usual text size. */
export function isNarrow({ width, fontScale }: Frame): boolean {
  return width / fontScale < NARROW_WIDTH;
}
