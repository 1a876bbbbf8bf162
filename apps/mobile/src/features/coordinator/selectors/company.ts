import { createSelector } from "@reduxjs/toolkit";
import { selectContracts, selectCrews, selectCurrentUser, selectUsers } from "../../../store";
import type { RootState } from "../../../store";

export const selectActiveTechnicians = createSelector([selectUsers], (users) =>
  users.filter((user) => user.role === "technician" && user.active),
);

/** The ids of the active technicians and of their crews. Jobs for any other id reach no My Day. */
export const selectStaffedAssigneeIds = createSelector(
  [selectActiveTechnicians, selectCrews],
  (technicians, crews): ReadonlySet<string> => {
    const technicianIds = new Set(technicians.map(({ id }) => id));
    const staffedCrews = crews.filter((crew) => crew.memberIds.some((id) => technicianIds.has(id)));
    return new Set([...technicianIds, ...staffedCrews.map(({ id }) => id)]);
  },
);

export const selectOpenContracts = createSelector([selectContracts], (contracts) =>
  contracts.filter((contract) => contract.status === "open"),
);

export function selectIsAdmin(state: RootState): boolean {
  return selectCurrentUser(state).role === "admin";
}
