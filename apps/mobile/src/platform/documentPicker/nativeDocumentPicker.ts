import { getDocumentAsync } from "expo-document-picker";
import { UNKNOWN_MIME_TYPE } from "./DocumentPicker";
import type { DocumentPicker } from "./DocumentPicker";

export const nativeDocumentPicker: DocumentPicker = {
  async pickDocument(mimeTypes = ["*/*"]) {
    const { assets } = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true });
    const asset = assets?.[0];
    return asset
      ? { uri: asset.uri, name: asset.name, mime: asset.mimeType ?? UNKNOWN_MIME_TYPE }
      : null;
  },
};
