import type {
  ImageSize,
  JpegOptions,
} from "../../../apps/mobile/src/platform/imageEditor/ImageEditor";

export function computeResizedSize(
  { width, height }: ImageSize,
  resizeTo: JpegOptions["resizeTo"],
): ImageSize {
  if (!resizeTo) {
    return { width, height };
  }
  const scale = "width" in resizeTo ? resizeTo.width / width : resizeTo.height / height;
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}
