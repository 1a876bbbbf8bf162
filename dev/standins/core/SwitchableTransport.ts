import { AxiosError } from "axios";
import type { AxiosInstance } from "axios";
import type {
  RealtimeSocket,
  ServerTransport,
} from "../../../apps/mobile/src/platform/transport/ServerTransport";

/** Adds an airplane mode to a transport. The reply to a request in flight is lost too. */
export class SwitchableTransport implements ServerTransport {
  readonly http: AxiosInstance;
  isAirplaneMode = false;
  private readonly transport: ServerTransport;
  private readonly sockets: RealtimeSocket[] = [];

  constructor(transport: ServerTransport) {
    this.transport = transport;
    this.http = transport.http;
    const passIfOnline = <Message>(message: Message): Message => {
      if (this.isAirplaneMode) {
        throw new AxiosError("Network Error", AxiosError.ERR_NETWORK);
      }
      return message;
    };
    this.http.interceptors.request.use(passIfOnline);
    this.http.interceptors.response.use(passIfOnline);
  }

  setAirplaneMode(isEnabled: boolean): void {
    this.isAirplaneMode = isEnabled;
    if (isEnabled) {
      this.sockets.forEach((socket) => socket.disconnect());
    }
  }

  createSocket(getAccessToken: () => Promise<string>): RealtimeSocket {
    const socket = this.transport.createSocket(getAccessToken);
    const connect = socket.connect.bind(socket);
    socket.connect = () => (this.isAirplaneMode ? socket : connect());
    this.sockets.push(socket);
    return socket;
  }
}
