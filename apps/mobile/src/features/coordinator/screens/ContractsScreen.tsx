import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useAppSelector, useCommands } from "../../../connected/runtime";
import { FirstSyncGate } from "../../../connected/status/FirstSyncGate";
import { useAppNavigation } from "../../../shared/navigation";
import { spacing } from "../../../shared/theme";
import { EmptyState, ItemList, Screen, SectionLabel, usePressGuard } from "../../../shared/ui";
import { ContractCard } from "../components/contracts/ContractCard";
import { ContractsHeader } from "../components/contracts/ContractsHeader";
import { selectContractsOpenFirst } from "../selectors/contractSummaries";

export function ContractsScreen(): ReactElement {
  const { t } = useTranslation("contracts");
  const navigation = useAppNavigation();
  const refresh = usePressGuard(useCommands().syncNow);
  const contracts = useAppSelector(selectContractsOpenFirst);
  const openContractCount = contracts.filter(({ status }) => status === "open").length;

  function openEditor(): void {
    navigation.navigate("ContractEditor", {});
  }

  return (
    <Screen body="fixed">
      <ItemList
        itemKind="card"
        data={contracts}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <View style={styles.item}>
            {index === openContractCount && (
              <SectionLabel>{t("list.closedContracts")}</SectionLabel>
            )}
            <ContractCard contract={item} />
          </View>
        )}
        refreshing={refresh.isPending}
        onRefresh={refresh.handlePress}
        ListHeaderComponent={
          <ContractsHeader openContractCount={openContractCount} onCreate={openEditor} />
        }
        ListEmptyComponent={
          <FirstSyncGate>
            <EmptyState
              icon="work-outline"
              title={t("list.emptyTitle")}
              message={t("list.emptyMessage")}
              action={{ label: t("list.createFirst"), icon: "add", onPress: openEditor }}
            />
          </FirstSyncGate>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  item: { gap: spacing.sm },
});
