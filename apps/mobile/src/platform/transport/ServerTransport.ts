import type { ClientEvents, ServerEvents } from "@meterway/domain";
import type { AxiosInstance } from "axios";
import type { Socket } from "socket.io-client";

export type RealtimeSocket = Socket<ServerEvents, ClientEvents>;

/** The connection to the Meterway server. */
export interface ServerTransport {
  http: AxiosInstance;
  /** Returns a socket that is not yet connected. `getAccessToken` runs on every connection attempt. */
  createSocket(getAccessToken: () => Promise<string>): RealtimeSocket;
}
