import { keyed, recordWith } from "../expect";
import http from "../http";

export const getMonth = (params) =>
  http.get("/attendance/month", { ...recordWith("totals"), params });

export const getDay = ({ date, userId }) =>
  http.get(`/attendance/days/${date}`, { ...recordWith("corrections"), params: { userId } });

export const getTeam = (params) => http.get("/team", { ...recordWith("items"), params });

export const getUnsettled = () => http.get("/team/unsettled", recordWith("items"));

export const getCorrections = (params) =>
  http.get("/corrections", { ...recordWith("items"), params });

export const postCorrection = (body, key) =>
  http.post("/corrections", body, { ...recordWith("history"), ...keyed(key) });

export const postDecision = (id, body, key) =>
  http.post(`/corrections/${encodeURIComponent(id)}/status`, body, {
    ...recordWith("history"),
    ...keyed(key),
  });

const hasType = (headers, type) => String(headers["content-type"]).startsWith(type);

/** Resolves to a data URI, so that the photo never needs a file. */
export async function getPhoto(photoRef, size) {
  const jpeg = await http.get(`/photos/${encodeURIComponent(photoRef)}`, {
    params: { size },
    responseType: "arraybuffer",
    // A refusal arrives as bytes too.
    transformResponse: (bytes, headers) =>
      hasType(headers, "application/json") ? JSON.parse(new TextDecoder().decode(bytes)) : bytes,
    isExpected: ({ headers }) => hasType(headers, "image/jpeg"),
  });
  const characters = Array.from(new Uint8Array(jpeg), (byte) => String.fromCharCode(byte));
  return `data:image/jpeg;base64,${btoa(characters.join(""))}`;
}
