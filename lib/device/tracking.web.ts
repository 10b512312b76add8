/** A browser has no advertising identifier to ask about. */
export const TRACKING_PROMPT: 'system' | 'own' | 'none' = 'none';

export async function askSystemToTrack(): Promise<boolean | null> {
  return false;
}
