import { createSelector } from "@reduxjs/toolkit";
import { selectContracts, selectCurrentUser, selectUsers } from "../../../store";
import type { RootState } from "../../../store";

export const selectActiveTechnicians = createSelector([selectUsers], (users) =>
  users.filter((user) => user.role === "technician" && user.active),
);

export const selectOpenContracts = createSelector([selectContracts], (contracts) =>
  contracts.filter((contract) => contract.status === "open"),
);

export function selectIsAdmin(state: RootState): boolean {
  return selectCurrentUser(state).role === "admin";
}
