import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useAppSelector, useCommands } from "../../../connected/runtime";
import { useAppNavigation } from "../../../shared/navigation";
import { spacing } from "../../../shared/theme";
import { ItemList, Screen, SectionLabel, usePressGuard } from "../../../shared/ui";
import { ContractCard } from "../components/contracts/ContractCard";
import { ContractsHeader } from "../components/contracts/ContractsHeader";
import { NoContractsState } from "../components/contracts/NoContractsState";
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
        ListEmptyComponent={<NoContractsState onCreate={openEditor} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  item: { gap: spacing.sm },
});
