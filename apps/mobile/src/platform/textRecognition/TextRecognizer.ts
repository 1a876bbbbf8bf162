export interface TextRecognizer {
  /** Returns the lines of text in a local image. The file must exist until the call settles. */
  recognizeLines(imageUri: string): Promise<string[]>;
}
