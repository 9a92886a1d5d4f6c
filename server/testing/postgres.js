// A throwaway PostgreSQL cluster on a loopback port, from the programs that Debian installs.
import { execFile, execFileSync, spawn } from "node:child_process";
import { once } from "node:events";
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from "node:fs";
import { createServer } from "node:net";
import { tmpdir } from "node:os";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { promisify } from "node:util";
import pg from "pg";

const DEBIAN_DIR = "/usr/lib/postgresql";

const debianBinDirs = existsSync(DEBIAN_DIR)
  ? readdirSync(DEBIAN_DIR).map((version) => path.join(DEBIAN_DIR, version, "bin"))
  : [];
const binDir = [...process.env.PATH.split(path.delimiter), ...debianBinDirs].find((dir) =>
  ["initdb", "postgres"].every((program) => existsSync(path.join(dir, program))),
);

/** False if PostgreSQL is installed; else the reason to skip what needs it. */
export const postgresMissing = !binDir && "PostgreSQL was not found: apt install postgresql";

/** PostgreSQL refuses to run as root. */
function clusterOwner() {
  if (process.getuid?.() !== 0) return {};
  const idOfNobody = (flag) => Number(execFileSync("id", [flag, "nobody"], { encoding: "utf8" }));
  return { uid: idOfNobody("-u"), gid: idOfNobody("-g") };
}

export async function freePort() {
  const server = createServer().listen(0, "127.0.0.1");
  await once(server, "listening");
  const { port } = server.address();
  await once(server.close(), "close");
  return port;
}

async function runSql(url, text) {
  const client = new pg.Client(url);
  await client.connect();
  return (await client.query(text).finally(() => client.end())).rows;
}

/** Tests skip flushing to disk; `durable` keeps PostgreSQL's defaults, for benchmarks. */
export async function startPostgres({ durable = false } = {}) {
  const dir = mkdtempSync(path.join(tmpdir(), "oag-postgres-"));
  const owner = clusterOwner();
  if (owner.uid) chownSync(dir, owner.uid, owner.gid);
  const options = { ...owner, cwd: dir };
  await promisify(execFile)(
    path.join(binDir, "initdb"),
    ["-D", dir, "-U", "oag", "--auth=trust", "--encoding=UTF8", "--locale=C", "--no-sync"],
    options,
  );

  const port = await freePort();
  const urlOf = (database) => `postgres://oag@127.0.0.1:${port}/${database}`;
  const runAsOwner = (text) => runSql(urlOf("postgres"), text);
  const flags = ["-D", dir, "-h", "127.0.0.1", "-p", port, "-k", "", ...(durable ? [] : ["-F"])];
  let postmaster;
  let databaseCount = 0;
  const killAtExit = () => postmaster.kill("SIGQUIT");

  async function resume() {
    postmaster = spawn(path.join(binDir, "postgres"), flags, { ...options, stdio: "ignore" });
    for (;;) {
      try {
        return await runAsOwner("SELECT 1");
      } catch (error) {
        if (postmaster.exitCode !== null) throw error;
        await sleep(50);
      }
    }
  }

  /** Stops at once, as in a crash; `resume` starts it again. */
  async function halt() {
    if (postmaster.kill("SIGQUIT")) await once(postmaster, "exit");
  }

  process.on("exit", killAtExit);
  await resume();
  return {
    halt,
    resume,
    /** As a standby would be. */
    async setReadOnly(isReadOnly) {
      const [setting, wanted] = ["default_transaction_read_only", isReadOnly ? "on" : "off"];
      await runAsOwner(`ALTER SYSTEM SET ${setting} = ${wanted}`);
      await runAsOwner("SELECT pg_reload_conf()");
      while ((await runAsOwner(`SHOW ${setting}`))[0][setting] !== wanted) await sleep(10);
    },
    /** Stops its processes with their connections open, until the returned function is called. */
    async pause() {
      const others = await runAsOwner(
        "SELECT pid FROM pg_stat_activity WHERE pid <> pg_backend_pid() AND application_name = 'oag'",
      );
      const pids = [postmaster.pid, ...others.map(({ pid }) => pid)];
      for (const pid of pids) process.kill(pid, "SIGSTOP");
      return () => pids.forEach((pid) => process.kill(pid, "SIGCONT"));
    },
    /** Returns the URL of a new, empty database. */
    async createDatabase() {
      const name = `test${++databaseCount}`;
      await runAsOwner(`CREATE DATABASE ${name}`);
      return urlOf(name);
    },
    async stop() {
      process.off("exit", killAtExit);
      await halt();
      rmSync(dir, { recursive: true, force: true });
    },
  };
}
