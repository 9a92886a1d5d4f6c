import { existsSync } from "node:fs";
import path from "node:path";
import { chromium } from "playwright-core";

const NAMES = ["chromium", "chromium-browser", "google-chrome", "chrome.exe"];

const executablePath = [
  process.env.CHROMIUM_PATH,
  ...process.env.PATH.split(path.delimiter).flatMap((dir) =>
    NAMES.map((name) => path.join(dir, name)),
  ),
  "/Applications/Google Chrome.app/Contents/MacOS/Google Chrome",
].find((file) => file && existsSync(file));

/** False if Chromium is installed; else the reason to skip what needs it. */
export const chromiumMissing =
  !executablePath && "Chromium was not found: apt install chromium, or set CHROMIUM_PATH";

/** Reaches loopback, but under a name that makes the page insecure. */
export const INSECURE_HOST = "insecure.test";

export const launchChromium = () =>
  chromium.launch({
    executablePath,
    args: [
      "--use-fake-device-for-media-stream",
      "--disable-quic",
      "--no-proxy-server",
      `--host-resolver-rules=MAP ${INSECURE_HOST} 127.0.0.1, MAP * ~NOTFOUND, EXCLUDE 127.0.0.1`,
    ],
  });
