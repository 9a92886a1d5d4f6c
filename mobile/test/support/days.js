// A plant on the real server, with steps for its day screens.
import { shiftDay } from "@oag/rules";
import { fireEvent, screen } from "@testing-library/react-native";
import { create } from "axios";

import { happen, press, tap, withRealServer } from "./liveApp";
import { smallJpeg } from "./realServer";

const FIX = { lat: 12.9716, lng: 77.5946, accuracyM: 12, address: "Gate 1" };

/**
 * For each name in `teams`, a site with the supervisor `${name}S` and the operators `${name}1`
 * onwards, on the shifts listed. Each test takes a team of its own.
 */
export function withPlant(teams) {
  const row = (site, code, role, shift = "") => ({
    employeeCode: site + code,
    name: role === "operator" ? `Operator 0${code}` : "Supervisor 01",
    ...{ role, department: "Assembly", site, supervisorCode: shift && `${site}S` },
    ...{ shift, weeklyOff: "none", joined: "2020-01-01" },
  });
  const server = withRealServer(
    Object.entries(teams).flatMap(([site, shifts]) => [
      row(site, "S", "supervisor"),
      ...shifts.map((shift, index) => row(site, index + 1, "operator", shift)),
    ]),
  );

  /** What that person does on another phone. */
  server.elsewhere = async (code) => {
    const api = create({ baseURL: server.url, proxy: false });
    const post = async (path, body) => (await api.post(path, body)).data;
    api.defaults.headers.Authorization = `Bearer ${(await post("/auth/login", server.person(code))).token}`;
    const get = async (path) => (await api.get(path)).data;
    const { today } = await get(code.endsWith("S") ? "/team" : "/attendance/month");
    return {
      today,
      yesterday: shiftDay(today, -1),
      punch: (path, fix) => post(`/attendance/${path}`, { ...FIX, photo: smallJpeg(), ...fix }),
      correct: (body) => post("/corrections", { reason: "Forgot", ...body }),
      decide: ({ id }, body) => post(`/corrections/${id}/status`, body),
      corrections: async () => (await get("/corrections?status=all")).items,
    };
  };
  return server;
}

export const part = (testID) => screen.getByTestId(testID);
export const all = (testID) => screen.queryAllByTestId(testID);
export const openDay = (date) => press(part(`day-${date}`));
export const tick = (name) => press(screen.getByRole("checkbox", { name }));

export async function pickTime(label, time) {
  await tap(label);
  await happen(() => fireEvent(part("date-picker"), "confirm", new Date(`2021-06-15T${time}`)));
}
