import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { ActivityIndicator } from "react-native-paper";
import { spacing } from "../../../shared/theme";
import { MeterwayMark, Screen } from "../../../shared/ui";

export function LaunchScreen(): ReactElement {
  const { t } = useTranslation("auth");
  return (
    <Screen body="fixed" contentStyle={styles.content}>
      <MeterwayMark />
      <ActivityIndicator aria-label={t("launching")} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: "center", justifyContent: "center", gap: spacing.xxl },
});
