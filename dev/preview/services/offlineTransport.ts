import { AxiosError } from "axios";
import { createServerTransport } from "../../../apps/mobile/src/platform/transport/createServerTransport";
import type { ServerTransport } from "../../../apps/mobile/src/platform/transport/ServerTransport";

/** Airplane mode for the app alone: with the browser itself offline, the page could not reload. */
export function createOfflineTransport(baseUrl: string): ServerTransport {
  const transport = createServerTransport(baseUrl);
  transport.http.defaults.adapter = (config) =>
    Promise.reject(new AxiosError("Network Error", AxiosError.ERR_NETWORK, config));
  return {
    ...transport,
    createSocket(getAccessToken) {
      const socket = transport.createSocket(getAccessToken);
      socket.connect = () => socket;
      return socket;
    },
  };
}
