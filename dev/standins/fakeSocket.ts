import { EventEmitter } from "node:events";
import type { ClientEvents, PositionRequest, ServerEvents } from "@meterway/domain";

/** The part of a Socket.IO client that the app uses, with the server's side in the test's hands. */
export class FakeSocket {
  connected = false;
  active = false;
  /** `unreachable` is a transport failure; `refusing` is the server's refusal of the token. */
  serverState: "accepting" | "unreachable" | "refusing" = "accepting";
  readonly sentPositions: PositionRequest[] = [];
  private readonly emitter = new EventEmitter();

  on(event: string, listener: (...payload: unknown[]) => void): this {
    this.emitter.on(event, listener);
    return this;
  }

  removeAllListeners(): this {
    this.emitter.removeAllListeners();
    return this;
  }

  connect(): this {
    this.active = this.serverState !== "refusing";
    this.connected = this.serverState === "accepting";
    this.emitter.emit(this.connected ? "connect" : "connect_error");
    return this;
  }

  disconnect(): this {
    this.active = false;
    this.connected = false;
    this.emitter.emit("disconnect");
    return this;
  }

  emit(_event: "position", ...[position, acknowledge]: Parameters<ClientEvents["position"]>): this {
    this.sentPositions.push(position);
    acknowledge?.({});
    return this;
  }

  emitFromServer<Event extends keyof ServerEvents>(
    event: Event,
    ...payload: Parameters<ServerEvents[Event]>
  ): void {
    if (this.connected) {
      this.emitter.emit(event, ...payload);
    }
  }
}
