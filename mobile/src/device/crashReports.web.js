// Crashlytics has no browser version.
export function setCrashUser() {}

export function reportCrash() {}
