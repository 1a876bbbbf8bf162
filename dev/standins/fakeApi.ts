import type {
  ErrorCode,
  PullResponse,
  PushItem,
  PushResponse,
  RecordChanges,
  SignInResponse,
} from "@meterway/domain";
import axios, { AxiosError } from "axios";
import type { AxiosInstance, AxiosResponse, InternalAxiosRequestConfig } from "axios";
import type {
  RealtimeSocket,
  ServerTransport,
} from "../../apps/mobile/src/platform/transport/ServerTransport";
import { FakeSocket } from "./fakeSocket";

interface FakeRequest {
  /** Such as `POST /sync/push`. */
  route: string;
  query: unknown;
  body: unknown;
  authorization: unknown;
}

type FakeReply = { status: number; data: unknown } | "offline";
type FakeResponder = FakeReply | ((request: FakeRequest) => FakeReply | Promise<FakeReply>);

export const NO_CHANGES: RecordChanges = {
  jobs: [],
  sites: [],
  reports: [],
  contracts: [],
  crews: [],
  users: [],
  removedJobIds: [],
};
const NO_CONTENT: FakeReply = { status: 204, data: "" };

export function buildErrorReply(status: number, code: ErrorCode): FakeReply {
  return { status, data: { error: { code, message: `Simulated ${code}` } } };
}

export const UNAUTHORIZED_REPLY = buildErrorReply(401, "invalid_token");
export const SERVER_ERROR_REPLY = buildErrorReply(500, "internal_error");
export const CAPTIVE_PORTAL_REPLY: FakeReply = { status: 200, data: "<html>Wi-Fi sign-in</html>" };

export function buildPullPage(fields: Partial<PullResponse>): PullResponse {
  return {
    ...NO_CHANGES,
    media: [],
    conflicts: [],
    contractProgress: [],
    cursor: "cursor",
    isFullSync: false,
    isFullSyncStart: false,
    hasMore: false,
    serverTime: new Date().toISOString(),
    syncEpoch: "epoch-1",
    ...fields,
  };
}

export function buildPullReply(fields: Partial<PullResponse> = {}): FakeReply {
  return { status: 200, data: buildPullPage(fields) };
}

/** Acknowledges every item of `request`, unless `fields` has other results. */
export function buildPushReply(
  request: FakeRequest,
  fields: Partial<PushResponse> = {},
): FakeReply {
  const { items } = request.body as { items: PushItem[] };
  const results = items.map(({ id }) => ({ id, status: "applied" }));
  const serverTime = new Date().toISOString();
  return { status: 200, data: { ...NO_CHANGES, results, serverTime, ...fields } };
}

/** A transport with canned replies. It stores no records and applies no rules. */
export class FakeApi implements ServerTransport {
  readonly baseUrl = "https://meterway.invalid";
  readonly http: AxiosInstance;
  readonly socket = new FakeSocket();
  readonly requests: FakeRequest[] = [];
  private readonly responders: Record<string, FakeResponder>;
  private readonly queuedResponders: Record<string, FakeResponder[]> = {};

  constructor(account: Pick<SignInResponse, "user" | "company">) {
    this.http = axios.create({
      baseURL: this.baseUrl,
      adapter: (config) => this.answerRequest(config),
    });
    const tokens = { accessToken: "access-token", refreshToken: "refresh-token" };
    this.responders = {
      "POST /auth/login": { status: 200, data: { ...account, ...tokens } },
      "POST /auth/refresh": { status: 200, data: { accessToken: "refreshed-access-token" } },
      "POST /auth/logout": NO_CONTENT,
      "POST /auth/password": NO_CONTENT,
      "GET /sync/pull": () => buildPullReply(),
      "POST /sync/push": (request) => buildPushReply(request),
      "POST /media": { status: 200, data: { remotePath: "/media/uploaded" } },
      "PUT /shift": NO_CONTENT,
      "POST /positions": NO_CONTENT,
      "GET /positions": { status: 200, data: { positions: [] } },
    };
  }

  /** Sets the reply to every later request of `route`. */
  setReply(route: string, responder: FakeResponder): void {
    this.responders[route] = responder;
  }

  /** Sets the replies to the next requests of `route`, one each. */
  queueReplies(route: string, ...responders: FakeResponder[]): void {
    (this.queuedResponders[route] ??= []).push(...responders);
  }

  listRequests(route: string): FakeRequest[] {
    return this.requests.filter((request) => request.route === route);
  }

  createSocket(): RealtimeSocket {
    return this.socket as unknown as RealtimeSocket;
  }

  private async answerRequest(config: InternalAxiosRequestConfig<unknown>): Promise<AxiosResponse> {
    const route = `${config.method?.toUpperCase()} ${config.url}`;
    const request: FakeRequest = {
      route,
      query: config.params,
      body: typeof config.data === "string" ? JSON.parse(config.data) : config.data,
      authorization: config.headers.Authorization,
    };
    this.requests.push(request);
    const responder =
      this.queuedResponders[route]?.shift() ??
      this.responders[route] ??
      buildErrorReply(404, "not_found");
    const reply = typeof responder === "function" ? await responder(request) : responder;
    if (reply === "offline") {
      throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);
    }
    return { ...reply, statusText: "", headers: {}, config };
  }
}
