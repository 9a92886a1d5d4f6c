// Records are kept where the token is: in the tab, or in the browser if the person asked for that.
export const SESSION_KEY = "oag.session";
export const LASTING_KEY = "oag.lasting";

const personalKeysIn = (storage) =>
  Object.keys(storage).filter((key) => /^oag\.(session$|cache\.|unsent\.)/.test(key));

let area = null;

const currentArea = () =>
  (area ??=
    !sessionStorage.getItem(SESSION_KEY) && localStorage.getItem(LASTING_KEY)
      ? localStorage
      : sessionStorage);

export const isLasting = () => currentArea() === localStorage;

/** Moves what is stored, so that a draft follows its writer's new choice. */
export function chooseArea(lasting) {
  const [from, to] = lasting ? [sessionStorage, localStorage] : [localStorage, sessionStorage];
  for (const key of personalKeysIn(from)) {
    to.setItem(key, from.getItem(key));
    from.removeItem(key);
  }
  if (lasting) localStorage.setItem(LASTING_KEY, "yes");
  else localStorage.removeItem(LASTING_KEY);
  area = to;
}

export function emptyBothAreas() {
  for (const storage of [sessionStorage, localStorage]) {
    personalKeysIn(storage).forEach((key) => storage.removeItem(key));
  }
}

export const keyValue = {
  getItem: async (key) => currentArea().getItem(key),
  setItem: async (key, value) => currentArea().setItem(key, value),
  removeItem: async (key) => currentArea().removeItem(key),
  getAllKeys: async () => Object.keys(currentArea()),
};

/** Calls `listener` with each key that another tab changes. Returns a way to stop. */
export function watchKeys(listener) {
  const onChange = ({ storageArea, key }) => key && storageArea === currentArea() && listener(key);
  window.addEventListener("storage", onChange);
  return () => window.removeEventListener("storage", onChange);
}
