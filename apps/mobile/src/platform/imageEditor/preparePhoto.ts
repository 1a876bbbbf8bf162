import type { FileStore } from "../files/FileStore";
import type { ImageEditor, ImageSize, JpegOptions } from "./ImageEditor";

const MAX_LONG_EDGE_PX = 1600;
const JPEG_QUALITY = 0.7;

interface PhotoServices {
  imageEditor: ImageEditor;
  files: Pick<FileStore, "deleteFile">;
}

function getResizeTarget({ width, height }: ImageSize): JpegOptions["resizeTo"] {
  if (Math.max(width, height) <= MAX_LONG_EDGE_PX) {
    return null;
  }
  return width >= height ? { width: MAX_LONG_EDGE_PX } : { height: MAX_LONG_EDGE_PX };
}

/** Compresses a capture for a report and deletes the original. Returns a temporary file's URI. */
export async function preparePhoto(
  { imageEditor, files }: PhotoServices,
  captureUri: string,
): Promise<string> {
  try {
    const resizeTo = getResizeTarget(await imageEditor.getSize(captureUri));
    return await imageEditor.saveAsJpeg(captureUri, { resizeTo, quality: JPEG_QUALITY });
  } finally {
    await files.deleteFile(captureUri);
  }
}
