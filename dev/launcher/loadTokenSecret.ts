import { randomBytes } from "node:crypto";
import { existsSync, mkdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { OUTPUT_DIRECTORY } from "./paths";

const SECRET_PATH = path.join(OUTPUT_DIRECTORY, "token-secret");

/** Generated once and kept, so that sessions and export links survive a restart. */
export function loadTokenSecret(): string {
  if (!existsSync(SECRET_PATH)) {
    mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
    writeFileSync(SECRET_PATH, randomBytes(32).toString("hex"), { mode: 0o600 });
  }
  return readFileSync(SECRET_PATH, "utf8");
}
