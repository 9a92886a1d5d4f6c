import { STATUS_CODES } from "node:http";
import { ERROR, ERROR_STATUS, errorText, message } from "#rules";
import { ApiError, DatabaseUnavailable, invalidInput } from "../errors.js";

const unreadable = () => new ApiError(ERROR.INVALID_INPUT, { text: message("error.unreadable") });

function toApiError(error) {
  if (error instanceof ApiError) return error;
  if (error instanceof DatabaseUnavailable) return new ApiError(ERROR.UNAVAILABLE);
  if (error.statusCode === 413) return new ApiError(ERROR.TOO_LARGE);
  // An overlong id, or a path that leaves the browser app's folder.
  if ([403, 404, 414].includes(error.statusCode)) return new ApiError(ERROR.NOT_FOUND);
  return error.statusCode < 500 ? unreadable() : new ApiError(ERROR.INTERNAL);
}

export const isFaultOfOurs = (error) => toApiError(error).code === ERROR.INTERNAL;

const bodyOf = ({ code, message, text, details }) => ({ code, message, text, ...details });

export function answerError(error, request, reply) {
  const refusal = toApiError(error);
  const status = ERROR_STATUS[refusal.code];
  if (status >= 500) request.log.error({ err: error }, "Request failed");
  if (refusal.retryAfterSeconds) reply.header("retry-after", refusal.retryAfterSeconds);
  reply.header("cache-control", "no-store");
  reply.code(status).send(bodyOf(refusal));
}

export const answerNotFound = (request, reply) =>
  answerError(new ApiError(ERROR.NOT_FOUND), request, reply);

/** For what is not HTTP, has oversized headers, or did not arrive in time. */
export function answerBrokenRequest(error, socket) {
  // A stalled upload gets no answer, so that the app treats it as the lost connection that it is.
  if (socket.writable && error.code?.startsWith("HPE_")) {
    const refusal =
      error.code === "HPE_HEADER_OVERFLOW" ? new ApiError(ERROR.TOO_LARGE) : unreadable();
    const status = ERROR_STATUS[refusal.code];
    const body = JSON.stringify(bodyOf(refusal));
    socket.write(
      `HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\nConnection: close\r\n` +
        `Content-Type: application/json\r\nContent-Length: ${body.length}\r\n\r\n${body}`,
    );
  }
  socket.destroy();
}

export const formatSchemaErrors = (issues) =>
  invalidInput(
    Object.fromEntries(
      issues.map(({ instancePath, params }) => [
        instancePath.slice(1),
        params.text ?? errorText(ERROR.INVALID_INPUT),
      ]),
    ),
  );
