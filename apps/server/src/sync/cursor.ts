import { createHash } from "node:crypto";
import { CodedError, idSchema } from "@meterway/domain";
import type { SyncScope } from "@meterway/domain";
import { z } from "zod";
import type { Caller } from "../auth/sessionQueries";

/** Sorts after every other id, so `(changeSeq, LAST_ID)` follows all jobs of that change. */
export const LAST_ID = "ffffffff-ffff-ffff-ffff-ffffffffffff";

const FINGERPRINT_LENGTH = 16;

const cursorSchema = z.object({
  fingerprint: z.string(),
  /** The company's counter at the previous page. Everything but jobs is complete up to it. */
  changeSeq: z.int().min(0),
  /** Present between the pages of one pull. */
  page: z
    .object({
      isFullSync: z.boolean(),
      /** The phone cannot hold a job that left its scope at or before this counter value. */
      removalsAfterSeq: z.int(),
      lastJobSeq: z.int(),
      lastJobId: idSchema,
    })
    .optional(),
});

export type Cursor = z.infer<typeof cursorSchema>;
export type PagePosition = NonNullable<Cursor["page"]>;

export function encodeCursor(cursor: Cursor): string {
  return Buffer.from(JSON.stringify(cursor)).toString("base64url");
}

export function decodeCursor(text: string): Cursor {
  try {
    return cursorSchema.parse(JSON.parse(Buffer.from(text, "base64url").toString()));
  } catch {
    throw new CodedError("invalid_request", "since is not a cursor from an earlier pull");
  }
}

/**
 * Changes whenever jobs can enter or leave the caller's scope without changing themselves. The user's
 * version also covers a role or crew that changed and changed back, since a push may have seen that.
 */
export function computeScopeFingerprint({ user, syncEpoch }: Caller, scope: SyncScope): string {
  return createHash("sha256")
    .update(JSON.stringify([user.id, user.version, syncEpoch, scope]))
    .digest("base64url")
    .slice(0, FINGERPRINT_LENGTH);
}
