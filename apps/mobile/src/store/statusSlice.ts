import type { CalendarDate } from "@meterway/domain";
import { createSlice } from "@reduxjs/toolkit";
import type { PayloadAction } from "@reduxjs/toolkit";
import type { LocationFix } from "../platform/location/LocationProvider";
import type { AppErrorCode } from "../shared/api";

/** State that is not persisted. */
export interface RuntimeStatus {
  today: CalendarDate;
  /** Whether the last pull reached the server. */
  connection: "unknown" | "online" | "offline";
  isSocketConnected: boolean;
  /** Why the last sync failed; null if it succeeded. */
  syncErrorCode: AppErrorCode | null;
  uploadingMediaId: string | null;
  isStorageLow: boolean;
  isTrackingLocation: boolean;
  latestFix: LocationFix | null;
}

const initialState: RuntimeStatus = {
  today: "",
  connection: "unknown",
  isSocketConnected: false,
  syncErrorCode: null,
  uploadingMediaId: null,
  isStorageLow: false,
  isTrackingLocation: false,
  latestFix: null,
};

export const statusSlice = createSlice({
  name: "status",
  initialState,
  reducers: {
    statusChanged(status, action: PayloadAction<Partial<RuntimeStatus>>) {
      Object.assign(status, action.payload);
    },
  },
});

export const { statusChanged } = statusSlice.actions;
