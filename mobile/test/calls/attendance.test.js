import * as real from "../../src/api/calls/attendance";
import * as standIn from "../standIns/calls/attendance";
import { describeBothApis, expectFields, expectRefusal } from "../support/bothApis";
import { smallJpeg } from "../support/realServer";

const EVIDENCE = { lat: 1, lng: 2, accuracyM: 3, address: null, mocked: false, photo: smallJpeg() };

describeBothApis({ real, standIn }, ({ api, admin, signIn }) => {
  test("takes a day through its states", async () => {
    await signIn("E4");
    const expectWrongState = (kind, state, message) =>
      expectRefusal(api.postPunch(kind, EVIDENCE), 409, "WRONG_STATE", { message, day: { state } });

    const day = await api.getToday();
    expectFields(
      day,
      "id userId date state checkIn checkOut closedAt closesAt nextDayAt missedCheckOut",
    );
    await expectWrongState("checkOut", "NOT_STARTED", "You have not checked in yet");
    await expectRefusal(api.postPunch("checkIn", { ...EVIDENCE, lat: "1" }), 400, "INVALID_INPUT");
    const { checkIn } = await api.postPunch("checkIn", EVIDENCE);
    expectFields(checkIn, "at lat lng accuracyM address mocked photoRef");
    await expectWrongState("checkIn", "IN_PROGRESS", "You have already checked in");
    expect(await api.postPunch("checkOut", EVIDENCE)).toMatchObject({
      state: "COMPLETED",
      checkIn,
    });
    await expectWrongState("checkOut", "COMPLETED", "You have already checked out");
    admin.closeDay("Site E4");
    await expectWrongState("checkIn", "CLOSED", "Attendance closed for today");
    expect(await api.getToday()).toMatchObject({ closedAt: expect.any(String), checkIn });
  });
});
