export * from "./exportRequest";
