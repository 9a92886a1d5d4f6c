import assert from "node:assert/strict";
import { once } from "node:events";
import fs from "node:fs";
import net from "node:net";
import path from "node:path";
import { test } from "node:test";
import { ROOT } from "./lib/paths.js";
import { execute, scratchFolder } from "./testing/scratch.js";
import { signIn, startServing } from "./testing/serving.js";

const DEMO = path.join(ROOT, "scripts", "demo.js");
const INVITATION = /running at (\S+)[^]*ID: (\S+) +Password: (\S+)[^]*ID: (\S+) +Password: (\S+)\n/;

const withTemp = (folder) => ({ ...process.env, TMPDIR: folder, TEMP: folder });

async function listener(t, onConnection) {
  const server = net.createServer(onConnection).listen(0, "127.0.0.1");
  t.after(() => server.close());
  await once(server, "listening");
  return server.address().port;
}

for (const signal of ["SIGINT", "SIGHUP"]) {
  test(`the demo keeps away from a real installation, and is gone after ${signal}`, async (t) => {
    const database = t.mock.fn((socket) => socket.destroy());
    const databaseUrl = `postgres://real@127.0.0.1:${await listener(t, database)}/real`;
    const cwd = scratchFolder({ ".env": `PORT=0\nHOST=127.0.0.2\nDATABASE_URL=${databaseUrl}\n` });
    const temp = scratchFolder();
    const env = { ...withTemp(temp), HOST: "127.0.0.2", DATABASE_URL: databaseUrl, DATA_DIR: cwd };

    const { match, stop } = await startServing(t, [DEMO], { cwd, env, ready: INVITATION });
    const [, url, operatorCode, operatorPassword, supervisorCode, supervisorPassword] = match;
    assert.equal(new URL(url).hostname, "127.0.0.1");
    const operator = await signIn(url, operatorCode, operatorPassword);
    const supervisor = await signIn(url, supervisorCode, supervisorPassword);
    assert.deepEqual([operator.role, supervisor.role], ["operator", "supervisor"]);
    assert.equal(operator.user.supervisorId, supervisor.user.id);
    assert.match(await (await fetch(url)).text(), /<title>Operator Attendance/);
    assert.equal(fs.readdirSync(temp).length, 1);

    await stop(signal);
    assert.deepEqual(fs.readdirSync(temp), []);
    assert.deepEqual(fs.readdirSync(cwd), [".env"]);
    assert.equal(database.mock.callCount(), 0);
  });
}

test("on a taken port the demo says so, invites nobody and tidies up", async (t) => {
  const temp = scratchFolder();
  const env = { ...withTemp(temp), PORT: String(await listener(t)) };
  await assert.rejects(execute(process.execPath, [DEMO], { cwd: temp, env }), {
    code: 1,
    stdout: "",
    stderr: /already in use/,
  });
  assert.deepEqual(fs.readdirSync(temp), []);
});
