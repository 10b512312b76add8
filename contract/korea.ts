/** Korea keeps no summer time, so a fixed shift is exact and needs no Intl data on the phone. */
export const KOREA_OFFSET_MS = 9 * 3_600_000;
