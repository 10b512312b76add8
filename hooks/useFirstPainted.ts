/** Only the web build holds the rest of a screen back for its first card. */
export function useFirstPainted(hasFirst: boolean): boolean {
  return hasFirst;
}
