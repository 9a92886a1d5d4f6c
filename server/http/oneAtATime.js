/** Callers who come while `action` runs share its outcome. */
export function oneAtATime(action) {
  let running = null;
  return () => (running ??= action().finally(() => (running = null)));
}
