import { z } from "zod";
import { MAX_FILE_NAME_LENGTH } from "../limits";
import { createTextSchema, idSchema } from "../values/fields";

/** The text fields of `POST /media`. */
export const mediaFieldsSchema = z.object({
  id: idSchema,
  reportId: idSchema,
  kind: z.enum(["photo", "file"]),
  name: createTextSchema(MAX_FILE_NAME_LENGTH).min(1),
});

/** A file that the server has received. */
export const mediaSchema = mediaFieldsSchema.extend({
  mime: z.string(),
  bytes: z.int(),
  remotePath: z.string(),
});

export const mediaUploadResponseSchema = mediaSchema.pick({ remotePath: true });

export type Media = z.infer<typeof mediaSchema>;
export type MediaKind = Media["kind"];

export function getMediaRemotePath(mediaId: string): string {
  return `/media/${mediaId}`;
}
