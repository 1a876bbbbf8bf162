import type { ImportColumn } from "@meterway/domain";
import { useTranslation } from "react-i18next";

/** Returns a function that names a column by its header, else by its position. */
export function useColumnName(): (column: ImportColumn) => string {
  const { t } = useTranslation("importing");
  return ({ header, index }) => header || t("columns.unnamed", { position: index + 1 });
}
