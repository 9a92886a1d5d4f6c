// Draws the images of the app. Run `node scripts/draw-icons.js` after changing the mark.
import path from "node:path";
import sharp from "sharp";
import brand from "../mobile/plugins/brand.js";
import { MOBILE } from "./lib/paths.js";

/** A map pin with a tick cut out of it, 100 units high and centred on the origin. */
const MARK = `
  <mask id="tick">
    <rect x="-50" y="-50" width="100" height="100" fill="white"/>
    <path d="M-16 -14 L-5 -3 L17 -26" fill="none" stroke="black" stroke-width="9"
      stroke-linecap="round" stroke-linejoin="round"/>
  </mask>
  <path d="M-19 34.5 C-37 39.5 -27 47.5 0 47.5 C27 47.5 37 39.5 19 34.5" fill="none"
    stroke="${brand.sky}" stroke-width="5" stroke-linecap="round"/>
  <path d="M-3 37 C-14 26 -35 7 -35 -15 A35 35 0 0 1 35 -15 C35 7 14 26 3 37 Q0 40 -3 37 Z"
    fill="white" mask="url(#tick)"/>`;

const ground = (radius) =>
  `<rect x="-50" y="-50" width="100" height="100" rx="${radius}" fill="${brand.navy}"/>`;

const IMAGES = [
  // The App Store refuses an icon with an alpha channel.
  { name: "assets/icon.png", size: 1024, scale: 0.64, behind: ground(0), opaque: true },
  // Android may crop an adaptive icon, and a splash image, to a circle of three fifths its width.
  { name: "assets/adaptive-icon.png", size: 1024, scale: 0.44 },
  { name: "assets/splash.png", size: 864, scale: 0.44 },
  { name: "assets/favicon.png", size: 96, scale: 0.78, behind: ground(22) },
  // For a browser's home screen, which may crop them to a circle of four fifths their width.
  { name: "public/icon-192.png", size: 192, scale: 0.6, behind: ground(0), opaque: true },
  { name: "public/icon-512.png", size: 512, scale: 0.6, behind: ground(0), opaque: true },
];

for (const { name, size, scale, behind = "", opaque = false } of IMAGES) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}"
    viewBox="-50 -50 100 100">${behind}<g transform="scale(${scale})">${MARK}</g></svg>`;
  const image = sharp(Buffer.from(svg));
  await (opaque ? image.removeAlpha() : image)
    .png({ palette: true, effort: 10 })
    .toFile(path.join(MOBILE, name));
}
