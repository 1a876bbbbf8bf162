import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import type { ImageRef } from "expo-image-manipulator";
import type { ImageEditor, JpegOptions } from "./ImageEditor";

/** Releases the native bitmaps afterwards, because each holds tens of megabytes. */
async function processImage<T>(
  uri: string,
  resizeTo: JpegOptions["resizeTo"],
  getResult: (image: ImageRef) => T | Promise<T>,
): Promise<T> {
  const context = ImageManipulator.manipulate(uri);
  let image: ImageRef | undefined;
  try {
    if (resizeTo) {
      context.resize(resizeTo);
    }
    image = await context.renderAsync();
    return await getResult(image);
  } finally {
    image?.release();
    context.release();
  }
}

export const nativeImageEditor: ImageEditor = {
  getSize: (uri) => processImage(uri, null, ({ width, height }) => ({ width, height })),
  async saveAsJpeg(uri, { resizeTo, quality }) {
    const savedImage = await processImage(uri, resizeTo, (image) =>
      image.saveAsync({ format: SaveFormat.JPEG, compress: quality }),
    );
    return savedImage.uri;
  },
};
