import path from "node:path";
import helmet from "@fastify/helmet";
import serveFiles from "@fastify/static";
import { ANYONE } from "../auth/guard.js";

export const WEB_APP_DIR = path.join(import.meta.dirname, "..", "..", "mobile", "dist");

const HASHED_FOLDERS = ["_expo", "assets"];
const SELF = "'self'";
const NONE = "'none'";

const contentSecurityPolicy = {
  useDefaults: false,
  directives: {
    defaultSrc: [NONE],
    scriptSrc: [SELF],
    // React Native for Web and Expo's modules add style elements as they run.
    styleSrc: [SELF, "'unsafe-inline'"],
    imgSrc: [SELF, "data:", "blob:"],
    connectSrc: [SELF, "data:", "blob:"],
    fontSrc: [SELF],
    manifestSrc: [SELF],
    workerSrc: [SELF],
    baseUri: [NONE],
    formAction: [NONE],
    frameAncestors: [NONE],
  },
};

/** Serves the built browser app from `root`, to anyone. */
export async function webApp(app, { root }) {
  app.addHook("onRoute", (route) => {
    route.config = { ...route.config, access: ANYONE };
  });
  await app.register(helmet, {
    contentSecurityPolicy,
    strictTransportSecurity: { includeSubDomains: false },
    xFrameOptions: { action: "deny" },
  });
  await app.register(serveFiles, {
    root,
    preCompressed: true,
    dotfiles: "ignore",
    cacheControl: false,
    acceptRanges: false,
    // npm gives every packed file one date, so a new index.html could pass for the old one.
    etag: false,
    lastModified: false,
    setHeaders(reply, file) {
      // Helmet has set the page's policy on the raw response, which the API's would override.
      reply.header("content-security-policy", reply.raw.getHeader("content-security-policy"));
      const [folder] = path.relative(root, file).split(path.sep);
      reply.headers({
        "cache-control": HASHED_FOLDERS.includes(folder)
          ? "public, max-age=31536000, immutable"
          : "no-cache",
        "permissions-policy": "camera=(self), geolocation=(self), microphone=()",
      });
    },
  });
}
