import { omitRedundantConflicts } from "@meterway/domain";
import type {
  Contract,
  ContractProgress,
  Crew,
  EntityName,
  EntityRecords,
  Job,
  Report,
  ReportDraft,
  Site,
  User,
} from "@meterway/domain";
import { createSelector } from "@reduxjs/toolkit";
import { mergeRows } from "../reduxStore";
import type { RootState } from "../reduxStore";

type EntityTables = { [Entity in EntityName]: ReadonlyMap<string, EntityRecords[Entity]> };
type OptionalId = string | null | undefined;

export function getEntityRows<Entity extends EntityName>(
  tables: EntityTables,
  entity: Entity,
): ReadonlyMap<string, EntityRecords[Entity]> {
  return tables[entity];
}

/** The record with the pending items applied. Unlike `selectJobById`, it returns a deleted job. */
export function selectRecord<Entity extends EntityName>(
  { overlay, tables }: RootState,
  entity: Entity,
  id: OptionalId,
): EntityRecords[Entity] | undefined {
  return id
    ? (getEntityRows(overlay, entity).get(id) ?? getEntityRows(tables, entity).get(id))
    : undefined;
}

export function selectJobById(state: RootState, id: OptionalId): Job | undefined {
  const job = selectRecord(state, "job", id);
  return job?.deletedAt === null ? job : undefined;
}

export function selectSiteById(state: RootState, id: OptionalId): Site | undefined {
  return selectRecord(state, "site", id);
}

export function selectReportById(state: RootState, id: OptionalId): Report | undefined {
  return selectRecord(state, "report", id);
}

export function selectContractById(state: RootState, id: OptionalId): Contract | undefined {
  return selectRecord(state, "contract", id);
}

export function selectCrewById(state: RootState, id: OptionalId): Crew | undefined {
  return selectRecord(state, "crew", id);
}

export function selectUserById(state: RootState, id: OptionalId): User | undefined {
  return selectRecord(state, "user", id);
}

function createMapSelector<Entity extends EntityName>(
  entity: Entity,
): (state: RootState) => ReadonlyMap<string, EntityRecords[Entity]> {
  return createSelector(
    [
      (state: RootState) => getEntityRows(state.tables, entity),
      (state: RootState) => getEntityRows(state.overlay, entity),
    ],
    (serverRows, pendingRows) => mergeRows(serverRows, pendingRows),
    // With nothing pending, the result is rightly the server's table itself.
    { devModeChecks: { identityFunctionCheck: "never" } },
  );
}

export const selectSitesById = createMapSelector("site");
export const selectReportsById = createMapSelector("report");
export const selectContractsById = createMapSelector("contract");
export const selectCrewsById = createMapSelector("crew");
export const selectUsersById = createMapSelector("user");

/** In no particular order. It builds no merged map, which would double the time of an edit. */
export const selectJobs = createSelector(
  [(state: RootState) => state.tables.job, (state: RootState) => state.overlay.job],
  (serverJobs, pendingJobs) => {
    const createdJobs = [...pendingJobs.values()].filter((job) => !serverJobs.has(job.id));
    return [...serverJobs.values()]
      .map((job) => pendingJobs.get(job.id) ?? job)
      .concat(createdJobs)
      .filter((job) => job.deletedAt === null);
  },
);

export const selectSites = createSelector([selectSitesById], (sites) => [...sites.values()]);

export const selectReports = createSelector([selectReportsById], (reports) => [
  ...reports.values(),
]);

export const selectContracts = createSelector([selectContractsById], (contracts) =>
  [...contracts.values()].sort((first, second) => first.code.localeCompare(second.code)),
);

export const selectCrews = createSelector([selectCrewsById], (crews) =>
  [...crews.values()].sort((first, second) => first.name.localeCompare(second.name)),
);

export const selectUsers = createSelector([selectUsersById], (users) =>
  [...users.values()].sort((first, second) => first.displayName.localeCompare(second.displayName)),
);

export function listNewestFirst<Row extends { createdAt: string }>(
  rows: ReadonlyMap<string, Row>,
): Row[] {
  return [...rows.values()].sort(
    (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
  );
}

export const selectConflicts = createSelector(
  [(state: RootState) => state.tables.conflict],
  (conflicts) => omitRedundantConflicts(listNewestFirst(conflicts)),
);

export function selectContractProgress(
  state: RootState,
  contractId: string,
): ContractProgress | undefined {
  return state.tables.contractProgress.get(contractId);
}

export function selectDraftByJobId(state: RootState, jobId: string): ReportDraft | undefined {
  return state.tables.draft.get(jobId);
}

export const selectDrafts = createSelector([(state: RootState) => state.tables.draft], (drafts) => [
  ...drafts.values(),
]);
