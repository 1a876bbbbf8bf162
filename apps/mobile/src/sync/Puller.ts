import { pullResponseSchema } from "@meterway/domain";
import type { PullResponse } from "@meterway/domain";
import { AppError } from "../shared/api";
import type { ChangeSet } from "../store/ChangeSet";
import { deleteUnreferencedFiles } from "../store/mediaFiles";
import { pruneStore } from "../store/pruning";
import type { RootState } from "../store/reduxStore";
import {
  hasUnsentWork,
  mergeRecords,
  removeJobs,
  replaceRecords,
  visitRecords,
} from "../store/serverRecords";
import type { ServerRecords } from "../store/serverRecords";
import { addOfficeNotices } from "./notices";
import { requeueSentItems, retryDependentItems } from "./replay";
import type { SyncContext } from "./SyncContext";

/** A full sync between two pages. After a restart of the app it begins again. */
interface FullSync {
  cursor: string;
  listedIds: Set<string>;
}

/** Jobs have their own removal rule, and sites go when they lose their last job. */
const SWAPPED_TABLES = [
  "user",
  "crew",
  "contract",
  "contractProgress",
  "report",
  "media",
  "conflict",
] as const;

/** Removes what a full sync did not list, except what a job with unsent work refers to. */
function removeUnlistedRows(changes: ChangeSet, state: RootState, listedIds: Set<string>): void {
  const keptIds = new Set<string | null>([state.values.account.user.id]);
  state.tables.job.forEach((job) => {
    if (!listedIds.has(job.id) && hasUnsentWork(state, job.id)) {
      keptIds.add(job.contractId).add(job.reportId);
    }
  });
  for (const table of SWAPPED_TABLES) {
    changes.removeMatchingRows(
      state.tables,
      table,
      (_row, id) => !listedIds.has(id) && !keptIds.has(id),
    );
  }
}

/** Brings the server's records into the store. */
export class Puller {
  private readonly context: SyncContext;
  private readonly cachedIds = new Set<string>();
  private fullSync: FullSync | null = null;

  constructor(context: SyncContext) {
    this.context = context;
  }

  async pullChanges(signal: AbortSignal): Promise<void> {
    const { store, api } = this.context;
    let page: PullResponse;
    do {
      page = await api.request({
        method: "GET",
        path: "/sync/pull",
        query: { since: this.fullSync?.cursor ?? store.getState().values.pullProgress.cursor },
        schema: pullResponseSchema,
        signal,
      });
      await this.storePage(page, signal);
    } while (page.hasMore);
    await pruneStore(store, this.cachedIds);
    if (page.isFullSync) {
      // A killed app or a failed write can leave a file without its row.
      await deleteUnreferencedFiles(store);
    }
  }

  /** Stores records fetched outside a pull. Until the app restarts, such a site needs no job. */
  cacheRecords(records: ServerRecords): Promise<void> {
    visitRecords(records, (_table, id) => this.cachedIds.add(id));
    return this.context.store.runTransaction((changes, state) =>
      mergeRecords(changes, state, records),
    );
  }

  private async storePage(page: PullResponse, signal: AbortSignal): Promise<void> {
    const { store } = this.context;
    await this.preparePage(page);

    const listedIds = this.fullSync?.listedIds ?? new Set<string>();
    visitRecords(page, (_table, id) => listedIds.add(id));
    await store.runTransaction((changes, state) => {
      // A sign-out may have erased the store meanwhile, and this cursor would skip its records.
      if (signal.aborted) {
        throw new AppError("network", "The pull was aborted");
      }
      let { removedJobIds } = page;
      if (page.isFullSync && !page.hasMore) {
        const unlistedJobIds = [...state.tables.job.keys()].filter((id) => !listedIds.has(id));
        removedJobIds = [...removedJobIds, ...unlistedJobIds];
        removeUnlistedRows(changes, state, listedIds);
      }
      replaceRecords(changes, state, page);
      for (const { id } of page.jobs.filter((job) => state.tables.removedJob.has(job.id))) {
        changes.removeRow("removedJob", id);
      }
      removeJobs(changes, state, removedJobIds);
      addOfficeNotices(changes, state, { ...page, removedJobIds });
      retryDependentItems(changes, state, page);

      const { cursor, serverTime } = page;
      if (!page.hasMore) {
        changes.setValues({
          pullProgress: { cursor, syncEpoch: page.syncEpoch, lastSyncAt: serverTime },
        });
      } else if (!page.isFullSync) {
        changes.setValues({ pullProgress: { ...state.values.pullProgress, cursor } });
      }
    });
    this.fullSync = page.isFullSync && page.hasMore ? { cursor: page.cursor, listedIds } : null;
  }

  /** Stores what must be on disk before the page: the server's time, a null cursor and the replay. */
  private async preparePage(page: PullResponse): Promise<void> {
    const { store, services } = this.context;
    const timeMs = Date.parse(page.serverTime);
    const clock = {
      timeMs,
      lastContactAtMs: timeMs,
      offsetMs: timeMs - services.device.getTimeMs(),
    };
    await store.runTransaction((changes, state) => {
      const { pullProgress } = state.values;
      changes.setValues({ clock });
      if (page.isFullSyncStart) {
        this.fullSync = null;
        changes.setValues({ pullProgress: { ...pullProgress, cursor: null } });
      }
      const isServerRestored =
        pullProgress.syncEpoch !== null && pullProgress.syncEpoch !== page.syncEpoch;
      if (isServerRestored && !page.hasMore) {
        requeueSentItems(changes, state);
        changes.setValues({ restoredAtMs: timeMs });
      }
    });
    store.updateToday();
  }
}
