import type { User } from "@meterway/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useAppSelector } from "../../../connected/runtime";
import { useFormatters } from "../../../shared/format";
import { spacing } from "../../../shared/theme";
import { IconTile, ListRow, SectionLabel } from "../../../shared/ui";
import { selectCurrentUser } from "../../../store";
import { useLastSyncTimes } from "../hooks/useLastSyncTimes";
import { AccessActions } from "./AccessActions";

interface AccessSectionProps {
  user: User;
}

export function AccessSection({ user }: AccessSectionProps): ReactElement {
  const { t } = useTranslation(["team", "common"]);
  const { formatTimestamp } = useFormatters();
  const { timesByUserId, isLoading } = useLastSyncTimes();
  const lastSyncAt = timesByUserId.get(user.id);
  // Either action would end this session before the admin could read its result.
  const isOwnAccount = useAppSelector((state) => selectCurrentUser(state).id === user.id);

  function describeLastSync(): string {
    if (lastSyncAt === undefined) {
      return t(isLoading ? "common:states.loading" : "access.needsConnection");
    }
    return lastSyncAt === null ? t("access.never") : formatTimestamp(lastSyncAt);
  }

  return (
    <View style={styles.section}>
      <SectionLabel>{t("access.title")}</SectionLabel>
      <ListRow
        title={t("access.lastSync")}
        subtitle={describeLastSync()}
        leading={<IconTile icon="sync" tone="neutral" />}
      />
      {!isOwnAccount && <AccessActions user={user} />}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
});
