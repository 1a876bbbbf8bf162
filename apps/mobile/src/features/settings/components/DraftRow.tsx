import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAppSelector } from "../../../connected/runtime";
import { useAppNavigation } from "../../../shared/navigation";
import { IconTile, ListRow } from "../../../shared/ui";
import { selectRecord, selectSiteById } from "../../../store";

interface DraftRowProps {
  jobId: string;
}

export function DraftRow({ jobId }: DraftRowProps): ReactElement {
  const { t } = useTranslation("sync");
  const navigation = useAppNavigation();
  const site = useAppSelector((state) =>
    selectSiteById(state, selectRecord(state, "job", jobId)?.siteId),
  );

  return (
    <ListRow
      chevron
      title={site?.address ?? t("item.report")}
      subtitle={t("draftHint")}
      leading={<IconTile icon="edit-note" tone="neutral" />}
      onPress={() => navigation.navigate("ReportEditor", { jobId })}
    />
  );
}
