export * from "./exportPresets";
export * from "./exportRequest";
export * from "./pace";
