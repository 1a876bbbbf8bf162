import { useTranslation } from "react-i18next";
import { useAppNavigation } from "../../../../shared/navigation";
import type { Action } from "../../../../shared/ui";

interface AddJobActions {
  importAction: Action;
  createAction: Action;
}

export function useAddJobActions(contractId: string): AddJobActions {
  const { t } = useTranslation("contracts");
  const navigation = useAppNavigation();
  return {
    importAction: {
      label: t("actions.import"),
      icon: "upload-file",
      onPress: () => navigation.navigate("JobImport", { contractId }),
    },
    createAction: {
      label: t("actions.newJob"),
      icon: "add",
      onPress: () => navigation.navigate("JobEditor", { contractId }),
    },
  };
}
