/** One function that calls each of `stops`, such as an effect returns. */
export const stopTogether =
  (...stops) =>
  () =>
    stops.forEach((stop) => stop());
