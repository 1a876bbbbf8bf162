import type { ImageEditor } from "../../../apps/mobile/src/platform/imageEditor/ImageEditor";
import { computeResizedSize } from "../../standins/camera/computeResizedSize";
import type { BrowserFileStore } from "./browserFileStore";

async function loadImage(uri: string): Promise<HTMLImageElement> {
  const image = new Image();
  image.src = uri;
  await image.decode();
  return image;
}

export function createBrowserImageEditor(files: BrowserFileStore): ImageEditor {
  return {
    getSize: loadImage,
    async saveAsJpeg(uri, { resizeTo, quality }) {
      const image = await loadImage(uri);
      const { width, height } = computeResizedSize(image, resizeTo);
      const canvas = new OffscreenCanvas(width, height);
      canvas.getContext("2d")?.drawImage(image, 0, 0, width, height);
      return files.addTemporaryFile(await canvas.convertToBlob({ type: "image/jpeg", quality }));
    },
  };
}
