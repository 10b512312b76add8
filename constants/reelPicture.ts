/** A reel's picture is drawn at this size and scaled down to the room that its words leave. */
export const CANVAS = { width: 360, height: 300 } as const;

/** At this scale the smallest size below is still 12 pt. */
export const SMALLEST_SCALE = 0.6;
export const LEAST_PICTURE_HEIGHT = CANVAS.height * SMALLEST_SCALE;

export const PICTURE_TYPE = {
  label: 20,
  strong: 26,
  name: 46,
  banner: 52,
  figure: 96,
  score: 116,
} as const;

export const QUOTE_SIZES = [40, 34, 28, 24, PICTURE_TYPE.label] as const;
