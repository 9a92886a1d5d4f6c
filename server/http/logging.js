import { LogController } from "fastify";

/** One line a request, made only of what cannot be a secret: no body, header or raw URL. */
class RequestLog extends LogController {
  incomingRequest() {}

  serverListening() {}

  requestCompleted(error, request, reply) {
    reply.log.info({
      method: request.method,
      route: request.routeOptions.url,
      status: reply.statusCode,
      ms: Math.round(reply.elapsedTime),
      userId: request.caller?.id,
      ip: request.ip,
      err: error ?? undefined,
    });
  }
}

// A database error's other properties can quote the row that failed.
const describeError = ({ name, code, message, stack }) => ({ type: name, code, message, stack });

export const loggingOptions = (level, stream) => ({
  logController: new RequestLog(),
  logger: { level, stream, base: undefined, serializers: { err: describeError } },
});
