/** Crashlytics has no web SDK, and React has already written the error to the console. */
export function reportCrash(_error: Error): void {}
