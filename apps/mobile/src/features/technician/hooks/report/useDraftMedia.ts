import type { MediaKind, ReportDraft } from "@meterway/domain";
import { useCommands } from "../../../../connected/runtime";
import type { LocalFile } from "../../../../platform/files/FileStore";
import { useServices } from "../../../../platform/ServicesProvider";

interface DraftMediaList {
  media: ReportDraft["media"];
  /** Takes over the temporary `file`: it is deleted if the draft refuses it. */
  addFile: (file: LocalFile) => Promise<void>;
}

export function useDraftMedia(draft: ReportDraft, kind: MediaKind): DraftMediaList {
  const { files } = useServices();
  const { addDraftMedia } = useCommands();

  async function addFile(file: LocalFile): Promise<void> {
    try {
      await addDraftMedia(draft, kind, file);
    } catch (error) {
      await files.deleteFile(file.uri);
      throw error;
    }
  }

  return { media: draft.media.filter((file) => file.kind === kind), addFile };
}
