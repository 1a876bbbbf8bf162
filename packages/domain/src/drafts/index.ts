export * from "./createDraft";
export * from "./draftComparisons";
export { buildReportContent, hasInstalledMeterFields, hasMeterFields } from "./draftContent";
export * from "./parseReadingValue";
export * from "./reportDraft";
export * from "./technicianMutations";
export * from "./validateDraft";
