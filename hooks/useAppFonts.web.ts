/** The page's own style sheet loads the fonts, and nothing waits for them. */
export function useAppFonts(): boolean {
  return true;
}
