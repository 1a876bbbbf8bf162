import { isOfficeRole, positionSchema, positionsResponseSchema } from "@meterway/domain";
import type { PositionRequest } from "@meterway/domain";
import type { UnknownAction } from "@reduxjs/toolkit";
import type { RealtimeSocket } from "../platform/transport/ServerTransport";
import { AppError, emptyResponseSchema, ignoreError } from "../shared/api";
import type { AccessTokenSource } from "../shared/api";
import { positionRemoved, positionsLoaded, positionUpdated } from "../store/positionsSlice";
import { selectCurrentUser } from "../store/selectors/account";
import { coalesceCalls } from "./coalesceCalls";
import type { SyncContext } from "./SyncContext";

const FIRST_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 60_000;
const ACKNOWLEDGEMENT_TIMEOUT_MS = 10_000;

interface RealtimeListeners {
  onConnect: () => void;
  onJobChanged: () => void;
  /** The server refused or closed the socket. A sync finds the cause and refreshes the token. */
  onRefusal: () => void;
}

/** The socket, and the live positions that arrive through it. */
export class RealtimeConnection {
  private readonly context: SyncContext;
  private readonly tokens: AccessTokenSource;
  private socket: RealtimeSocket | null = null;
  private reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  private refusalCount = 0;
  /** The events received during `GET /positions`, which are newer than its reply. */
  private actionsDuringLoad: UnknownAction[] | null = null;

  /** Replaces the live positions with the server's. It keeps them if the request fails. */
  readonly loadPositions = coalesceCalls(async () => {
    const { store, api } = this.context;
    if (!isOfficeRole(selectCurrentUser(store.getState()).role)) {
      store.redux.dispatch(positionsLoaded([]));
      return;
    }
    this.actionsDuringLoad = [];
    const reply = await api
      .request({ method: "GET", path: "/positions", schema: positionsResponseSchema })
      .catch(ignoreError);
    if (reply) {
      for (const action of [positionsLoaded(reply.positions), ...this.actionsDuringLoad]) {
        store.redux.dispatch(action);
      }
    }
    this.actionsDuringLoad = null;
  });

  constructor(context: SyncContext, tokens: AccessTokenSource) {
    this.context = context;
    this.tokens = tokens;
  }

  open(listeners: RealtimeListeners): void {
    const { store, services } = this.context;
    const socket = services.transport.createSocket(() => this.tokens.getFreshAccessToken());
    const handleDisconnect = (): void => {
      store.setStatus({ isSocketConnected: false });
      // Socket.IO reconnects by itself only after a transport failure.
      if (!socket.active) {
        this.scheduleReconnect();
        listeners.onRefusal();
      }
    };
    socket.on("connect", () => {
      this.refusalCount = 0;
      store.setStatus({ isSocketConnected: true });
      listeners.onConnect();
      void this.loadPositions();
    });
    socket.on("disconnect", handleDisconnect);
    socket.on("connect_error", handleDisconnect);
    socket.on("job:changed", listeners.onJobChanged);
    socket.on("position:remove", (technician) => this.applyEvent(positionRemoved(technician)));
    socket.on("position:update", (payload) => {
      const position = positionSchema.safeParse(payload);
      if (position.success) {
        this.applyEvent(positionUpdated(position.data));
      }
    });
    this.socket = socket;
    socket.connect();
  }

  /** Connects now, unless the socket is connected or Socket.IO is already trying. */
  reconnect(): void {
    if (this.socket && !this.socket.active) {
      this.socket.connect();
    }
  }

  close(): void {
    clearTimeout(this.reconnectTimer);
    this.socket?.removeAllListeners();
    this.socket?.disconnect();
    this.socket = null;
    this.context.store.setStatus({ isSocketConnected: false });
  }

  /** Uses HTTP when there is no socket, as in a background task. */
  async sendPosition(position: PositionRequest): Promise<void> {
    const { socket } = this;
    if (!socket?.connected) {
      await this.context.api.request({
        method: "POST",
        path: "/positions",
        body: position,
        schema: emptyResponseSchema,
      });
      return;
    }
    await new Promise<void>((resolve, reject) => {
      const timer = setTimeout(
        () => reject(new AppError("network", "The position event was not acknowledged")),
        ACKNOWLEDGEMENT_TIMEOUT_MS,
      );
      socket.emit("position", position, ({ error }) => {
        clearTimeout(timer);
        return error ? reject(new AppError(error.code, error.message)) : resolve();
      });
    });
  }

  private applyEvent(action: UnknownAction): void {
    this.actionsDuringLoad?.push(action);
    this.context.store.redux.dispatch(action);
  }

  private scheduleReconnect(): void {
    const delayMs = FIRST_RECONNECT_DELAY_MS * 2 ** this.refusalCount;
    this.refusalCount += 1;
    clearTimeout(this.reconnectTimer);
    this.reconnectTimer = setTimeout(
      () => this.reconnect(),
      Math.min(delayMs, MAX_RECONNECT_DELAY_MS),
    );
  }
}
