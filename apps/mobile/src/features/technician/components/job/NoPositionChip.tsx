import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FLAG_ICONS } from "../../../../connected/report/flagIcons";
import { Chip } from "../../../../shared/ui";

export function NoPositionChip(): ReactElement {
  const { t } = useTranslation();
  return <Chip tone="warning" icon={FLAG_ICONS.no_position} label={t("reviewFlag.no_position")} />;
}
