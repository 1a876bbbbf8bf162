import type { User } from "@meterway/domain";
import { useTranslation } from "react-i18next";
import { useAppSelector } from "../../../connected/runtime";
import { selectCrews } from "../../../store";

/** The names of the user's crews, or "No crew". */
export function useCrewNames(user: User): string {
  const { t } = useTranslation("team");
  const crews = useAppSelector(selectCrews).filter(({ id }) => user.crewIds.includes(id));
  return crews.length === 0 ? t("noCrew") : crews.map(({ name }) => name).join(", ");
}
