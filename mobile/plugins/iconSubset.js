// Ionicons has over 1,300 glyphs. A release ships those that the source names.
const fs = require("node:fs");
const path = require("node:path");

const VENDOR = "@expo/vector-icons/build/vendor/react-native-vector-icons";
const FONT = "Fonts/Ionicons.ttf";
const GLYPH_MAP = "glyphmaps/Ionicons.json";

const SOURCE = path.join(__dirname, "..", "src");
const GENERATED = path.join(__dirname, "..", "generated");

function namesIn(file) {
  const text = fs.readFileSync(path.join(SOURCE, file), "utf8");
  const literals = [...text.matchAll(/"([a-z][a-z-]*)"/g)].map(([, name]) => name);
  // A tab names its filled icon, and draws the outline while it is not the active one.
  const isRoutes = file.startsWith("navigation");
  return isRoutes ? literals.flatMap((name) => [name, `${name}-outline`]) : literals;
}

/** The code point of every icon whose name stands in the source as a whole string. */
function usedGlyphs() {
  const files = fs.readdirSync(SOURCE, { recursive: true }).filter((file) => file.endsWith(".js"));
  const names = new Set(files.flatMap(namesIn));
  const glyphs = Object.entries(require(`${VENDOR}/${GLYPH_MAP}`));
  return Object.fromEntries(glyphs.filter(([name]) => names.has(name)));
}

const generatedFile = (original) => path.join(GENERATED, path.basename(original));

// Through a rename, since another bundler may be reading it.
function write(original, content) {
  const partial = `${generatedFile(original)}.${process.pid}`;
  fs.mkdirSync(GENERATED, { recursive: true });
  fs.writeFileSync(partial, content);
  fs.renameSync(partial, generatedFile(original));
}

async function writeIconSubset() {
  const glyphs = usedGlyphs();
  const whole = fs.readFileSync(require.resolve(`${VENDOR}/${FONT}`));
  const characters = String.fromCodePoint(...Object.values(glyphs));
  write(FONT, await require("subset-font")(whole, characters, { targetFormat: "sfnt" }));
  write(GLYPH_MAP, JSON.stringify(glyphs));
}

/** The file that takes the place of an imported one, if any does. */
function iconSubsetFor(name) {
  const original = [FONT, GLYPH_MAP].find((file) => name.endsWith(file));
  return original && generatedFile(original);
}

module.exports = { iconSubsetFor, usedGlyphs, writeIconSubset };
