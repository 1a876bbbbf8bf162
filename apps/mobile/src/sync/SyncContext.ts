import type { CoreServices } from "../platform/CoreServices";
import type { ApiClient } from "../shared/api";
import type { LocalStore } from "../store/LocalStore";

/** What every part of the sync needs for one signed-in user. */
export interface SyncContext {
  services: CoreServices;
  store: LocalStore;
  api: ApiClient;
}
