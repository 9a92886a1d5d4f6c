import { dayProblem } from "./calendar.js";
import { choiceProblem, fieldProblems, flagProblem, textProblem } from "./fields.js";
import { message } from "./text/say.js";

export const COMPLAINT_TYPES = [
  "SALARY",
  "OVER_TIME",
  "CONVEYANCE",
  "ACCOMMODATION",
  "CUSTOMER_ISSUE",
  "OTHER",
];

export const STATUSES = ["PENDING", "WAITING_MGMT", "ACKNOWLEDGED", "IN_PROGRESS", "RESOLVED"];
export const STATUS = Object.fromEntries(STATUSES.map((status) => [status, status]));

export const DESCRIPTION_MIN = 10;
export const DESCRIPTION_MAX = 1000;
export const REMARK_MAX = 500;
export const NOTE_MAX = 500;
export const SEARCH_MAX = 200;

export const PAGE_SIZE_DEFAULT = 50;
export const PAGE_SIZE_MAX = 200;

export const isResolved = (status) => status === STATUS.RESOLVED;

const isOpen = ({ status }) => !isResolved(status);

const WANTED_BY_FILTER = {
  all: () => true,
  pending: isOpen,
  unresolved: isOpen,
  resolved: ({ status }) => isResolved(status),
  unread: ({ unread }) => unread,
  overdue: ({ overdue }) => overdue,
};

export const FILTERS = Object.keys(WANTED_BY_FILTER);

export const matchesFilter = (complaint, filter) => WANTED_BY_FILTER[filter](complaint);

/** These filters find their complaints whatever the dates. */
export const ignoresDates = (filter) => filter === "unread" || filter === "overdue";

/** The reference that a search names, as 104277 or #104277; null if it names none. */
export const referenceIn = (search) => Number(/^#?\s*([1-9]\d{5,11})$/.exec(search)?.[1]) || null;

export const resolvedRefusal = (status) =>
  isResolved(status) ? message("complaint.alreadyResolved") : null;

/** Why a complaint in status `from` cannot move to `to`; null when it can. */
export const statusChangeRefusal = (from, to) =>
  resolvedRefusal(from) ??
  (from === to
    ? message("complaint.alreadyInStatus", { status: message(`complaintStatus.${to}`) })
    : null);

export const nextStatuses = (from) => STATUSES.filter((to) => !statusChangeRefusal(from, to));

export const remarkProblem = (remark, { required }) =>
  textProblem(remark, { field: "remark", min: required ? 1 : 0, max: REMARK_MAX });

const TIMESTAMP = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d{1,3})?(Z|[+-]\d\d:\d\d)$/;

const timestampProblem = (value) =>
  typeof value === "string" && TIMESTAMP.test(value) && !Number.isNaN(Date.parse(value))
    ? null
    : message("field.notTimestamp");

export const complaintProblems = ({ type, description, confidential, aboutDate }) =>
  fieldProblems({
    type: COMPLAINT_TYPES.includes(type) ? null : message("complaint.chooseType"),
    description: textProblem(description, {
      field: "description",
      min: DESCRIPTION_MIN,
      max: DESCRIPTION_MAX,
    }),
    confidential: flagProblem(confidential),
    aboutDate: aboutDate == null ? null : dayProblem(aboutDate),
  });

export const statusChangeProblems = ({ status, remark, expectedStatus, expectedUpdatedAt }) =>
  fieldProblems({
    status: STATUSES.includes(status) ? null : message("complaint.chooseStatus"),
    remark: remarkProblem(remark, { required: isResolved(status) }),
    expectedStatus: expectedStatus === undefined ? null : choiceProblem(expectedStatus, STATUSES),
    expectedUpdatedAt: expectedUpdatedAt === undefined ? null : timestampProblem(expectedUpdatedAt),
  });

export const noteProblems = ({ text }) =>
  fieldProblems({ text: textProblem(text, { field: "note", max: NOTE_MAX }) });

export const readMarkProblems = ({ updatedAt }) =>
  fieldProblems({ updatedAt: timestampProblem(updatedAt) });
