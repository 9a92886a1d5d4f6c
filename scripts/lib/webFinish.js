// Turns Expo's export into an app that opens offline and is quick to fetch.
import fs from "node:fs";
import path from "node:path";
import { brotliCompressSync, gzipSync } from "node:zlib";
import { generateSW } from "workbox-build";
import { LANGUAGES } from "#rules";
import { listFiles } from "./files.js";

const COMPRESSIBLE = /\.(html|ico|js|json|ttf)$/;

/**
 * One service worker a language, so that a phone holds only the catalogue that it uses, and a new
 * release brings that one along. They cache the files listed here and nothing else.
 */
function writeServiceWorker(folder, language) {
  return generateSW({
    swDest: path.join(folder, `offline-${language}.js`),
    globDirectory: folder,
    globPatterns: ["index.html", "{_expo,assets}/**/*.{js,ttf}"],
    globIgnores: Object.keys(LANGUAGES)
      .filter((other) => other !== language)
      .map((other) => `_expo/**/${other}-*.js`),
    // Their names hold a hash, so the copy that the page has just fetched will do.
    dontCacheBustURLsMatching: /^(_expo|assets)\//,
    ignoreURLParametersMatching: [/./],
    maximumFileSizeToCacheInBytes: Number.MAX_SAFE_INTEGER,
    skipWaiting: true,
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: "production",
  });
}

function writeCompressedCopies(file) {
  const content = fs.readFileSync(file);
  fs.writeFileSync(`${file}.br`, brotliCompressSync(content));
  fs.writeFileSync(`${file}.gz`, gzipSync(content, { level: 9 }));
}

export async function finishWebApp(folder) {
  await Promise.all(Object.keys(LANGUAGES).map((code) => writeServiceWorker(folder, code)));
  listFiles(folder)
    .filter((file) => COMPRESSIBLE.test(file))
    .forEach(writeCompressedCopies);
}
