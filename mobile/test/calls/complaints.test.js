import { dayOf, shiftDay } from "@oag/rules";

import * as real from "../../src/api/calls/complaints";
import * as standIn from "../standIns/calls/complaints";
import { describeBothApis, expectFields, expectRefusal } from "../support/bothApis";

const DRAFT = { type: "SALARY", description: " Overtime is missing " };

let keys = 0;
const newKey = () => `key-${++keys}`;

describeBothApis({ real, standIn }, ({ api, signIn }) => {
  function list(query) {
    const today = dayOf(new Date());
    const range = { from: shiftDay(today, -2), to: shiftDay(today, 2), status: "all" };
    return api.getComplaints({ ...range, tz: "UTC", ...query });
  }

  test("files once for a key, and pages newest first", async () => {
    await signIn("LONE");
    await expectRefusal(api.postComplaint(DRAFT, "a"), 400, "NO_SUPERVISOR");
    await signIn("E5");
    const first = await api.postComplaint(DRAFT, "a");
    expect(first).toMatchObject({ description: "Overtime is missing", status: "PENDING" });
    expectFields(
      first,
      "id operatorId operatorName operatorCode supervisorId type description status createdAt updatedAt resolvedAt " +
        "reference supervisorName dueAt overdue confidential escalated aboutDate unread",
    );
    expect(await api.postComplaint(DRAFT, "a")).toEqual(first);
    await expectRefusal(api.postComplaint({ ...DRAFT, type: "OTHER" }, "a"), 409, "KEY_REUSED");
    const second = await api.postComplaint(DRAFT, "b");

    const page = await list({ limit: 1 });
    expect(page).toMatchObject({ items: [second], olderUnresolved: 0, olderUnresolvedAt: null });
    expect(await list({ limit: 1, cursor: page.nextCursor })).toEqual({
      ...{ items: [first], nextCursor: null, today: page.today },
      ...{ olderUnresolved: null, olderUnresolvedAt: null },
    });
    expect(await list({ from: shiftDay(dayOf(new Date()), 2) })).toMatchObject({
      ...{ items: [], olderUnresolved: 2 },
      olderUnresolvedAt: second.createdAt,
    });
    await expectRefusal(list({ from: "2000-01-01" }), 400, "INVALID_INPUT");
  });

  test("moves a complaint on, for its own supervisor only", async () => {
    await signIn("E6");
    const { id, updatedAt } = await api.postComplaint(DRAFT, "a");
    const change = (status, more) =>
      api.postStatus(id, { status, remark: null, ...more }, newKey());
    await expectRefusal(change("IN_PROGRESS"), 403, "WRONG_ROLE");
    await signIn("S2");
    await expectRefusal(api.getComplaint(id), 404, "NOT_FOUND");
    await expectRefusal(change("IN_PROGRESS"), 404, "NOT_FOUND");

    await signIn("S1");
    await expectRefusal(change("RESOLVED"), 400, "INVALID_INPUT");
    const complaint = await change("IN_PROGRESS", { expectedStatus: "PENDING" });
    expectFields(complaint.history[0], "id complaintId from to remark byUserId byName at");
    expect(complaint.history[0].at).toBe(complaint.updatedAt);
    expect(complaint.updatedAt > updatedAt).toBe(true);
    const stale = change("ACKNOWLEDGED", { expectedStatus: "PENDING" });
    await expectRefusal(stale, 409, "STATUS_CONFLICT", { complaint });
    const outrun = change("ACKNOWLEDGED", { expectedUpdatedAt: updatedAt });
    await expectRefusal(outrun, 409, "STATUS_CONFLICT", { complaint });
    await change("RESOLVED", { remark: "Paid" });
    await expectRefusal(change("PENDING"), 409, "STATUS_CONFLICT");
    expect((await list({ status: "resolved" })).items.map((item) => item.id)).toEqual([id]);
  });

  test("a reply is news to the other side until they have read that far", async () => {
    const unread = async () => (await list({ status: "unread", q: "test e4" })).items;
    await signIn("E4");
    await expectRefusal(
      api.postComplaint({ ...DRAFT, confidential: true }, "a"),
      400,
      "NO_OFFICER",
    );
    const { id, reference, updatedAt: filedAt } = await api.postComplaint(DRAFT, "b");
    await expectRefusal(api.postEscalation(id, "c"), 400, "NO_OFFICER");
    const replied = await api.postNote(id, { text: " It was Monday " }, "d");
    expectFields(replied.notes[0], "id text byUserId byName at");
    expect(replied).toMatchObject({ unread: false, canEscalate: false, handOvers: [] });
    expect(replied.notes).toMatchObject([{ text: "It was Monday", at: replied.updatedAt }]);

    await signIn("S1");
    await api.postRead(id, filedAt);
    expect(await unread()).toMatchObject([{ id }]);
    await api.postRead(id, replied.updatedAt);
    expect(await unread()).toEqual([]);
    const longAgo = { from: "2020-01-01", to: "2020-01-02", q: `#${reference}` };
    expect((await list(longAgo)).items).toMatchObject([{ id, updatedAt: replied.updatedAt }]);
    await api.postStatus(id, { status: "RESOLVED", remark: "Paid" }, newKey());
    await expectRefusal(api.postNote(id, { text: "Late" }, newKey()), 409, "STATUS_CONFLICT");
  });
});
