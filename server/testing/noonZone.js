const hoursPastNoon = new Date().getUTCHours() - 12;

/** A zone where it is about noon now, so that no workday closes or turns over during a run. */
export const NOON_ZONE = `Etc/GMT${hoursPastNoon < 0 ? "" : "+"}${hoursPastNoon}`;
