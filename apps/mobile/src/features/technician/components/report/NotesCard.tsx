import { MAX_NOTE_LENGTH } from "@meterway/domain";
import type { ReportDraft } from "@meterway/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card, TextField } from "../../../../shared/ui";
import type { DraftUpdater } from "../../hooks/report/useDraftState";
import type { FieldBinding } from "../../hooks/report/useReportFields";

interface NotesCardProps {
  draft: ReportDraft;
  notesBinding: FieldBinding;
  onChange: DraftUpdater;
}

export function NotesCard({ draft, notesBinding, onChange }: NotesCardProps): ReactElement {
  const { t } = useTranslation("report");
  return (
    <Card title={t("notes.title")}>
      <TextField
        {...notesBinding}
        hideLabel
        multiline
        label={t("notes.title")}
        placeholder={t("notes.placeholder")}
        value={draft.notes}
        maxLength={MAX_NOTE_LENGTH}
        onChangeText={(notes) => onChange({ notes })}
      />
      <TextField
        icon="lightbulb-outline"
        label={t("notes.accessHint")}
        placeholder={t("notes.accessHintPlaceholder")}
        value={draft.accessHint}
        returnKeyType="done"
        maxLength={MAX_NOTE_LENGTH}
        onChangeText={(accessHint) => onChange({ accessHint })}
      />
    </Card>
  );
}
