import { STATUS_CODES } from "node:http";
import { API_ERRORS, ERROR } from "#rules";
import { ApiError, DatabaseUnavailable, invalidInput } from "../errors.js";

const unreadable = () =>
  new ApiError(ERROR.INVALID_INPUT, { message: "The request could not be read" });

function toApiError(error) {
  if (error instanceof ApiError) return error;
  if (error instanceof DatabaseUnavailable) return new ApiError(ERROR.UNAVAILABLE);
  if (error.statusCode === 413) return new ApiError(ERROR.TOO_LARGE);
  // An overlong id, or a path that leaves the browser app's folder.
  if ([403, 404, 414].includes(error.statusCode)) return new ApiError(ERROR.NOT_FOUND);
  return error.statusCode < 500 ? unreadable() : new ApiError(ERROR.INTERNAL);
}

export function answerError(error, request, reply) {
  const { code, message, details, retryAfterSeconds } = toApiError(error);
  const { status } = API_ERRORS[code];
  if (status >= 500) request.log.error({ err: error }, "Request failed");
  if (retryAfterSeconds) reply.header("retry-after", retryAfterSeconds);
  reply.header("cache-control", "no-store");
  reply.code(status).send({ code, message, ...details });
}

export const answerNotFound = (request, reply) =>
  answerError(new ApiError(ERROR.NOT_FOUND), request, reply);

/** For what is not HTTP, has oversized headers, or did not arrive in time. */
export function answerBrokenRequest(error, socket) {
  // A stalled upload gets no answer, so that the app treats it as the lost connection that it is.
  if (socket.writable && error.code?.startsWith("HPE_")) {
    const { code, message } =
      error.code === "HPE_HEADER_OVERFLOW" ? new ApiError(ERROR.TOO_LARGE) : unreadable();
    const { status } = API_ERRORS[code];
    const body = JSON.stringify({ code, message });
    socket.write(
      `HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\nConnection: close\r\n` +
        `Content-Type: application/json\r\nContent-Length: ${body.length}\r\n\r\n${body}`,
    );
  }
  socket.destroy();
}

export const formatSchemaErrors = (issues) =>
  invalidInput(
    Object.fromEntries(issues.map(({ instancePath, message }) => [instancePath.slice(1), message])),
  );
