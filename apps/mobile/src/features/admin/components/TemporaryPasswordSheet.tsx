import { TEMPORARY_PASSWORD_DAYS } from "@meterway/domain";
import type { TemporaryPasswordResponse } from "@meterway/domain";
import { useState } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useServices } from "../../../platform/ServicesProvider";
import { radius, spacing, useAppTheme } from "../../../shared/theme";
import { AppText, Banner, Button, Sheet } from "../../../shared/ui";

interface TemporaryPasswordSheetProps {
  account: TemporaryPasswordResponse;
  onClose: () => void;
}

export function TemporaryPasswordSheet({
  account: { user, temporaryPassword },
  onClose,
}: TemporaryPasswordSheetProps): ReactElement {
  const { t } = useTranslation(["team", "common"]);
  const { colors } = useAppTheme();
  const { clipboard } = useServices();
  const [isCopied, setIsCopied] = useState(false);

  async function copyPassword(): Promise<void> {
    await clipboard.copyText(temporaryPassword);
    setIsCopied(true);
  }

  return (
    <Sheet visible title={t("temporaryPassword.title")} subtitle={user.email} onClose={onClose}>
      <View style={[styles.password, { backgroundColor: colors.surfaceVariant }]}>
        <AppText selectable variant="monoLarge" align="center">
          {temporaryPassword}
        </AppText>
      </View>
      <Banner
        tone="warning"
        icon="visibility"
        message={t("temporaryPassword.warning", {
          name: user.displayName,
          dayCount: TEMPORARY_PASSWORD_DAYS,
        })}
      />
      <Button
        variant="tonal"
        icon={isCopied ? "check" : "content-copy"}
        label={isCopied ? t("temporaryPassword.copied") : t("common:actions.copy")}
        onPress={copyPassword}
      />
      <Button label={t("common:actions.done")} onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  password: { paddingVertical: spacing.xl, borderRadius: radius.control },
});
