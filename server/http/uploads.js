// Holding a piece costs memory beyond its bytes, which matters when they come one at a time.
const PIECE_OVERHEAD_BYTES = 512;

/**
 * Bounds the memory of all bodies that are still arriving. Past `maxBytes` the upload that has been
 * silent for longest loses its connection, so stalled ones cannot keep a new one out.
 */
export function boundUploads(app, maxBytes) {
  // Ordered by when each was last heard from.
  const bytesHeld = new Map();
  let total = 0;

  function forget(upload) {
    total -= bytesHeld.get(upload) ?? 0;
    bytesHeld.delete(upload);
  }

  function count(upload, piece) {
    if (upload.destroyed) return;
    const bytes = (bytesHeld.get(upload) ?? 0) + piece.length + PIECE_OVERHEAD_BYTES;
    forget(upload);
    bytesHeld.set(upload, bytes);
    total += bytes;
    while (total > maxBytes) {
      const [stalest] = bytesHeld.keys();
      forget(stalest);
      stalest.destroy();
    }
  }

  app.addHook("preParsing", (request, reply, upload, done) => {
    if (request.method !== "GET") {
      // Unlike `on`, this does not start the stream before Fastify listens to it.
      upload.prependListener("data", (piece) => count(upload, piece));
      upload.on("close", () => forget(upload));
    }
    done();
  });
}
