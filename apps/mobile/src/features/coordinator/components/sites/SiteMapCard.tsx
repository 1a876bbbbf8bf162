import type { JobStatus, Site } from "@meterway/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SiteMiniMap } from "../../../../connected/map/SiteMiniMap";
import { useAppNavigation } from "../../../../shared/navigation";
import { spacing } from "../../../../shared/theme";
import { Button, Card } from "../../../../shared/ui";
import { WrappingColumns } from "../WrappingColumns";

interface SiteMapCardProps {
  site: Site;
  status: JobStatus;
}

export function SiteMapCard({ site, status }: SiteMapCardProps): ReactElement {
  const { t } = useTranslation("jobs");
  const navigation = useAppNavigation();

  return (
    <Card style={styles.card}>
      <SiteMiniMap site={site} status={status} />
      <View style={styles.actions}>
        <WrappingColumns>
          <Button
            variant="tonal"
            icon="edit-location-alt"
            label={t("site.edit")}
            onPress={() => navigation.navigate("SiteEditor", { siteId: site.id })}
          />
          <Button
            variant="tonal"
            icon="history"
            label={t("site.history")}
            onPress={() => navigation.navigate("SiteHistory", { siteId: site.id })}
          />
        </WrappingColumns>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, overflow: "hidden", padding: 0 },
  actions: { padding: spacing.md },
});
