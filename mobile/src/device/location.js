import { FAILURE, FIX_TIMEOUT_MS } from "../constants/evidence";
import { withTimeout } from "../utils/withTimeout";
import { readPosition } from "./gps";

function fixOf({ coords, mocked }) {
  if (coords.latitude === 0 && coords.longitude === 0) return { failure: FAILURE.UNAVAILABLE };
  return {
    value: {
      lat: coords.latitude,
      lng: coords.longitude,
      accuracyM: coords.accuracy > 0 ? coords.accuracy : 0,
      mocked: mocked === true,
      takenAt: Date.now(),
    },
  };
}

/** Resolves to `{ value }` or `{ failure }`. An accuracy of 0 means unknown. */
export const readFix = () =>
  withTimeout(
    readPosition().then(fixOf, () => ({ failure: FAILURE.UNAVAILABLE })),
    FIX_TIMEOUT_MS,
    { failure: FAILURE.TIMEOUT },
  );
