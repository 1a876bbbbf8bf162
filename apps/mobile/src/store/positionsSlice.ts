import type { Position } from "@meterway/domain";
import { createEntityAdapter, createSlice } from "@reduxjs/toolkit";
import type { PayloadAction } from "@reduxjs/toolkit";

export const positionsAdapter = createEntityAdapter({
  selectId: (position: Position) => position.userId,
});

/** The technicians' last positions. They are never written to disk. */
export const positionsSlice = createSlice({
  name: "positions",
  initialState: positionsAdapter.getInitialState(),
  reducers: {
    positionsLoaded: (state, action: PayloadAction<Position[]>) =>
      positionsAdapter.setAll(state, action.payload),
    positionUpdated: (state, action: PayloadAction<Position>) =>
      positionsAdapter.setOne(state, action.payload),
    positionRemoved: (state, action: PayloadAction<Pick<Position, "userId">>) =>
      positionsAdapter.removeOne(state, action.payload.userId),
  },
});

export const { positionsLoaded, positionUpdated, positionRemoved } = positionsSlice.actions;
