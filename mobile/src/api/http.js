import { API_ERRORS, ERROR } from "@oag/rules";
import { create } from "axios";

import { reportCrash } from "../device/crashReports";
import { serverAddress } from "../device/serverAddress";
import { ApiError, LOCAL_ERROR } from "./ApiError";
import { bearerToken, deliver, deliverFailure } from "./bearer";

// Android would otherwise wait for ever.
const TIMEOUT_MS = 15_000;

const http = create({ timeout: TIMEOUT_MS, validateStatus: null });

function addressAndSign(config) {
  config.baseURL = serverAddress();
  if (!config.baseURL) throw new ApiError({ code: LOCAL_ERROR.NO_SERVER_ADDRESS });
  config.sentToken = bearerToken();
  if (config.sentToken) config.headers.Authorization = `Bearer ${config.sentToken}`;
  return config;
}

function errorOf({ status, data, headers }) {
  const isPortalPage = /html/i.test(headers["content-type"]);
  if (status === 401 && !isPortalPage) {
    return new ApiError({ code: ERROR.SESSION_EXPIRED, ...API_ERRORS.SESSION_EXPIRED }, status);
  }
  if (status >= 400 && typeof data?.code === "string" && typeof data.message === "string") {
    return new ApiError(data, status);
  }
  if (status >= 500) {
    return new ApiError({ code: ERROR.UNAVAILABLE, ...API_ERRORS.UNAVAILABLE }, status);
  }
  return new ApiError({ code: LOCAL_ERROR.UNEXPECTED_ANSWER });
}

function onAnswer(response) {
  const { config, status } = response;
  // A Wi-Fi portal answers 200 too, so success needs the record that the call expects.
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
