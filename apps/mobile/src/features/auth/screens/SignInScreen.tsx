import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../../shared/theme";
import {
  AppText,
  Banner,
  MeterwayMark,
  Screen,
  useIsWindowShort,
  useKeyboardVisible,
} from "../../../shared/ui";
import type { SessionEndReason } from "../../../sync/session/SessionState";
import { SignInForm } from "../components/SignInForm";

interface SignInScreenProps {
  sessionEndReason: SessionEndReason | null;
}

export function SignInScreen({ sessionEndReason }: SignInScreenProps): ReactElement {
  const { t } = useTranslation(["auth", "common"]);
  const isKeyboardVisible = useKeyboardVisible();
  const isWindowShort = useIsWindowShort();

  return (
    <Screen>
      {!isKeyboardVisible && (
        <View style={[styles.brand, !isWindowShort && styles.brandPadding]}>
          <MeterwayMark />
          <AppText variant="display" role="heading">
            {t("common:appName")}
          </AppText>
          <AppText tone="neutral" align="center">
            {t("tagline")}
          </AppText>
        </View>
      )}
      {sessionEndReason && <Banner tone="warning" message={t(`sessionEnd.${sessionEndReason}`)} />}
      <SignInForm />
      <AppText variant="secondary" align="center" style={styles.footer}>
        {t("accountHelp")}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: "center", gap: spacing.sm },
  brandPadding: { paddingTop: 56, paddingBottom: spacing.xl },
  footer: { paddingHorizontal: spacing.xxl, paddingTop: spacing.xs },
});
