import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAppNavigation } from "../../../../shared/navigation";
import { EmptyState, Screen, StackHeader } from "../../../../shared/ui";

export function MissingContract(): ReactElement {
  const { t } = useTranslation(["contracts", "common"]);
  const navigation = useAppNavigation();
  return (
    <Screen header={<StackHeader title={t("common:tabs.contracts")} />}>
      <EmptyState
        icon="work-off"
        title={t("missing.title")}
        action={{
          label: t("missing.showAll"),
          onPress: () => navigation.popTo("OfficeHome", { screen: "ContractsTab" }),
        }}
      />
    </Screen>
  );
}
