import type { Contract } from "@meterway/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useAppNavigation } from "../../../../shared/navigation";
import { spacing } from "../../../../shared/theme";
import { Button, EmptyState } from "../../../../shared/ui";

interface NoJobsStateProps {
  contract: Contract;
}

export function NoJobsState({
  contract: { id: contractId, status },
}: NoJobsStateProps): ReactElement {
  const { t } = useTranslation("contracts");
  const navigation = useAppNavigation();

  if (status === "closed") {
    return <EmptyState icon="inbox" title={t("noJobs.title")} />;
  }
  return (
    <EmptyState icon="playlist-add" title={t("noJobs.title")} message={t("noJobs.message")}>
      <View style={styles.actions}>
        <Button
          icon="upload-file"
          label={t("actions.import")}
          onPress={() => navigation.navigate("JobImport", { contractId })}
        />
        <Button
          variant="tonal"
          icon="add"
          label={t("actions.newJob")}
          onPress={() => navigation.navigate("JobEditor", { contractId })}
        />
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm, minWidth: 220, marginTop: spacing.sm },
});
