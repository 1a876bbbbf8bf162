import { mergeFields } from "@meterway/domain";
import type { Mutation } from "@meterway/domain";
import type { ComponentProps } from "react";
import { useTranslation } from "react-i18next";
import { useAppNavigation } from "../../../shared/navigation";
import { useDiscardGuard, useToast } from "../../../shared/ui";
import type { DiscardSheet } from "../../../shared/ui";

export interface EditorState {
  errorMessage: string | null;
  discardSheetProps: ComponentProps<typeof DiscardSheet>;
  submitForm: () => Promise<unknown>;
}

interface SavedEdit {
  /** As it was just before the save. Undefined for a new record. */
  record: object | undefined;
  mutations: Mutation[];
}

interface EditorExit extends ReturnType<typeof useDiscardGuard> {
  /** Leaves the editor and shows `message`, or that another user's change took precedence. */
  finishEditing: (message: string, edit: SavedEdit) => void;
}

function hasFieldConflicts({ record, mutations }: SavedEdit): boolean {
  return mutations.some(
    ({ payload, previousValues }) =>
      record && mergeFields(record, payload, previousValues).fieldConflicts.length > 0,
  );
}

export function useEditorExit(hasUnsavedChanges: boolean): EditorExit {
  const { t } = useTranslation("jobs");
  const navigation = useAppNavigation();
  const { showToast } = useToast();
  const { discardSheetProps, allowLeaving } = useDiscardGuard(hasUnsavedChanges);

  return {
    discardSheetProps,
    allowLeaving,
    finishEditing(message, edit) {
      showToast(hasFieldConflicts(edit) ? t("editor.conflict") : message);
      allowLeaving();
      navigation.goBack();
    },
  };
}
