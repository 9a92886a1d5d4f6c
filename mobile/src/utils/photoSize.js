import { PHOTO_LONG_EDGE } from "../constants/evidence";

/** The size to upload a picture at: its longer side shrunk to the limit, never enlarged. */
export function uploadSize({ width, height }) {
  const scale = Math.min(1, PHOTO_LONG_EDGE / Math.max(width, height));
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}
