import { ERROR } from "@oag/rules";
import { create } from "axios";

import { reportCrash } from "../device/crashReports";
import { serverAddress } from "../device/serverAddress";
import { ApiError, LOCAL_ERROR } from "./ApiError";
import { bearerToken, deliver, deliverFailure } from "./bearer";

// Android would otherwise wait for ever.
const TIMEOUT_MS = 15_000;

const http = create({ timeout: TIMEOUT_MS, validateStatus: null, withXSRFToken: false });

function addressAndSign(config) {
  config.baseURL = serverAddress();
  if (!config.baseURL) throw new ApiError({ code: LOCAL_ERROR.NO_SERVER_ADDRESS });
  config.sentToken = bearerToken();
  if (config.sentToken) config.headers.Authorization = `Bearer ${config.sentToken}`;
  return config;
}

const unexpectedAnswer = () => new ApiError({ code: LOCAL_ERROR.UNEXPECTED_ANSWER });

function errorOf({ status, data, headers, config }) {
  if (status === 401) {
    // Without a token there is no session to expire, so a proxy is asking.
    const isOurs = config.sentToken && !/html/i.test(headers["content-type"]);
    return isOurs ? new ApiError({ code: ERROR.SESSION_EXPIRED }, status) : unexpectedAnswer();
  }
  if (status >= 400 && typeof data?.code === "string" && typeof data.message === "string") {
    return new ApiError(data, status);
  }
  return status >= 500 ? new ApiError({ code: ERROR.UNAVAILABLE }, status) : unexpectedAnswer();
}

function onAnswer(response) {
  const { config, status } = response;
  if (status < 300 && config.isExpected(response)) return deliver(config.sentToken, response.data);
  const error = errorOf(response);
  if (error.mayBeSaved) {
    reportCrash(`${config.method.toUpperCase()} ${config.url} answered ${status}`);
  }
  return deliverFailure(config.sentToken, error);
}

function onNoAnswer(cause) {
  if (cause instanceof ApiError) throw cause;
  const sentToken = cause.config ? cause.config.sentToken : bearerToken();
  return deliverFailure(sentToken, new ApiError({ code: LOCAL_ERROR.NO_CONNECTION }));
}

http.interceptors.request.use(addressAndSign, null, { synchronous: true });
http.interceptors.response.use(onAnswer, onNoAnswer);

export default http;
