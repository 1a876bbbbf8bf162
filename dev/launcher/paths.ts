import path from "node:path";

export const ROOT_DIRECTORY = path.resolve(__dirname, "../..");
export const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, ".output");
export const MOBILE_DIRECTORY = path.join(ROOT_DIRECTORY, "apps/mobile");
export const PREVIEW_DIRECTORY = path.join(ROOT_DIRECTORY, "dev/preview");
