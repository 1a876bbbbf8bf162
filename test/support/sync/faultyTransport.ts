import { setImmediate } from "node:timers/promises";
import axios, { AxiosError, AxiosHeaders } from "axios";
import { createServerTransport } from "../../../apps/mobile/src/platform/transport/createServerTransport";
import {
  buildErrorReply,
  CAPTIVE_PORTAL_REPLY,
  SERVER_ERROR_REPLY,
} from "../../../dev/standins/fakeApi";

const sendOverHttp = axios.getAdapter("http");

function throwNetworkError() {
  throw new AxiosError("Network Error", AxiosError.ERR_NETWORK);
}

/** Each returns the reply that the phone receives. `sendRequest` delivers the request to the server. */
const FAULTS = {
  none: (sendRequest) => sendRequest(),
  lostRequest: throwNetworkError,
  lostReply: (sendRequest) => sendRequest().then(throwNetworkError),
  repeatedRequest: async (sendRequest) => (await Promise.all([sendRequest(), sendRequest()]))[1],
  delayedRequest: (sendRequest, delayedRequests) => {
    delayedRequests.push(sendRequest);
    throwNetworkError();
  },
  status401: (sendRequest) => sendRequest({ Authorization: "Bearer expired" }),
  status500: () => SERVER_ERROR_REPLY,
  status500AfterCommit: (sendRequest) => sendRequest().then(() => SERVER_ERROR_REPLY),
  status503: () => buildErrorReply(503, "service_unavailable"),
  captivePortal: () => CAPTIVE_PORTAL_REPLY,
};

type Fault = keyof typeof FAULTS;
export const FAULT_NAMES = Object.keys(FAULTS) as Fault[];

/** The app's transport to a real server, over a network that fails as a test dictates. */
export function createFaultyTransport(serverUrl: string) {
  const transport = createServerTransport(serverUrl);
  const faultsByPath = new Map<string, Fault[]>();
  const delayedRequests: (() => Promise<unknown>)[] = [];
  /** Every reply of the server, also those that the phone did not receive. */
  const serverReplies = [];
  const pendingReplies = new Set<Promise<unknown>>();

  transport.http.defaults.adapter = async (config) => {
    async function sendRequest(replacedHeaders = {}) {
      const headers = AxiosHeaders.concat(config.headers, replacedHeaders);
      const pendingReply = sendOverHttp({ ...config, headers, signal: undefined });
      pendingReplies.add(pendingReply);
      const reply = await pendingReply.finally(() => pendingReplies.delete(pendingReply));
      serverReplies.push(reply);
      return reply;
    }
    const fault = faultsByPath.get(config.url)?.shift() ?? "none";
    return { headers: {}, config, ...(await FAULTS[fault](sendRequest, delayedRequests)) };
  };

  return {
    ...transport,
    /** Sets the faults of the next requests to `path`, one each. */
    setFaults: (path: string, faults: Fault[]) => faultsByPath.set(path, [...faults]),
    clearFaults: () => faultsByPath.clear(),
    deliverDelayedRequests: () =>
      Promise.all(delayedRequests.splice(0).map((sendRequest) => sendRequest())),
    /** Also waits for the requests that follow directly on a reply. */
    async waitUntilIdle() {
      do {
        await Promise.allSettled(pendingReplies);
        await setImmediate();
      } while (pendingReplies.size > 0);
    },
    listReplyBodies: (path: string) =>
      serverReplies
        .filter(({ config, status }) => config.url === path && status === 200)
        .map(({ data }) => JSON.parse(data)),
  };
}

export type FaultyTransport = ReturnType<typeof createFaultyTransport>;
