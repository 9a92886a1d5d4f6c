// A phone has the app's files already; only a browser needs to keep them.
export function keepAppFiles() {}

export const watchForRelease = () => () => {};
