export type { RootState } from "./reduxStore";
export type {
  JobChangeKind,
  MediaUpload,
  OfficeNotice,
  RetryState,
  Shift,
  SyncItem,
} from "./schema";
export * from "./selectors/account";
export * from "./selectors/jobs";
export * from "./selectors/records";
export * from "./selectors/syncStatus";
