import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Banner, Chip, StackHeader } from "../../../../shared/ui";
import type { SaveStatus } from "../../hooks/report/useDraftState";

const SAVE_APPEARANCE = {
  saving: { tone: "neutral", icon: "more-horiz" },
  saved: { tone: "neutral", icon: "check" },
  failed: { tone: "error", icon: "error-outline" },
} as const;

interface ReportHeaderProps {
  address: string;
  saveStatus: SaveStatus;
  onRetrySave: () => void;
}

export function ReportHeader({
  address,
  saveStatus,
  onRetrySave,
}: ReportHeaderProps): ReactElement {
  const { t } = useTranslation(["report", "common"]);
  return (
    <>
      <StackHeader
        title={t("title")}
        subtitle={address}
        trailing={<Chip label={t(`saveStatus.${saveStatus}`)} {...SAVE_APPEARANCE[saveStatus]} />}
      />
      {saveStatus === "failed" && (
        <Banner
          tone="error"
          message={t("common:errors.storage_failed")}
          action={{ label: t("common:actions.retry"), onPress: onRetrySave }}
        />
      )}
    </>
  );
}
