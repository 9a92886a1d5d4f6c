import { shiftDay } from "@oag/rules";

import { describeBothApis, expectFields, expectRefusal } from "../support/bothApis";
import * as real from "../../src/api/calls/attendance";
import * as standIn from "../standIns/calls/attendance";
import { smallJpeg } from "../support/realServer";

const EVIDENCE = { lat: 1, lng: 2, accuracyM: 3, address: null, mocked: false, photo: smallJpeg() };

describeBothApis({ real, standIn }, ({ api, admin, signIn }) => {
  test("takes a day through its states", async () => {
    await signIn("E4");
    let keys = 0;
    const punch = (kind, more) => api.postPunch(kind, { ...EVIDENCE, ...more }, `key ${++keys}`);
    const expectWrongState = (kind, state, message) =>
      expectRefusal(punch(kind), 409, "WRONG_STATE", { message, day: { state } });

    const day = await api.getToday();
    expectFields(
      day,
      "id userId date state checkIn checkOut closedAt closesAt nextDayAt missedCheckOut " +
        "missedCheckIn localClosesAt now localNow timeZone shift boundary",
    );
    await expectWrongState("checkOut", "NOT_STARTED", "You have not checked in yet");
    await expectRefusal(punch("checkIn", { lat: "1" }), 400, "INVALID_INPUT");
    const yesterday = shiftDay(day.date, -1);
    await expectRefusal(punch("checkIn", { date: yesterday }), 409, "WRONG_STATE", {
      message: "That day has closed, and this was not recorded",
      day: { date: day.date },
      askedDay: { date: yesterday, state: "CLOSED" },
    });
    const { checkIn } = await punch("checkIn", { date: day.date });
    expectFields(checkIn, "at localAt lat lng accuracyM address mocked photoRef distanceM place");
    await expectWrongState("checkIn", "IN_PROGRESS", "You have already checked in");
    expect(await punch("checkOut")).toMatchObject({
      state: "COMPLETED",
      checkIn,
    });
    await expectWrongState("checkOut", "COMPLETED", "You have already checked out");
    admin.closeDay("Site E4");
    await expectWrongState("checkIn", "CLOSED", expect.any(String));
    expect(await api.getToday()).toMatchObject({ closedAt: expect.any(String), checkIn });
  });
});
