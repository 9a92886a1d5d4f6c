// A phone's Back button reaches the navigator and modals by itself.
export const holdBrowserBack = () => () => {};

export const watchBrowserBack = () => () => {};
