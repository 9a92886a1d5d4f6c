// While anything can be closed, one spare history entry stands between Back and leaving the app.
const holders = [];

let removingSpare = false;

function keepSpareInStep() {
  const hasSpare = history.state?.spare === true;
  if (removingSpare || hasSpare === holders.length > 0) return;
  if (hasSpare) {
    removingSpare = true;
    history.back();
  } else {
    history.pushState({ spare: true }, "");
  }
}

// After the render, so that one dialog giving way to another leaves the history alone.
const keepInStepSoon = () => setTimeout(keepSpareInStep);

function onPop() {
  if (!removingSpare && !history.state?.spare) holders.at(-1)?.();
  removingSpare = false;
  keepInStepSoon();
}

/** Returns a way to stop. */
export function watchBrowserBack() {
  window.addEventListener("popstate", onPop);
  // A reload keeps the spare entry, but not what it stood for.
  keepInStepSoon();
  return () => window.removeEventListener("popstate", onPop);
}

/** The latest holder gets the browser's Back. Returns a function that lets go. */
export function holdBrowserBack(onBack) {
  holders.push(onBack);
  keepInStepSoon();
  return () => {
    holders.splice(holders.indexOf(onBack), 1);
    keepInStepSoon();
  };
}
