export * from "./FocusedStoreProvider";
export * from "./hooks";
export * from "./RuntimeProvider";
export * from "./useMediaSource";
export * from "./WorkspaceProvider";
