import { io } from "socket.io-client";
import type { Socket } from "socket.io-client";
import type { TestServer } from "./testServer";
import { waitUntil } from "./waitUntil";

export const TEST_POSITION = { lat: 45.4642, lng: 9.19, accuracyM: 8 };

/** A connected client that records the events that it receives. */
export class TestSocket {
  socket: Socket;
  private events: { name: string; payload: unknown }[] = [];

  constructor(socket: Socket) {
    this.socket = socket;
    socket.onAny((name, payload) => this.events.push({ name, payload }));
    socket.on("disconnect", (payload) => this.events.push({ name: "disconnect", payload }));
  }

  listPayloads(eventName: string) {
    return this.events.filter(({ name }) => name === eventName).map(({ payload }) => payload);
  }

  /** Returns the payload of the first `eventName`, which may already have arrived. */
  async waitForEvent(eventName: string) {
    await waitUntil(() => this.listPayloads(eventName).length > 0);
    return this.listPayloads(eventName)[0];
  }

  /** Waits until everything that `server` has written to this socket has arrived. */
  async flushEvents(server: TestServer) {
    server.context.realtime.socketServer.local.to(this.socket.id).emit("flush");
    await this.waitForEvent("flush");
  }

  sendPosition(position: unknown = TEST_POSITION) {
    return this.socket.emitWithAck("position", position);
  }
}

/** Returns a function that connects a socket, which is closed after the test. */
export function setUpSockets() {
  const sockets: Socket[] = [];
  afterEach(() => sockets.splice(0).forEach((socket) => socket.close()));

  return async function connectSocket(client: { serverUrl: string; accessToken?: unknown }) {
    const socket = io(client.serverUrl, {
      auth: { token: client.accessToken },
      forceNew: true,
      reconnection: false,
      transports: ["websocket"],
    });
    sockets.push(socket);
    const testSocket = new TestSocket(socket);
    await new Promise<void>((resolve, reject) => {
      socket.once("connect", resolve).once("connect_error", reject);
    });
    return testSocket;
  };
}
