import axios from "axios";
import { io } from "socket.io-client";
import type { ServerTransport } from "./ServerTransport";

const MAX_RECONNECTION_DELAY_MS = 60_000;

export function createServerTransport(baseUrl: string): ServerTransport {
  return {
    // No default content type: a JSON one would make axios serialize multipart forms as JSON.
    http: axios.create({ baseURL: baseUrl }),
    createSocket: (getAccessToken) =>
      io(baseUrl, {
        transports: ["websocket"],
        autoConnect: false,
        forceNew: true,
        reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
        // The callback must run on failure too, or the connection attempt never ends.
        auth: (sendCredentials) => {
          getAccessToken().then(
            (token) => sendCredentials({ token }),
            () => sendCredentials({}),
          );
        },
      }),
  };
}
