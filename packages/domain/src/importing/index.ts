export * from "./importLimits";
export * from "./importOptions";
export * from "./importResult";
