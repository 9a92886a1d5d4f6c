export const openSettings = jest.fn(async () => {});
export const sendIntent = jest.fn(async () => {});
