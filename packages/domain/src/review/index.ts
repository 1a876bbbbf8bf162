export * from "./consumptionSeries";
export * from "./reportFlags";
export * from "./reviewMutations";
