export * from "./reportDraft";
