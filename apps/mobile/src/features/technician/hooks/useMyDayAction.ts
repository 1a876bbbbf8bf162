import { useTranslation } from "react-i18next";
import { useAppNavigation } from "../../../shared/navigation";
import type { Action } from "../../../shared/ui";

/** Closes every open screen and selects the My Day tab. */
export function useMyDayAction(): Action {
  const { t } = useTranslation("myDay");
  const navigation = useAppNavigation();
  return {
    label: t("actions.backToMyDay"),
    onPress: () => navigation.popTo("TechnicianHome", { screen: "MyDayTab" }),
  };
}
