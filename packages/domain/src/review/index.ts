export * from "./conflictLog";
export * from "./consumptionSeries";
export * from "./reportFlags";
export * from "./reviewMutations";
