import { buildUndoMutations } from "@meterway/domain";
import type { Mutation } from "@meterway/domain";
import { useTranslation } from "react-i18next";
import { useCommandRunner } from "../../../../connected/requests/useCommandRunner";
import { useCommands } from "../../../../connected/runtime";
import { useToast } from "../../../../shared/ui";

/** Saves job edits and shows `message` with an Undo action. Resolves with whether they were saved. */
type UndoableSubmit = (mutations: Mutation[], message: string) => Promise<boolean>;

export function useUndoableSubmit(): UndoableSubmit {
  const { t } = useTranslation(["planning", "common"]);
  const { submitMutations } = useCommands();
  const { showToast } = useToast();
  const runCommand = useCommandRunner();

  async function undoMutations(mutations: Mutation[]): Promise<void> {
    if (await runCommand(() => submitMutations(buildUndoMutations(mutations)))) {
      showToast(t("toast.undone"));
    }
  }

  return async (mutations, message) => {
    const isSaved = await runCommand(() => submitMutations(mutations));
    if (isSaved) {
      showToast(message, {
        label: t("common:actions.undo"),
        onPress: () => void undoMutations(mutations),
      });
    }
    return isSaved;
  };
}
