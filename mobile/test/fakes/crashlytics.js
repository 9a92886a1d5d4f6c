export const getCrashlytics = jest.fn(() => ({}));
export const recordError = jest.fn();
export const setUserId = jest.fn(async () => null);
