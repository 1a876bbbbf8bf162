import type { Contract } from "@meterway/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../../../shared/theme";
import { Button, EmptyState } from "../../../../shared/ui";
import { useAddJobActions } from "../../hooks/contracts/useAddJobActions";

interface NoJobsStateProps {
  contract: Contract;
}

export function NoJobsState({ contract }: NoJobsStateProps): ReactElement {
  const { t } = useTranslation("contracts");
  const { importAction, createAction } = useAddJobActions(contract.id);

  if (contract.status === "closed") {
    return <EmptyState icon="inbox" title={t("noJobs.title")} />;
  }
  return (
    <EmptyState icon="playlist-add" title={t("noJobs.title")} message={t("noJobs.message")}>
      <View style={styles.actions}>
        <Button {...importAction} />
        <Button variant="tonal" {...createAction} />
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm, minWidth: 220, marginTop: spacing.sm },
});
