#!/usr/bin/env node
import { PlainError } from "../errors.js";
import { note } from "./output.js";
import { program } from "./program.js";

try {
  await program.parseAsync();
} catch (error) {
  // A file or disk error already names its cause and path. Anything else is a fault of ours.
  const foreseen = error instanceof PlainError || error.syscall || error.name === "SqliteError";
  note(`error: ${foreseen ? error.message : error.stack}`);
  process.exitCode = 1;
}
