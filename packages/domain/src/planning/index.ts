export * from "./address";
export * from "./bulkChanges";
export {
  buildJobEditMutations,
  buildMoveToIndexMutations,
  buildOrderMutations,
  getNextOrder,
} from "./orderMutations";
export * from "./planAutomatically";
export { createJobMatcher, createSiteMatcher, normalizeSearchText } from "./search";
export { MAX_ROUTE_JOB_COUNT, shortenRoute } from "./shortenRoute";
export { groupByKey, sortByKey } from "./sorting";
export * from "./workday";
export * from "./planDates";
