import type { Conflict } from "@meterway/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAppSelector } from "../../../connected/runtime";
import { useAppNavigation } from "../../../shared/navigation";
import { EmptyState, ItemList, Screen, StackHeader } from "../../../shared/ui";
import { selectConflicts } from "../../../store";
import { ConflictRow } from "../components/review/ConflictRow";

export function ConflictLogScreen(): ReactElement {
  const { t } = useTranslation("review");
  const navigation = useAppNavigation();
  const conflicts = useAppSelector(selectConflicts);

  /** Users and crews have no screen that a coordinator may open. */
  function getPressHandler({ entity, entityId }: Conflict): (() => void) | undefined {
    switch (entity) {
      case "job":
        return () => navigation.navigate("JobOverview", { jobId: entityId });
      case "site":
        return () => navigation.navigate("SiteHistory", { siteId: entityId });
      case "contract":
        return () => navigation.navigate("ContractDetail", { contractId: entityId });
      default:
        return undefined;
    }
  }

  return (
    <Screen
      body="fixed"
      header={<StackHeader title={t("conflicts.title")} subtitle={t("conflicts.subtitle")} />}
    >
      <ItemList
        data={conflicts}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <ConflictRow conflict={item} onPress={getPressHandler(item)} />}
        ListEmptyComponent={
          <EmptyState
            icon="task-alt"
            title={t("conflicts.emptyTitle")}
            message={t("conflicts.emptyMessage")}
          />
        }
      />
    </Screen>
  );
}
