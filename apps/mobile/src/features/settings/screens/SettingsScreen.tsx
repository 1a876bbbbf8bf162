import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useAppSelector } from "../../../connected/runtime";
import { useServices } from "../../../platform/ServicesProvider";
import { useAppNavigation } from "../../../shared/navigation";
import { spacing } from "../../../shared/theme";
import {
  AppText,
  Card,
  HeaderCard,
  IconTile,
  ListRow,
  MeterwayMark,
  Screen,
  SectionLabel,
  StackHeader,
  useHasTabBar,
} from "../../../shared/ui";
import { selectCompany, selectCurrentUser } from "../../../store";
import { AccountSummary } from "../components/AccountSummary";
import { LanguageRow } from "../components/LanguageRow";
import { SignOutRow } from "../components/SignOutRow";
import { useLastSyncLabel } from "../hooks/useLastSyncLabel";

/** A tab, except for an admin, who opens it from the Team header. */
export function SettingsScreen(): ReactElement {
  const { t } = useTranslation(["settings", "sync", "common"]);
  const navigation = useAppNavigation();
  const isTab = useHasTabBar();
  const { device } = useServices();
  const company = useAppSelector(selectCompany);
  const { hasTemporaryPassword } = useAppSelector(selectCurrentUser);
  const lastSyncLabel = useLastSyncLabel();
  const title = t("common:tabs.settings");

  return (
    <Screen header={!isTab && <StackHeader title={title} subtitle={company.name} />}>
      {isTab ? (
        <HeaderCard eyebrow={company.name} title={title}>
          <AccountSummary />
        </HeaderCard>
      ) : (
        <Card>
          <AccountSummary />
        </Card>
      )}
      <View style={styles.section}>
        <SectionLabel>{t("sections.phone")}</SectionLabel>
        <LanguageRow />
        <ListRow
          chevron
          title={t("sync:title")}
          subtitle={lastSyncLabel}
          leading={<IconTile icon="sync" tone="primary" />}
          onPress={() => navigation.navigate("SyncStatus")}
        />
        <SectionLabel>{t("sections.account")}</SectionLabel>
        <ListRow
          chevron
          title={t("password.title")}
          subtitle={hasTemporaryPassword ? t("password.temporary") : undefined}
          leading={<IconTile icon="lock-reset" tone="primary" />}
          onPress={() => navigation.navigate("PasswordUpdate")}
        />
        <SignOutRow />
      </View>
      <View style={styles.about}>
        <MeterwayMark size={44} />
        <AppText variant="bodyStrong">{t("common:appName")}</AppText>
        <AppText variant="secondary">{t("version", { version: device.appVersion })}</AppText>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  about: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: spacing.xs },
});
