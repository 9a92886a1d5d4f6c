export const preferredLanguages = () => navigator.languages;

export const lastingStorage = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
};

export function declareLanguage(code) {
  document.documentElement.lang = code;
}
