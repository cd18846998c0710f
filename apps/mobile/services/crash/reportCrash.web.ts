/** Crashlytics has no web version, and React has already written the error to the browser's console. */
export function reportCrash(_error: Error): void {}
