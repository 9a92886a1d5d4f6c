import { createHash } from "node:crypto";
import sharp from "sharp";

const GRAIN_PX = 5;

/** A JPEG of smooth noise, the same for the same seed. At 480 by 640 it weighs about 50 KB. */
export function makePhoto({ width = 480, height = 640, seed = 0 } = {}) {
  const raw = {
    width: Math.ceil(width / GRAIN_PX),
    height: Math.ceil(height / GRAIN_PX),
    channels: 3,
  };
  const noise = createHash("shake256", { outputLength: raw.width * raw.height * raw.channels })
    .update(String(seed))
    .digest();
  return sharp(noise, { raw })
    .resize(width, height, { fit: "fill" })
    .jpeg({ quality: 37 })
    .toBuffer();
}

const smallPhoto = (await makePhoto({ width: 48, height: 64 })).toString("base64");

/** A valid body for a check-in or check-out. */
export const punchBody = (changes) => ({
  lat: 12.9716,
  lng: 77.5946,
  accuracyM: 12,
  address: "1 Test Road",
  photo: smallPhoto,
  ...changes,
});
