export * from "./reportFlags";
export * from "./reviewMutations";
