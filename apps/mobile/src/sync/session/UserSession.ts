import type { CoreServices } from "../../platform/CoreServices";
import { createApiClient, emptyResponseSchema, ignoreError } from "../../shared/api";
import { createDraftCommands } from "../../store/commands/draftCommands";
import { createOutboxCommands, resetRetryStates } from "../../store/commands/outboxCommands";
import type { LocalStore } from "../../store/LocalStore";
import { createMediaAccess } from "../mediaAccess";
import { Puller } from "../Puller";
import { RealtimeConnection } from "../RealtimeConnection";
import { ShiftTracker } from "../ShiftTracker";
import type { SyncContext } from "../SyncContext";
import { SyncEngine } from "../SyncEngine";
import { startTriggers } from "../triggers";
import type { Workspace, WorkspaceCommands } from "../Workspace";
import type { SessionEvents } from "./SessionState";
import { TokenManager } from "./TokenManager";

/** Connects one user's store, tokens and sync. */
export class UserSession {
  readonly context: SyncContext;
  readonly tokens: TokenManager;
  readonly realtime: RealtimeConnection;
  readonly shiftTracker: ShiftTracker;
  readonly engine: SyncEngine;
  readonly workspace: Workspace;
  private removeTriggers: (() => void) | null = null;

  constructor(services: CoreServices, store: LocalStore, events: SessionEvents) {
    this.tokens = new TokenManager(services, events);
    const api = createApiClient({
      http: services.transport.http,
      tokens: this.tokens,
      onError: (code) => {
        if (code === "session_revoked") {
          events.onSessionEnd("revoked");
        }
      },
    });
    const context = { services, store, api };
    const puller = new Puller(context);
    this.context = context;
    this.realtime = new RealtimeConnection(context, this.tokens);
    this.shiftTracker = new ShiftTracker(context, (position) =>
      this.realtime.sendPosition(position),
    );
    this.engine = new SyncEngine({ context, puller, shiftTracker: this.shiftTracker, events });
    this.workspace = { store: store.redux, api, commands: this.createCommands(puller) };
  }

  startTriggers(): void {
    this.removeTriggers ??= startTriggers(this);
  }

  stopTriggers(): void {
    this.removeTriggers?.();
    this.removeTriggers = null;
  }

  /** Ends all syncing. The store stays open. */
  stop(): void {
    this.stopTriggers();
    this.engine.stop();
    this.tokens.close();
  }

  /** Ends the session and the shift on the server. If that fails, both run out by themselves. */
  sendLogout(): void {
    this.context.api
      .request({ method: "POST", path: "/auth/logout", schema: emptyResponseSchema })
      .catch(ignoreError);
  }

  private createCommands(puller: Puller): WorkspaceCommands {
    const { context, engine, shiftTracker } = this;
    const { store, api } = context;
    return {
      ...createDraftCommands(store),
      ...createOutboxCommands(store),
      ...createMediaAccess(context),
      syncNow: () => {
        engine.resetBackoff();
        return engine.syncRecords();
      },
      retryNow: () => {
        engine.resetBackoff();
        return engine.syncAll();
      },
      retryItem: async (id) => {
        await resetRetryStates(store, (row) => row.id === id);
        void engine.syncRecords();
      },
      cacheRecords: (records) => puller.cacheRecords(records),
      startShift: (notification) => shiftTracker.startShift(notification),
      endShift: () => shiftTracker.endShift(),
      setLatestFix: (latestFix) => store.setStatus({ latestFix }),
      updatePassword: async (body) => {
        await api.request({
          method: "POST",
          path: "/auth/password",
          body,
          schema: emptyResponseSchema,
        });
        // The pull clears `hasTemporaryPassword`.
        void engine.syncRecords();
      },
      getTimestamp: () => store.getTimestamp(),
    };
  }
}
