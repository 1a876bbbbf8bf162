import { getCalendarDate, getSyncScope } from "@meterway/domain";
import type { PullResponse, SyncScope } from "@meterway/domain";
import type { Caller } from "../auth/sessionQueries";
import type { DatabaseContext } from "../context";
import type { Queryable } from "../db/pool";
import { readSnapshot } from "../db/transactions";
import { selectJobRelations } from "../jobs/jobRelations";
import { computeScopeFingerprint, encodeCursor, LAST_ID } from "./cursor";
import type { Cursor, PagePosition } from "./cursor";
import { selectJobPage } from "./jobPageQueries";
import { selectReferenceRecords } from "./referenceQueries";

type PullPage = Omit<PullResponse, "serverTime" | "syncEpoch">;

interface PageRequest {
  companyId: string;
  scope: SyncScope;
  fingerprint: string;
  /** Undefined starts a full sync. */
  cursor: Cursor | undefined;
  /** The counter before the snapshot began. A later change may be sent twice, but is never missed. */
  changeSeq: number;
  now: Date;
}

function buildEmptyPage(cursor: Cursor): PullPage {
  return {
    cursor: encodeCursor(cursor),
    isFullSync: false,
    isFullSyncStart: false,
    hasMore: false,
    jobs: [],
    removedJobIds: [],
    sites: [],
    reports: [],
    media: [],
    contracts: [],
    crews: [],
    users: [],
    conflicts: [],
    contractProgress: [],
  };
}

function getFirstPosition(cursor: Cursor | undefined, changeSeq: number): PagePosition {
  return {
    isFullSync: cursor === undefined,
    removalsAfterSeq: cursor?.changeSeq ?? changeSeq,
    lastJobSeq: cursor?.changeSeq ?? 0,
    lastJobId: LAST_ID,
  };
}

async function selectPage(client: Queryable, request: PageRequest): Promise<PullPage> {
  const { companyId, scope, fingerprint, cursor, changeSeq, now } = request;
  const position = cursor?.page ?? getFirstPosition(cursor, changeSeq);
  const { nextPosition, ...jobChanges } = await selectJobPage(client, companyId, scope, position);
  const referenceQuery = { client, companyId, afterSeq: cursor?.changeSeq ?? 0, now };
  const [relations, referenceRecords] = await Promise.all([
    selectJobRelations(client, companyId, jobChanges.jobs),
    selectReferenceRecords(referenceQuery, scope, jobChanges.jobs),
  ]);
  return {
    cursor: encodeCursor({ fingerprint, changeSeq, page: nextPosition }),
    isFullSync: position.isFullSync,
    isFullSyncStart: cursor === undefined,
    hasMore: nextPosition !== undefined,
    ...jobChanges,
    ...relations,
    ...referenceRecords,
  };
}

/** Returns one page of the changes in the caller's scope since `lastCursor`. */
export async function pullChanges(
  context: DatabaseContext,
  caller: Caller,
  lastCursor: Cursor | undefined,
): Promise<PullResponse> {
  const { user, timeZone, changeSeq, syncEpoch } = caller;
  const now = context.getNow();
  const scope = getSyncScope(user, getCalendarDate(now, timeZone));
  const fingerprint = computeScopeFingerprint(caller, scope);
  // A cursor ahead of the counter comes from before a restore.
  const canResume = lastCursor?.fingerprint === fingerprint && lastCursor.changeSeq <= changeSeq;
  const cursor = canResume ? lastCursor : undefined;

  const isUpToDate = cursor?.changeSeq === changeSeq && !cursor.page;
  const page = isUpToDate
    ? buildEmptyPage(cursor)
    : await readSnapshot(context.pool, (client) =>
        selectPage(client, {
          companyId: user.companyId,
          scope,
          fingerprint,
          cursor,
          changeSeq,
          now,
        }),
      );
  return { ...page, serverTime: now.toISOString(), syncEpoch };
}
