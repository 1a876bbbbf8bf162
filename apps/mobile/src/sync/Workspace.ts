import type { PasswordUpdateRequest } from "@meterway/domain";
import type { LocationFix, TrackingNotification } from "../platform/location/LocationProvider";
import type { ApiClient } from "../shared/api";
import type { DraftCommands } from "../store/commands/draftCommands";
import type { OutboxCommands } from "../store/commands/outboxCommands";
import type { AppStore } from "../store/reduxStore";
import type { ServerRecords } from "../store/serverRecords";
import type { MediaAccess } from "./mediaAccess";

/** A command that writes resolves once the write is on disk, and rejects if it failed. */
export interface WorkspaceCommands extends DraftCommands, OutboxCommands, MediaAccess {
  /** Pull to refresh: resolves after push and pull. The result is in `selectSyncErrorCode`. */
  syncNow: () => Promise<void>;
  /** Ends every backoff and resolves after the uploads too. Rejected items are left as they are. */
  retryNow: () => Promise<void>;
  /** Queues a rejected or failed outbox item, or upload, again. */
  retryItem: (itemOrMediaId: string) => Promise<void>;
  /** Stores records fetched online, such as `{ sites: [site] }`, so that mutations can refer to them. */
  cacheRecords: (records: ServerRecords) => Promise<void>;
  /** Asks for the location permission if needed. The shift also starts without it. */
  startShift: (notification: TrackingNotification) => Promise<void>;
  endShift: () => Promise<void>;
  /** Updates `selectLatestFix`. It shares nothing with the server. */
  setLatestFix: (fix: LocationFix) => void;
  /** Online only. */
  updatePassword: (request: PasswordUpdateRequest) => Promise<void>;
  /** The present as an ISO timestamp, corrected by the server's clock. */
  getTimestamp: () => string;
}

/** Everything that the screens use for one signed-in user. */
export interface Workspace {
  store: AppStore;
  commands: WorkspaceCommands;
  api: ApiClient;
}
