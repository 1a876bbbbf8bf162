export * from "./candidateSlots";
export * from "./findJobsBySerial";
export * from "./rankSerialCandidates";
export { MAX_SERIAL_LENGTH, hasSerialFormat } from "./serialFormat";
