import { UNKNOWN_MIME_TYPE } from "../../../apps/mobile/src/platform/documentPicker/DocumentPicker";
import type { DocumentPicker } from "../../../apps/mobile/src/platform/documentPicker/DocumentPicker";
import type { Links } from "../../../apps/mobile/src/platform/links/Links";
import type { ShareSheet } from "../../../apps/mobile/src/platform/shareSheet/ShareSheet";
import type { BrowserFileStore } from "./browserFileStore";

const NOTICE_DURATION_MS = 5000;

function showNotice(textContent: string): Promise<void> {
  const notice = Object.assign(document.createElement("div"), {
    className: "device-notice",
    role: "status",
    textContent,
  });
  document.body.append(notice);
  setTimeout(() => notice.remove(), NOTICE_DURATION_MS);
  return Promise.resolve();
}

export const announcedLinks: Links = {
  openUrl: (url) => showNotice(`The phone would open ${url}`),
  openSettings: () => showNotice("The phone would open its settings"),
};

export const downloadShareSheet: ShareSheet = {
  shareFile({ uri, name }) {
    Object.assign(document.createElement("a"), { href: uri, download: name }).click();
    return Promise.resolve();
  },
};

export function createFileInputPicker(files: BrowserFileStore): DocumentPicker {
  return {
    async pickDocument(mimeTypes = []) {
      const input = Object.assign(document.createElement("input"), {
        type: "file",
        accept: mimeTypes.join(","),
        hidden: true,
      });
      document.body.append(input);
      await new Promise((resolve) => {
        input.addEventListener("change", resolve);
        input.addEventListener("cancel", resolve);
        input.click();
      });
      input.remove();
      const file = input.files?.[0];
      return file
        ? {
            uri: files.addTemporaryFile(file),
            name: file.name,
            mime: file.type || UNKNOWN_MIME_TYPE,
          }
        : null;
    },
  };
}
