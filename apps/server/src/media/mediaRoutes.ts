import { access, rm } from "node:fs/promises";
import {
  CodedError,
  createTextSchema,
  getMediaRemotePath,
  idSchema,
  MAX_MEDIA_BYTES,
  mediaFieldsSchema,
  parseInput,
} from "@meterway/domain";
import { Router } from "express";
import multer from "multer";
import { ACCESS_POLICIES, getCaller, requireAccess } from "../auth/authentication";
import type { ServerContext } from "../context";
import { createUploadParser } from "../http/bodyParsers";
import { getReadableMedia } from "./mediaAccess";
import { getIncomingDirectory, getMediaPath } from "./mediaFiles";
import { storeUpload } from "./storeUpload";

/** Every other type is served as a download, because a browser would run scripts in HTML or SVG. */
const INLINE_MIME_TYPES = ["image/jpeg", "image/png", "image/webp"];

const GENERIC_MIME_TYPE = "application/octet-stream";
const MAX_MIME_TYPE_LENGTH = 255;

const mimeTypeSchema = createTextSchema(MAX_MIME_TYPE_LENGTH).catch(GENERIC_MIME_TYPE);

export function createMediaRouter(context: ServerContext): Router {
  const router = Router();
  const { mediaDirectory } = context.config;
  const storage = multer.diskStorage({ destination: getIncomingDirectory(mediaDirectory) });

  router.post(
    "/media",
    requireAccess(context, ACCESS_POLICIES.activeOrRecentlyDisabledUser),
    createUploadParser(storage, MAX_MEDIA_BYTES),
    async (request, response) => {
      const { file } = request;
      if (!file) {
        throw new CodedError("invalid_request", "The multipart body has no part named file");
      }
      try {
        const fields = parseInput(mediaFieldsSchema, request.body);
        const media = { ...fields, mime: mimeTypeSchema.parse(file.mimetype), bytes: file.size };
        await storeUpload(context, getCaller(response).user, media, file.path);
        response.json({ remotePath: getMediaRemotePath(media.id) });
      } finally {
        await rm(file.path, { force: true });
      }
    },
  );

  router.get("/media/:id", async (request, response) => {
    const media = await getReadableMedia(context, request, parseInput(idSchema, request.params.id));
    const mediaPath = getMediaPath(mediaDirectory, media.companyId, media.id);
    await access(mediaPath).catch((error: unknown) => {
      request.log.warn({ reason: String(error) }, "Media file is missing");
      throw new CodedError("not_found", `The file of media ${media.id} is missing on the server`);
    });
    if (INLINE_MIME_TYPES.includes(media.mime)) {
      response.type(media.mime);
    } else {
      response.attachment(media.name).type(GENERIC_MIME_TYPE);
    }
    response.sendFile(mediaPath, {
      dotfiles: "allow",
      headers: { "Cache-Control": "private, max-age=86400", Vary: "Authorization" },
    });
  });

  return router;
}
