import { fieldProblems, textProblem } from "./fields.js";

export const COMPLAINT_TYPE_LABEL = {
  SALARY: "Salary",
  OVER_TIME: "Over Time",
  CONVEYANCE: "Conveyance",
  ACCOMMODATION: "Accommodation",
  CUSTOMER_ISSUE: "Customer Issue",
  OTHER: "Other",
};
export const COMPLAINT_TYPES = Object.keys(COMPLAINT_TYPE_LABEL);

export const STATUS_LABEL = {
  PENDING: "Pending",
  WAITING_MGMT: "Waiting for Management Response",
  ACKNOWLEDGED: "Acknowledgement",
  IN_PROGRESS: "In Progress",
  RESOLVED: "Resolved",
};
export const STATUSES = Object.keys(STATUS_LABEL);
export const STATUS = Object.fromEntries(STATUSES.map((status) => [status, status]));

export const DESCRIPTION_MIN = 10;
export const DESCRIPTION_MAX = 1000;
export const REMARK_MAX = 500;

export const PAGE_SIZE_DEFAULT = 50;
export const PAGE_SIZE_MAX = 200;

/** Whether each list filter wants resolved complaints; null wants both kinds. */
export const FILTER_WANTS_RESOLVED = {
  all: null,
  pending: false,
  unresolved: false,
  resolved: true,
};

export const isResolved = (status) => status === STATUS.RESOLVED;

export const matchesFilter = (status, filter) =>
  FILTER_WANTS_RESOLVED[filter] === null || FILTER_WANTS_RESOLVED[filter] === isResolved(status);

/** Why a complaint in status `from` cannot move to `to`; null when it can. */
export function statusChangeRefusal(from, to) {
  if (isResolved(from)) return "This complaint is already resolved";
  return from === to ? `This complaint is already marked ${STATUS_LABEL[to]}` : null;
}

export const nextStatuses = (from) => STATUSES.filter((to) => !statusChangeRefusal(from, to));

export const complaintProblems = ({ type, description }) =>
  fieldProblems({
    type: COMPLAINT_TYPES.includes(type) ? null : "Choose a type",
    description: textProblem(description, {
      label: "Description",
      min: DESCRIPTION_MIN,
      max: DESCRIPTION_MAX,
    }),
  });

export const statusChangeProblems = ({ status, remark, expectedStatus }) =>
  fieldProblems({
    status: STATUSES.includes(status) ? null : "Choose a status",
    remark: textProblem(remark, {
      label: "Remark",
      min: isResolved(status) ? 1 : 0,
      max: REMARK_MAX,
    }),
    expectedStatus:
      expectedStatus === undefined || STATUSES.includes(expectedStatus)
        ? null
        : "Expected status is not a status",
  });
