import { Platform } from 'react-native';

/*
 * The native halves of expo-notifications' permissions and of expo-tracking-transparency, written
 * from their Kotlin and Swift sources. Android is version 13 or later.
 */

/** How a prompt ends. On iOS only the tracking prompt can be dismissed, by another taking its place. */
type Answer = 'allow' | 'refuse' | 'dismiss' | 'fail' | 'never';

const newPhone = () => ({
  /** To the next prompts, in order. */
  answers: [] as Answer[],
  notifications: 'unasked' as 'unasked' | 'refused once' | 'refused' | 'granted' | 'switched off',
  tracking: 'undetermined' as 'undetermined' | 'granted' | 'denied',
  trackingRequests: 0,
  identifierReads: 0,
});

export const phone = newPhone();
export const resetPhone = () => Object.assign(phone, newPhone());

async function prompt() {
  const answer = phone.answers.shift();
  if (answer === 'fail') throw new Error('The system could not show the prompt');
  return answer === 'never' ? new Promise<never>(() => undefined) : answer;
}

const onIos = (status) => ({
  status,
  granted: status === 'granted',
  canAskAgain: status !== 'denied',
});

async function getPermissionsAsync() {
  const state = phone.notifications;
  if (Platform.OS === 'ios')
    return onIos({ unasked: 'undetermined', granted: 'granted' }[state] ?? 'denied');
  return {
    status: state === 'granted' ? 'granted' : 'denied',
    granted: state === 'granted' || state === 'switched off',
    canAskAgain: state !== 'refused',
  };
}

export const notificationsModule = {
  getPermissionsAsync,
  async requestPermissionsAsync() {
    const state = phone.notifications;
    const answer = state === 'unasked' || state === 'refused once' ? await prompt() : null;
    const asksTwice = Platform.OS === 'android' && state === 'unasked';
    if (answer === 'allow') phone.notifications = 'granted';
    if (answer === 'refuse') phone.notifications = asksTwice ? 'refused once' : 'refused';
    return getPermissionsAsync();
  },
};

export const trackingModule = {
  async requestPermissionsAsync() {
    phone.trackingRequests += 1;
    const answer = phone.tracking === 'undetermined' ? await prompt() : null;
    phone.tracking = { allow: 'granted', refuse: 'denied' }[answer] ?? phone.tracking;
    return onIos(phone.tracking);
  },
  getAdvertisingId() {
    phone.identifierReads += 1;
    return '00000000-0000-0000-0000-000000000000';
  },
};
