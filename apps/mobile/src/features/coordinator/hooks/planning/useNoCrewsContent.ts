import { useTranslation } from "react-i18next";
import { useAppSelector } from "../../../../connected/runtime";
import { useAppNavigation } from "../../../../shared/navigation";
import type { Action } from "../../../../shared/ui";
import { selectIsAdmin } from "../../selectors/company";

interface NoCrewsContent {
  title: string;
  message: string;
  /** Only an admin can create a crew. */
  action?: Action;
}

export function useNoCrewsContent(): NoCrewsContent {
  const { t } = useTranslation("planning");
  const navigation = useAppNavigation();
  const isAdmin = useAppSelector(selectIsAdmin);
  const title = t("board.noCrews");

  if (!isAdmin) {
    return { title, message: t("setup.askAdmin") };
  }
  return {
    title,
    message: t("setup.crew.message"),
    action: { label: t("setup.crew.action"), onPress: () => navigation.navigate("CrewEditor", {}) },
  };
}
