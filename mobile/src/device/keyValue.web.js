// Not localStorage: cached records must end with the tab, as the token does.
export const keyValue = {
  getItem: async (key) => sessionStorage.getItem(key),
  setItem: async (key, value) => sessionStorage.setItem(key, value),
  removeItem: async (key) => sessionStorage.removeItem(key),
  multiRemove: async (keys) => keys.forEach((key) => sessionStorage.removeItem(key)),
};
