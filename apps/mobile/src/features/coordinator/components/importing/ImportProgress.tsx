import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ActivityIndicator } from "react-native-paper";
import { sizes, spacing } from "../../../../shared/theme";
import { ProgressBar, Row, TitleBlock } from "../../../../shared/ui";

interface ImportProgressProps {
  uploadFraction: number;
  /** Shown once the upload is complete. */
  processingLabel: string;
}

export function ImportProgress({
  uploadFraction,
  processingLabel,
}: ImportProgressProps): ReactElement {
  const { t } = useTranslation("importing");
  const percentage = Math.floor(uploadFraction * 100);
  const label = percentage < 100 ? t("progress.uploading", { percentage }) : processingLabel;

  return (
    <View style={styles.container}>
      <Row>
        <ActivityIndicator aria-hidden size={16} />
        <TitleBlock title={label} titleVariant="calloutStrong" />
      </Row>
      <ProgressBar label={label} completedCount={percentage} totalCount={100} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: "center", gap: spacing.sm, minHeight: sizes.control },
});
