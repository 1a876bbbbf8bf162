import { once } from "node:events";
import { connect, createServer } from "node:net";
import type { AddressInfo, Socket } from "node:net";
import { pipeline } from "node:stream";

const DEFAULT_POSTGRESQL_PORT = 5432;

/** A TCP proxy in front of a test database, which simulates an outage without touching PostgreSQL. */
export class DatabaseProxy {
  url = "";
  private isAvailable = true;
  private sockets = new Set<Socket>();
  private server = createServer({ noDelay: true });

  static async start(databaseUrl: string) {
    const proxy = new DatabaseProxy();
    proxy.server.on("connection", (socket) => proxy.forwardSocket(socket, new URL(databaseUrl)));
    await once(proxy.server.listen(0, "127.0.0.1"), "listening");
    const url = new URL(databaseUrl);
    url.host = `127.0.0.1:${(proxy.server.address() as AddressInfo).port}`;
    proxy.url = url.toString();
    return proxy;
  }

  /** Drops every open connection, and each new one until `endOutage`. */
  startOutage() {
    this.isAvailable = false;
    this.sockets.forEach((socket) => socket.destroy());
  }

  endOutage() {
    this.isAvailable = true;
  }

  stop() {
    this.startOutage();
    this.server.close();
  }

  private forwardSocket(socket: Socket, target: URL) {
    if (!this.isAvailable) {
      socket.resetAndDestroy();
      return;
    }
    const port = Number(target.port || DEFAULT_POSTGRESQL_PORT);
    const upstream = connect({ host: target.hostname, port, noDelay: true });
    this.sockets.add(socket);
    pipeline(socket, upstream, socket, () => this.sockets.delete(socket));
  }
}
