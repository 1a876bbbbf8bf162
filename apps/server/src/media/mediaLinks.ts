import { createHmac, timingSafeEqual } from "node:crypto";
import { CodedError, getMediaRemotePath, idSchema } from "@meterway/domain";
import { getUnixTime } from "date-fns/getUnixTime";
import { z } from "zod";
import type { ServerContext } from "../context";

export const MEDIA_LINK_DAYS = 90;

export interface MediaGrant {
  companyId: string;
  mediaId: string;
  /** Unix time in seconds. */
  expires: number;
}

const linkQuerySchema = z.object({
  company: idSchema,
  expires: z.coerce.number().int(),
  signature: z.string().regex(/^[\w-]{43}$/),
});

function signGrant(context: ServerContext, { companyId, mediaId, expires }: MediaGrant): string {
  return createHmac("sha256", context.signingKey)
    .update(`media:${companyId}:${mediaId}:${expires}`)
    .digest("base64url");
}

/** Builds a link that opens one file without an account until `grant.expires`. */
export function buildMediaLink(context: ServerContext, grant: MediaGrant): string {
  const url = context.config.publicUrl + getMediaRemotePath(grant.mediaId);
  const signature = signGrant(context, grant);
  return `${url}?company=${grant.companyId}&expires=${grant.expires}&signature=${signature}`;
}

/** Returns the grant that the link's `query` proves for `mediaId`. */
export function verifyMediaLink(
  context: ServerContext,
  mediaId: string,
  query: unknown,
): MediaGrant {
  const link = linkQuerySchema.safeParse(query).data;
  if (!link) {
    throw new CodedError("forbidden", "The link lacks a valid company, expires or signature");
  }
  const grant = { companyId: link.company, mediaId, expires: link.expires };
  if (!timingSafeEqual(Buffer.from(link.signature), Buffer.from(signGrant(context, grant)))) {
    throw new CodedError("forbidden", `The link's signature does not cover media ${mediaId}`);
  }
  if (link.expires <= getUnixTime(context.getNow())) {
    throw new CodedError("link_expired", "The link has expired; a new export holds a new one");
  }
  return grant;
}
