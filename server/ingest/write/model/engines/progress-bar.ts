const WIDTH = 20;

/** `share` runs from 0 to 1. */
export function progressBar(share: number): string {
  return `[${'#'.repeat(Math.floor(share * WIDTH)).padEnd(WIDTH, '-')}]`;
}
