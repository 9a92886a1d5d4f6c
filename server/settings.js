import { existsSync, readFileSync } from "node:fs";
import { isIP } from "node:net";
import path from "node:path";
import { parseEnv } from "node:util";
import { z } from "zod";
import { PlainError } from "./errors.js";

const LOG_LEVELS = ["trace", "debug", "info", "warn", "error", "fatal", "silent"];

// Trusting every address would let any client choose its own.
const addressRange = z.union([z.cidrv4(), z.cidrv6()]).refine((range) => !range.endsWith("/0"));
const isAddressOrRange = (text) => isIP(text) > 0 || addressRange.safeParse(text).success;

const environmentSchema = z.object({
  PORT: z
    .string()
    .refine((port) => /^\d+$/.test(port) && Number(port) <= 65535, "a number from 0 to 65535")
    .default("3000"),
  HOST: z.string().default("127.0.0.1"),
  DATA_DIR: z.string().default("data"),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, "an address like postgres://user:password@host:5432/database")
    .optional(),
  TRUST_PROXY: z
    .string()
    .transform((list) => (/^(off|false)$/i.test(list) ? [] : list.split(/\s*,\s*/)))
    .refine((list) => list.every(isAddressOrRange), "the proxy's IP address, such as 127.0.0.1")
    .default([]),
  LOG_LEVEL: z.enum(LOG_LEVELS, `one of ${LOG_LEVELS.join(", ")}`).default("info"),
});

function readEnvFile(file) {
  try {
    return existsSync(file) ? parseEnv(readFileSync(file, "utf8").trimStart()) : {};
  } catch (error) {
    throw new PlainError(`Cannot read ${file}: ${error.message}`);
  }
}

/** The environment wins over the `.env` file in `cwd`. An empty value means the default. */
export function loadSettings({ env = process.env, cwd = process.cwd() } = {}) {
  const given = Object.entries({ ...readEnvFile(path.join(cwd, ".env")), ...env })
    .map(([name, value]) => [name, value?.trim()])
    .filter(([, value]) => value);
  const { data, error } = environmentSchema.safeParse(Object.fromEntries(given));
  if (error) {
    const problems = error.issues.map((issue) => `${issue.path[0]} must be ${issue.message}`);
    throw new PlainError(problems.join("; "));
  }
  return {
    port: Number(data.PORT),
    host: data.HOST,
    dataDir: path.resolve(cwd, data.DATA_DIR),
    databaseUrl: data.DATABASE_URL ?? null,
    trustedProxies: data.TRUST_PROXY,
    logLevel: data.LOG_LEVEL,
  };
}
