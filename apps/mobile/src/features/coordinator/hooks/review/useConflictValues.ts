import type { Conflict } from "@meterway/domain";
import { useTranslation } from "react-i18next";
import { useAppSelector } from "../../../../connected/runtime";
import { useFormatters } from "../../../../shared/format";
import { selectContractsById, selectCrewsById, selectUsersById } from "../../../../store";
import { formatConflictValues } from "./conflictValues";
import type { ConflictValues } from "./conflictValues";

export function useConflictValues(conflict: Conflict): ConflictValues {
  const { t } = useTranslation(["review", "common"]);
  const formatters = useFormatters();
  const users = useAppSelector(selectUsersById);
  const crews = useAppSelector(selectCrewsById);
  const contracts = useAppSelector(selectContractsById);
  return formatConflictValues(conflict, { t, formatters, users, crews, contracts });
}
