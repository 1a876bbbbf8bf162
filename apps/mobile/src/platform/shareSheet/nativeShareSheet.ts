import { shareAsync } from "expo-sharing";
import type { ShareSheet } from "./ShareSheet";

export const nativeShareSheet: ShareSheet = {
  // iOS ignores `mimeType` and takes the type from the extension in `uri`.
  shareFile: ({ uri, name, mime }) => shareAsync(uri, { mimeType: mime, dialogTitle: name }),
};
