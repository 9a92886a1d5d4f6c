import assert from "node:assert/strict";
import { API_ERRORS } from "#rules";
import { PASSWORD } from "./people.js";
import { punchBody } from "./photo.js";

export const DRAFT = { type: "SALARY", description: "Two days of overtime are missing" };

/** The API's calls. Each gives `{status, headers, body}`; a `person` is anything with a `token`. */
export function createClient(url) {
  async function call(method, path, { token, body, raw = JSON.stringify(body), headers } = {}) {
    const response = await fetch(url + path, {
      method,
      body: raw,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(raw !== undefined && { "content-type": "application/json" }),
        ...headers,
      },
    });
    const text = await response.text();
    const isJson = text && response.headers.get("content-type").startsWith("application/json");
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? JSON.parse(text) : text,
    };
  }
  const get = (path, { token }) => call("GET", path, { token });
  const post = (path, { token }, body, headers) => call("POST", path, { token, body, headers });

  return {
    url,
    call,
    signIn: ({ employeeCode }, password = PASSWORD, headers) =>
      post("/auth/login", {}, { employeeCode, password }, headers),
    signOut: (person) => post("/auth/logout", person),
    changePassword: (person, currentPassword, newPassword) =>
      post("/auth/password", person, { currentPassword, newPassword }),
    me: (person) => get("/me", person),
    today: (person) => get("/attendance/today", person),
    checkIn: (person, changes) => post("/attendance/check-in", person, punchBody(changes)),
    checkOut: (person, changes) => post("/attendance/check-out", person, punchBody(changes)),
    file: (person, changes, key) =>
      post("/complaints", person, { ...DRAFT, ...changes }, key && { "idempotency-key": key }),
    list: (person, query) => get(`/complaints?${new URLSearchParams(query)}`, person),
    detail: (person, { id }) => get(`/complaints/${id}`, person),
    setStatus: (person, { id }, body) => post(`/complaints/${id}/status`, person, body),
  };
}

/** The body of an answer that must be a success. */
export async function accepted(request) {
  const { status, body } = await request;
  assert.ok(status < 300, `${status} ${JSON.stringify(body)}`);
  return body;
}

/** The body of an answer that must be this error. */
export async function refused(request, code) {
  const { status, body } = await request;
  assert.deepEqual([status, body.code], [API_ERRORS[code].status, code], JSON.stringify(body));
  return body;
}

export const times = (count, action) =>
  Promise.all(Array.from({ length: count }, (_, index) => action(index)));

/** How many answers had each status. */
export function tally(answers) {
  const counts = {};
  for (const { status } of answers) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}
