import sharp from "sharp";

/** A drawn head and shoulders as a base64 JPEG, in a hue of its own for each number. */
export async function drawPortrait(number) {
  const hue = (number * 47) % 360;
  const drawing = `<svg xmlns="http://www.w3.org/2000/svg" width="480" height="640">
    <rect width="480" height="640" fill="hsl(${hue}, 30%, 82%)"/>
    <ellipse cx="240" cy="640" rx="210" ry="220" fill="hsl(${hue}, 45%, 35%)"/>
    <ellipse cx="240" cy="290" rx="105" ry="125" fill="hsl(25, 45%, ${40 + (number % 4) * 8}%)"/>
    <path d="M120 250a120 115 0 0 1 240 0h20v20H100v-20z" fill="hsl(${hue}, 55%, 55%)"/>
  </svg>`;
  return (await sharp(Buffer.from(drawing)).jpeg({ quality: 60 }).toBuffer()).toString("base64");
}
