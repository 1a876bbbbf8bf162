import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "../../shared/ui";
import { selectIsStorageLow } from "../../store";
import { useAppSelector } from "../runtime";

export function LowStorageBanner(): ReactElement | null {
  const { t } = useTranslation();
  const isStorageLow = useAppSelector(selectIsStorageLow);
  return isStorageLow ? (
    <Banner tone="warning" icon="sd-storage" message={t("warnings.lowStorage")} />
  ) : null;
}
