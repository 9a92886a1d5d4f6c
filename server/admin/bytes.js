import { PlainError } from "../errors.js";

/** A stream's bytes. Past `bytesMax` it stops reading, and refuses with the message `tooLarge`. */
export async function readBytes(stream, bytesMax, tooLarge) {
  const chunks = [];
  let size = 0;
  for await (const chunk of stream) {
    size += chunk.length;
    if (size > bytesMax) throw new PlainError(tooLarge);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}
