import { Buffer } from "node:buffer";
import type {
  ImageEditor,
  ImageSize,
  JpegOptions,
} from "../../../apps/mobile/src/platform/imageEditor/ImageEditor";
import type { TextRecognizer } from "../../../apps/mobile/src/platform/textRecognition/TextRecognizer";
import type { MemoryFileStore } from "../core/MemoryFileStore";
import { computeResizedSize } from "./computeResizedSize";

const MINIMAL_JPEG = Buffer.from(
  "/9j/2wBDAP//////////////////////////////////////////////////////////////////////////////////////wAALCAADAAQBAREA/8QAFAABAAAAAAAAAAAAAAAAAAAAAf/EABQQAQAAAAAAAAAAAAAAAAAAAAD/2gAIAQEAAD8AH//Z",
  "base64",
);

interface StandInImage extends ImageSize {
  lines: string[];
}

/** Every image file is a minimal JPEG. Its nominal size and its text are kept here, by URI. */
export class StandInImages implements ImageEditor, TextRecognizer {
  readonly savedJpegs: (ImageSize & { quality: number })[] = [];
  /** While set, `recognizeLines` rejects with it. */
  recognitionError: Error | null = null;
  private readonly imagesByUri = new Map<string, StandInImage>();

  constructor(private readonly files: MemoryFileStore) {}

  addImage(image: StandInImage): string {
    // Decoders ignore bytes after the end marker; these make each file distinct.
    const suffix = Buffer.from(String(this.imagesByUri.size));
    const { uri } = this.files.createTemporaryFile(Buffer.concat([MINIMAL_JPEG, suffix]));
    this.imagesByUri.set(uri, image);
    return uri;
  }

  async getSize(uri: string): Promise<ImageSize> {
    const { width, height } = await this.readImage(uri);
    return { width, height };
  }

  async saveAsJpeg(uri: string, { resizeTo, quality }: JpegOptions): Promise<string> {
    const image = await this.readImage(uri);
    const size = computeResizedSize(image, resizeTo);
    this.savedJpegs.push({ ...size, quality });
    return this.addImage({ ...image, ...size });
  }

  async recognizeLines(imageUri: string): Promise<string[]> {
    if (this.recognitionError) {
      throw this.recognitionError;
    }
    return (await this.readImage(imageUri)).lines;
  }

  private async readImage(uri: string): Promise<StandInImage> {
    const image = this.imagesByUri.get(uri);
    if (!image || (await this.files.getByteCount(uri)) === null) {
      throw new Error(`Image ${uri} does not exist`);
    }
    return image;
  }
}
