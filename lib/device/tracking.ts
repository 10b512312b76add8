import { requestTrackingPermissionsAsync } from 'expo-tracking-transparency';
import { Platform } from 'react-native';

/** Who puts the question. Android has no system prompt: its library always answers "granted". */
export const TRACKING_PROMPT: 'system' | 'own' | 'none' = Platform.OS === 'ios' ? 'system' : 'own';

/** Null when the system did not show its prompt, as while another one is up, or could not. */
export async function askSystemToTrack(): Promise<boolean | null> {
  const answer = await requestTrackingPermissionsAsync().catch(() => null);
  return !answer || answer.status === 'undetermined' ? null : answer.granted;
}
