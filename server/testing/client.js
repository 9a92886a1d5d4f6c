import assert from "node:assert/strict";
import { ERROR_STATUS } from "#rules";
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
    const bytes = Buffer.from(await response.arrayBuffer());
    const type = response.headers.get("content-type") ?? "";
    const isJson = bytes.length > 0 && type.startsWith("application/json");
    const content = type.startsWith("image/") ? bytes : String(bytes);
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? JSON.parse(content) : content,
    };
  }
  const get = (path, { token }, query) =>
    call("GET", query ? `${path}?${new URLSearchParams(query)}` : path, { token });
  const post = (path, { token }, body, headers) => call("POST", path, { token, body, headers });
  const submit = (path, person, body, key) =>
    post(path, person, body, key && { "idempotency-key": key });

  return {
    url,
    call,
    signIn: ({ employeeCode }, password = PASSWORD, headers) =>
      post("/auth/login", {}, { employeeCode, password }, headers),
    signOut: (person) => post("/auth/logout", person),
    changePassword: (person, currentPassword, newPassword, key) =>
      submit("/auth/password", person, { currentPassword, newPassword }, key),
    me: (person) => get("/me", person),
    today: (person) => get("/attendance/today", person),
    checkIn: (person, changes, key) =>
      submit("/attendance/check-in", person, punchBody(changes), key),
    checkOut: (person, changes, key) =>
      submit("/attendance/check-out", person, punchBody(changes), key),
    month: (person, query) => get("/attendance/month", person, query),
    day: (person, date, query) => get(`/attendance/days/${date}`, person, query),
    team: (person, query) => get("/team", person, query),
    unsettled: (person) => get("/team/unsettled", person),
    photo: (person, photoRef, query) => get(`/photos/${photoRef}`, person, query),
    correct: (person, body, key) => submit("/corrections", person, body, key),
    corrections: (person, query) => get("/corrections", person, query),
    decide: (person, { id }, body, key) => submit(`/corrections/${id}/status`, person, body, key),
    inbox: (person) => get("/inbox", person),
    lookUp: (person, key) => get(`/submissions/${encodeURIComponent(key)}`, person),
    file: (person, changes, key) => submit("/complaints", person, { ...DRAFT, ...changes }, key),
    list: (person, query) => get("/complaints", person, query),
    detail: (person, { id }) => get(`/complaints/${id}`, person),
    setStatus: (person, { id }, body, key) => submit(`/complaints/${id}/status`, person, body, key),
    reply: (person, { id }, text, key) => submit(`/complaints/${id}/notes`, person, { text }, key),
    markRead: (person, { id, updatedAt }) => post(`/complaints/${id}/read`, person, { updatedAt }),
    escalate: (person, { id }, key) => submit(`/complaints/${id}/escalate`, person, undefined, key),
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
  assert.deepEqual([status, body.code], [ERROR_STATUS[code], code], JSON.stringify(body));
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
