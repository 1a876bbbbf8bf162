import { getSyncScope } from "@meterway/domain";
import type { CalendarDate, Company, User } from "@meterway/domain";
import { createSelector } from "@reduxjs/toolkit";
import type { LocationFix } from "../../platform/location/LocationProvider";
import { CLOCK_TOLERANCE_MS } from "../clock";
import { positionsAdapter } from "../positionsSlice";
import type { RootState } from "../reduxStore";
import type { Shift } from "../schema";

/** The server's record: a pending change to one's own role counts only once it is accepted. */
export function selectCurrentUser({ tables, values }: RootState): User {
  return tables.user.get(values.account.user.id) ?? values.account.user;
}

export function selectCompany(state: RootState): Company {
  return state.values.account.company;
}

/** In the company's time zone, by the corrected clock. */
export function selectToday(state: RootState): CalendarDate {
  return state.status.today;
}

export const selectSyncScope = createSelector([selectCurrentUser, selectToday], getSyncScope);

export function selectIsClockWrong(state: RootState): boolean {
  return Math.abs(state.values.clock.offsetMs) > CLOCK_TOLERANCE_MS;
}

export function selectIsStorageLow(state: RootState): boolean {
  return state.status.isStorageLow;
}

/** Null when off shift. */
export function selectShift({ values, status }: RootState): Shift | null {
  return values.shift?.date === status.today ? values.shift : null;
}

/** False on shift means that the position is not shared, usually for lack of permission. */
export function selectIsTrackingLocation(state: RootState): boolean {
  return state.status.isTrackingLocation;
}

export function selectLatestFix(state: RootState): LocationFix | null {
  return state.status.latestFix;
}

export const { selectAll: selectPositions, selectById: selectPositionByUserId } =
  positionsAdapter.getSelectors((state: RootState) => state.positions);
