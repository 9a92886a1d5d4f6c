import assert from "node:assert/strict";
import { test } from "node:test";
import { STATUSES } from "#rules";
import { accepted, refused } from "../testing/client.js";
import { describeOnEachDatabase } from "../testing/databases.js";
import { setSite } from "../testing/people.js";
import { freezeClock, startServer } from "../testing/server.js";

const NOW = "2026-03-31T12:00Z";
const idsOf = (complaints) => complaints.map(({ id }) => id);

describeOnEachDatabase("The complaint list", (backend) => {
  async function start(t, hours) {
    const setClock = freezeClock(t, NOW);
    const server = await startServer(t, backend);
    await setSite(server.db, hours);
    const { operator, supervisor } = await server.addTeam();
    async function fileAt(instant, status = "PENDING") {
      setClock(instant);
      const complaint = await accepted(server.file(operator));
      if (status !== "PENDING") {
        await accepted(server.setStatus(supervisor, complaint, { status, remark: "x" }));
      }
      setClock(NOW);
      return complaint;
    }
    async function expectList(query, complaints) {
      for (const person of [operator, supervisor]) {
        assert.deepEqual(
          idsOf((await accepted(server.list(person, query))).items),
          idsOf(complaints),
        );
      }
    }
    return { server, setClock, supervisor, fileAt, expectList };
  }

  test("filters by resolution, newest first", async (t) => {
    const { fileAt, expectList } = await start(t);
    const filed = [];
    for (const status of STATUSES) filed.unshift(await fileAt(NOW, status));
    const [resolved, ...unresolved] = filed;
    await expectList({ from: "", to: "", status: "" }, filed);
    await expectList({ status: "ALL" }, filed);
    await expectList({ status: "Resolved" }, [resolved]);
    await expectList({ status: "PENDING" }, unresolved);
    await expectList({ status: "unresolved" }, unresolved);
  });

  test("takes whole days in the asked zone, or else the site's", async (t) => {
    const { fileAt, expectList } = await start(t, { timeZone: "America/New_York" });
    // 8 March has 23 hours in New York.
    const before = await fileAt("2026-03-08T04:59:59.999Z");
    const first = await fileAt("2026-03-08T05:00Z");
    const last = await fileAt("2026-03-09T03:59:59.999Z");
    const after = await fileAt("2026-03-09T04:00Z");
    await expectList({ from: "2026-03-08", to: "2026-03-08" }, [last, first]);
    await expectList({ from: "2026-03-08", to: "2026-03-08", tz: "Asia/Kolkata" }, [first, before]);
    await expectList({ from: "2026-03-09", tz: "UTC" }, [after, last]);
  });

  test("covers 30 days by default, and announces older unresolved complaints", async (t) => {
    const { server, supervisor, fileAt, expectList } = await start(t);
    await fileAt("2021-01-01T00:00Z");
    const newestOlder = await fileAt("2026-02-01T00:00Z", "IN_PROGRESS");
    await fileAt("2026-03-01T23:59:59.999Z", "RESOLVED");
    const inRange = [await fileAt(NOW), await fileAt("2026-03-02T00:00Z")];
    await expectList({}, inRange);
    await expectList({ to: "2021-01-31" }, []);

    const older = (page) => [page.olderUnresolved, page.olderUnresolvedAt];
    const first = await accepted(server.list(supervisor, { limit: 1 }));
    assert.deepEqual(older(first), [2, newestOlder.createdAt]);
    assert.deepEqual(older(await accepted(server.list(supervisor, { cursor: first.nextCursor }))), [
      null,
      null,
    ]);
    assert.deepEqual(older(await accepted(server.list(supervisor, { to: "2021-01-30" }))), [
      0,
      null,
    ]);
    assert.deepEqual(older(await accepted(server.list((await server.addTeam()).supervisor))), [
      0,
      null,
    ]);
  });

  test("pages without a skip or a repeat through ties, changes and midnight", async (t) => {
    const { server, setClock, supervisor, fileAt } = await start(t);
    const filed = [];
    for (let n = 0; n < 54; n++) filed.unshift(await fileAt("2026-03-02T00:00Z"));
    assert.equal((await accepted(server.list(supervisor))).items.length, 50);

    const pages = [];
    let cursor = "";
    while (cursor !== null) {
      const page = await accepted(
        server.list(supervisor, { status: "unresolved", limit: 9, cursor }),
      );
      pages.push(page.items);
      cursor = page.nextCursor;
      await accepted(
        server.setStatus(supervisor, page.items.at(-1), { status: "RESOLVED", remark: "x" }),
      );
      await fileAt(NOW);
      setClock("2026-04-01T00:01Z");
    }
    assert.equal(pages.length, 6);
    assert.deepEqual(idsOf(pages.flat()), idsOf(filed));
  });

  test("has no upper end unless asked for one, and says which day it is", async (t) => {
    const { server, supervisor, fileAt, expectList } = await start(t);
    const underWrongClock = await fileAt("2026-04-20T00:00Z");
    const today = await fileAt(NOW);
    await expectList({}, [underWrongClock, today]);
    await expectList({ from: "2026-04-01" }, [underWrongClock]);
    await expectList({ to: "2026-03-31" }, [today]);
    await refused(server.list(supervisor, { from: "2025-03-30" }), "INVALID_INPUT");
    const page = await accepted(server.list(supervisor, { tz: "Pacific/Kiritimati" }));
    assert.equal(page.today, "2026-04-01");
  });

  test("finds unread and overdue complaints whatever the dates, as the inbox counts them", async (t) => {
    const { server, supervisor, fileAt, expectList } = await start(t);
    const old = await fileAt("2021-01-01T00:00Z");
    const resolved = await fileAt("2021-01-02T00:00Z", "RESOLVED");
    const dueNow = await fileAt("2026-03-24T12:00Z");
    const lastWeek = { from: "2026-03-25", to: "2026-03-26" };
    await expectList({ status: "overdue", ...lastWeek }, [old]);
    await accepted(server.markRead(supervisor, old));
    const unread = await accepted(server.list(supervisor, { status: "unread", ...lastWeek }));
    assert.deepEqual(idsOf(unread.items), idsOf([dueNow, resolved]));
    assert.deepEqual(await accepted(server.inbox(supervisor)), {
      unreadComplaints: 2,
      overdueComplaints: 1,
      pendingCorrections: 0,
    });
  });

  test("searches by name and code in any script, and by reference whatever the dates", async (t) => {
    const { server, supervisor, fileAt } = await start(t);
    const old = await fileAt("2021-01-01T00:00Z");
    const fileAs = async (person) =>
      accepted(server.file(await server.addPerson({ supervisor, ...person })));
    const named = await fileAs({ name: "Émile 100% Тест" });
    const coded = await fileAs({ employeeCode: `X${old.reference}` });
    const others = await accepted(server.file((await server.addTeam()).operator));
    const found = async (query) => idsOf((await accepted(server.list(supervisor, query))).items);
    for (const q of ["éMILE", " тест ", "%", "१००%"])
      assert.deepEqual(await found({ q }), [named.id]);
    assert.deepEqual(await found({ q: `#${old.reference}` }), [old.id]);
    assert.deepEqual(await found({ q: `#${old.reference}`, status: "resolved" }), []);
    assert.deepEqual(await found({ q: `#${others.reference}` }), []);

    const first = await accepted(server.list(supervisor, { q: old.reference, limit: 1 }));
    const rest = await found({ q: old.reference, limit: 1, cursor: first.nextCursor });
    assert.deepEqual([...idsOf(first.items), ...rest], [coded.id, old.id]);
  });

  test("names the bad parameter", async (t) => {
    const { server, supervisor } = await start(t);
    await accepted(server.list(supervisor, { from: "2024-01-01", to: "2024-12-31", limit: 200 }));
    for (const [query, field] of [
      ["from=2024-01-01&to=2025-01-01", "from"],
      ["from=2026-03-02&to=2026-03-01", "from"],
      ["from=2026-02-30", "from"],
      ["to=2026-03-01T00:00Z", "to"],
      ["status=ACKNOWLEDGED", "status"],
      ["status=all&status=all", "status"],
      ["tz=Mars/Olympus", "tz"],
      ["limit=0", "limit"],
      ["limit=201", "limit"],
      ["limit=1e1", "limit"],
      ["cursor=abc", "cursor"],
      ["q=%00", "q"],
      ["q=a&q=b", "q"],
    ]) {
      const { fields } = await refused(server.list(supervisor, query), "INVALID_INPUT");
      assert.deepEqual(Object.keys(fields), [field], query);
    }
  });
});
