import { PlainError } from "../errors.js";

/** A stream's UTF-8 text. It stops reading past `bytesMax`, and refuses rather than guesses. */
export async function readText(stream, bytesMax, { tooLarge, notUtf8 }) {
  const chunks = [];
  let size = 0;
  for await (const chunk of stream) {
    size += chunk.length;
    if (size > bytesMax) throw new PlainError(tooLarge);
    chunks.push(chunk);
  }
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(Buffer.concat(chunks));
  } catch {
    throw new PlainError(notUtf8);
  }
}
