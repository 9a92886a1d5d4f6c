import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { before, test } from "node:test";
import { npmCommand } from "./lib/install.js";
import { ROOT } from "./lib/paths.js";
import { execute, linkFolder, scratchFolder } from "./testing/scratch.js";
import { addSupervisor, signIn, startServing } from "./testing/serving.js";

const manifest = JSON.parse(fs.readFileSync(path.join(ROOT, "package.json")));

let tarball;
let packedFiles;

/** Runs npm as from a shell, without the settings that a surrounding `npm test` hands down. */
function npm(args, cwd) {
  const env = { ...process.env, JOBS: "max", npm_config_local_prefix: undefined };
  return execute(...npmCommand(args), { cwd, env, maxBuffer: 64 * 2 ** 20 });
}

async function installWithNpm(folder) {
  fs.writeFileSync(
    path.join(folder, "package.json"),
    JSON.stringify({ allowScripts: manifest.allowScripts }),
  );
  await npm(["install", "--no-audit", "--prefer-offline", tarball], folder);
}

/** Needs no registry or compiler: the package still sees only the dependencies it declares. */
async function unpackBesideDependencies(folder) {
  const modules = path.join(folder, "node_modules");
  for (const name of Object.keys(manifest.dependencies)) {
    linkFolder(path.join(ROOT, "node_modules", name), path.join(modules, name));
  }
  await execute("tar", ["-xzf", path.basename(tarball)], { cwd: path.dirname(tarball) });
  fs.renameSync(path.join(path.dirname(tarball), "package"), path.join(modules, manifest.name));
}

before(async () => {
  const folder = scratchFolder();
  const { stdout } = await npm(["pack", "--json", "--pack-destination", folder], ROOT);
  const [{ filename, files }] = JSON.parse(stdout);
  tarball = path.join(folder, filename);
  packedFiles = files.map((file) => file.path);
});

test("the tarball holds the server, the rules and the browser app, and no tests", () => {
  const wanted = /^(server\/|rules\/|mobile\/dist\/|package\.json$|README\.md$|\.env\.example$)/;
  const strays = packedFiles.filter(
    (file) => !wanted.test(file) || /\.test\.js$|\/testing\//.test(file),
  );
  assert.deepEqual(strays, []);
  assert.ok(packedFiles.includes("mobile/dist/index.html"));
});

const [how, install] =
  process.env.CI === "true"
    ? ["installed by npm", installWithNpm]
    : ["unpacked", unpackBesideDependencies];

test(`${how} outside the checkout, oag adds an account and serves the API and the app`, async (t) => {
  const folder = scratchFolder({ ".env": "PORT=0" });
  await install(folder);
  const modules = path.join(folder, "node_modules");
  assert.deepEqual(
    fs.readdirSync(modules).filter((name) => /^@?(expo|react|metro)/.test(name)),
    [],
  );

  const oag = path.join(modules, manifest.name, manifest.bin.oag);
  assert.match(fs.readFileSync(oag, "utf8"), /^#!\/usr\/bin\/env node/);
  const { code, password } = await addSupervisor(oag, folder);
  const { match } = await startServing(t, [oag, "serve"], {
    cwd: folder,
    ready: /Listening on (\S+)\n/,
  });
  const url = match[1];
  assert.equal((await signIn(url, code, password)).role, "supervisor");

  const page = await (await fetch(url)).text();
  const script = await fetch(new URL(/<script src="(.+?)"/.exec(page)[1], url));
  assert.match(script.headers.get("content-encoding"), /^(gzip|br|deflate|zstd)$/);
  assert.match(script.headers.get("cache-control"), /immutable/);
  const font = await fetch(new URL(/"(\/assets\/[^"]+\.ttf)"/.exec(await script.text())[1], url));
  assert.ok(font.ok && (await font.arrayBuffer()).byteLength > 0, "the icon font is served");
});
