import { hash } from "node:crypto";

/** A name-based UUID, version 8 of RFC 9562. */
export function deriveId(name: string): string {
  return hash("sha256", name).replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, "$1-$2-8$3-8$4-$5");
}
