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

/** Each returns the reply that the phone receives. `send` delivers the request to the server. */
const FAULTS = {
  none: (send) => send(),
  lostRequest: throwNetworkError,
  lostReply: (send) => send().then(throwNetworkError),
  repeatedRequest: async (send) => (await Promise.all([send(), send()]))[1],
  delayedRequest: (send, delayedRequests) => {
    delayedRequests.push(send);
    throwNetworkError();
  },
  status401: (send) => send({ Authorization: "Bearer expired" }),
  status500: () => SERVER_ERROR_REPLY,
  status500AfterCommit: (send) => send().then(() => SERVER_ERROR_REPLY),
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

  transport.http.defaults.adapter = async (config) => {
    async function send(replacedHeaders = {}) {
      const headers = AxiosHeaders.concat(config.headers, replacedHeaders);
      const reply = await sendOverHttp({ ...config, headers, signal: undefined });
      serverReplies.push(reply);
      return reply;
    }
    const fault = faultsByPath.get(config.url)?.shift() ?? "none";
    return { headers: {}, config, ...(await FAULTS[fault](send, delayedRequests)) };
  };

  return {
    ...transport,
    /** Sets the faults of the next requests to `path`, one each. */
    setFaults: (path: string, faults: Fault[]) => faultsByPath.set(path, [...faults]),
    clearFaults: () => faultsByPath.clear(),
    deliverDelayedRequests: () => Promise.all(delayedRequests.splice(0).map((send) => send())),
    listReplyBodies: (path: string) =>
      serverReplies
        .filter(({ config, status }) => config.url === path && status === 200)
        .map(({ data }) => JSON.parse(data)),
  };
}

export type FaultyTransport = ReturnType<typeof createFaultyTransport>;
