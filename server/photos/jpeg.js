import sharp from "sharp";
import { message, PHOTO_SIDE_MAX } from "#rules";

// Each photo is seen once, by one thread.
sharp.cache(false);
sharp.concurrency(1);

export const SMALL_SIDE = 160;

// Checked first, so that no decoder but the JPEG one ever meets an upload.
const JPEG_START = Buffer.from([0xff, 0xd8, 0xff]);
const NOT_A_JPEG = message("photo.notJpeg");
const TOO_MANY_PIXELS = message("photo.tooManyPixels", { max: PHOTO_SIDE_MAX });

/** Gives `{jpeg}`, the bytes as sent, or `{problem}`. */
export async function checkPhoto(base64) {
  const jpeg = Buffer.from(base64, "base64");
  // Node's decoder skips what it does not understand, so only a round trip shows clean base64.
  const isBase64 = jpeg.toString("base64") === base64.padEnd(Math.ceil(base64.length / 4) * 4, "=");
  if (!isBase64 || !jpeg.subarray(0, 3).equals(JPEG_START)) return { problem: NOT_A_JPEG };
  try {
    const image = sharp(jpeg, { ignoreIcc: true });
    const { width, height } = await image.metadata();
    if (Math.max(width, height) > PHOTO_SIDE_MAX) return { problem: TOO_MANY_PIXELS };
    // The last pixel comes only after every row has decoded, which a cut-off photo cannot do.
    const lastPixel = { left: width - 1, top: height - 1, width: 1, height: 1 };
    await image.extract(lastPixel).raw().toBuffer();
    return { jpeg };
  } catch {
    return { problem: NOT_A_JPEG };
  }
}

/** An upright copy that fits a square of SMALL_SIDE, without the original's metadata. */
export const shrink = (jpeg) =>
  sharp(jpeg, { autoOrient: true, ignoreIcc: true })
    .resize(SMALL_SIDE, SMALL_SIDE, { fit: "inside", withoutEnlargement: true })
    .jpeg({ quality: 70 })
    .toBuffer();
