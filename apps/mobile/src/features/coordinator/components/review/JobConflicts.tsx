import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAppSelector } from "../../../../connected/runtime";
import { SectionLabel } from "../../../../shared/ui";
import { selectConflicts } from "../../../../store";
import { ConflictRow } from "./ConflictRow";

interface JobConflictsProps {
  jobId: string;
}

export function JobConflicts({ jobId }: JobConflictsProps): ReactElement | null {
  const { t } = useTranslation("review");
  const conflicts = useAppSelector(selectConflicts).filter(({ entityId }) => entityId === jobId);
  if (conflicts.length === 0) {
    return null;
  }
  return (
    <>
      <SectionLabel>{t("conflicts.ofJob")}</SectionLabel>
      {conflicts.map((conflict) => (
        <ConflictRow key={conflict.id} conflict={conflict} />
      ))}
    </>
  );
}
