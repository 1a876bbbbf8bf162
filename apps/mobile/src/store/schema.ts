import type {
  CalendarDate,
  Company,
  Conflict,
  ContractProgress,
  DraftMedia,
  EntityRecords,
  Media,
  PushItem,
  ReportDraft,
  User,
} from "@meterway/domain";
import type { TrackingNotification } from "../platform/location/LocationProvider";
import type { AppErrorDetails } from "../shared/api";

/** Raise this, and migrate in `loadDatabase`, when a stored shape changes. */
export const STORE_FORMAT_VERSION = 1;

export interface RetryState {
  /** Failures since the last reconnection or manual retry. */
  attempts: number;
  lastError: AppErrorDetails | null;
  nextAttemptAtMs: number | null;
  /** Refused by the server: it waits for the user to retry, edit or discard it. */
  isRejected: boolean;
}

export type SyncItem = PushItem &
  RetryState & {
    /** The address or name of the record, for Sync Status. */
    subject: string;
    /** For a report, the draft that it was closed from. Edit restores it. */
    draft?: ReportDraft;
    /** Orders the outbox, which the phone's clock cannot be trusted to do. */
    sequence: number;
    queuedAt: string;
  };

export interface MediaUpload extends DraftMedia, RetryState {
  reportId: string;
  jobId: string;
  subject: string;
  /** Null until the server has the file. */
  remotePath: string | null;
  /** By the server's clock, as of the pull before the upload. */
  uploadedAtMs?: number;
}

/** An acknowledged item, kept so that it can be sent again to a restored server. */
interface SentItem {
  item: SyncItem;
  /** By the server's clock. */
  acknowledgedAtMs: number;
}

export type JobChangeKind =
  "instructions_changed" | "date_changed" | "assignment_changed" | "job_removed";

export type OfficeNotice = { id: string; subject: string; createdAt: string } & (
  | { kind: JobChangeKind; jobId: string; plannedDate: CalendarDate }
  | { kind: "conflict"; conflict: Conflict }
);

export interface ServerRows extends EntityRecords {
  media: Media;
  conflict: Conflict;
  /** By contract id. */
  contractProgress: ContractProgress;
}

export interface TableRows extends ServerRows {
  /** Ids of the jobs that the server removed and that stay only for their unsent work. */
  removedJob: true;
  notice: OfficeNotice;
  /** By job id. */
  draft: ReportDraft;
  upload: MediaUpload;
  /** By sequence. */
  sentItem: SentItem;
  /** By sequence. */
  outbox: SyncItem;
}

/** In write order: if a large commit is cut short, an item never leaves before its results arrive. */
export const TABLE_NAMES = [
  "notice",
  "user",
  "crew",
  "contract",
  "site",
  "report",
  "job",
  "media",
  "conflict",
  "contractProgress",
  "removedJob",
  "draft",
  "upload",
  "sentItem",
  "outbox",
] as const satisfies (keyof TableRows)[];

export type TableName = (typeof TABLE_NAMES)[number];
export type Tables = { [Name in TableName]: ReadonlyMap<string, TableRows[Name]> };

export interface Account {
  user: User;
  company: Company;
}

interface PullProgress {
  cursor: string | null;
  syncEpoch: string | null;
  /** The server's time at the end of the last complete pull. */
  lastSyncAt: string | null;
}

export interface ClockState {
  /** Added to the device's time, it gives the server's. */
  offsetMs: number;
  /** The corrected time when this state was computed. */
  timeMs: number;
  /** The corrected time of the last sign-in or pull. The offline session counts from it. */
  lastContactAtMs: number;
}

export interface Shift {
  startedAt: string;
  date: CalendarDate;
  notification: TrackingNotification;
}

export interface StoredValues {
  account: Account;
  pullProgress: PullProgress;
  /** When a pull last showed that the server had been restored from a backup. */
  restoredAtMs: number | null;
  clock: ClockState;
  shift: Shift | null;
  isShiftSent: boolean;
  lastPositionAtMs: number | null;
  /** The last committed outbox sequence. Rows above it belong to an unfinished commit. */
  outboxSequence: number;
}

export interface StoredData {
  tables: Tables;
  values: StoredValues;
}
