// Records are kept where the token is: in the tab, or in the browser if the person asked for that.
const LASTING = "oag.lasting";
const PERSONAL_KEY = /^oag\.(cache|unsent)\./;

let area = null;

const currentArea = () =>
  (area ??=
    !sessionStorage.getItem("oag.session") && localStorage.getItem(LASTING)
      ? localStorage
      : sessionStorage);

export const isLasting = () => currentArea() === localStorage;

/** Moves this tab's records, so that a draft follows its writer's new choice. */
export function chooseArea(lasting) {
  const [from, to] = lasting ? [sessionStorage, localStorage] : [localStorage, sessionStorage];
  for (const key of Object.keys(from).filter((each) => PERSONAL_KEY.test(each))) {
    to.setItem(key, from.getItem(key));
    from.removeItem(key);
  }
  if (lasting) localStorage.setItem(LASTING, "yes");
  else localStorage.removeItem(LASTING);
  area = to;
}

export const keyValue = {
  getItem: async (key) => currentArea().getItem(key),
  setItem: async (key, value) => currentArea().setItem(key, value),
  removeItem: async (key) => currentArea().removeItem(key),
  getAllKeys: async () => Object.keys(currentArea()),
};
