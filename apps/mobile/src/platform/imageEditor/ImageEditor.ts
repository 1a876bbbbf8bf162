export interface ImageSize {
  width: number;
  height: number;
}

export interface JpegOptions {
  /** One edge in pixels; the other follows the aspect ratio. Null keeps the size. */
  resizeTo: { width: number } | { height: number } | null;
  /** From 0 to 1. */
  quality: number;
}

export interface ImageEditor {
  /** Returns the size in pixels, with the EXIF orientation applied. */
  getSize(uri: string): Promise<ImageSize>;
  /** Returns the URI of a new temporary file. */
  saveAsJpeg(uri: string, options: JpegOptions): Promise<string>;
}
