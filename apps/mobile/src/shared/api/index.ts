export * from "./createApiClient";
export * from "./errors";
export * from "./sendRequest";
