export function firebaseFiles(): Record<'android' | 'ios', string> | null;
