import TextRecognition from "@react-native-ml-kit/text-recognition";
import type { TextRecognizer } from "./TextRecognizer";

export const nativeTextRecognizer: TextRecognizer = {
  async recognizeLines(imageUri) {
    const { blocks } = await TextRecognition.recognize(imageUri);
    return blocks.flatMap((block) => block.lines.map((line) => line.text));
  },
};
