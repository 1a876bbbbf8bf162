import type { JobStatus, Site } from "@meterway/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SiteMiniMap } from "../../../../connected/map/SiteMiniMap";
import { radius, spacing } from "../../../../shared/theme";
import { Banner, Button, Card, Row } from "../../../../shared/ui";
import { useMeterPosition } from "../../hooks/job/useMeterPosition";
import { MeterPositionSheet } from "./MeterPositionSheet";
import { NavigateButton } from "./NavigateButton";

interface SiteCardProps {
  site: Site;
  status: JobStatus;
}

export function SiteCard({ site, status }: SiteCardProps): ReactElement {
  const { t } = useTranslation("myDay");
  const { step, ...commands } = useMeterPosition(site);
  const accessHint = site.lastVisit?.accessHint;

  return (
    <Card style={styles.card}>
      <SiteMiniMap site={site} status={status} style={styles.map} />
      <Row wrap gap={10} style={styles.actions}>
        <View style={styles.action}>
          <NavigateButton site={site} />
        </View>
        <Button
          variant="tonal"
          icon="my-location"
          label={t("actions.meterIsHere")}
          onPress={commands.locateMeter}
          style={styles.action}
        />
      </Row>
      {accessHint ? (
        <View style={styles.hint}>
          <Banner
            tone="neutral"
            icon="lightbulb-outline"
            title={t("job.accessHint")}
            message={accessHint}
          />
        </View>
      ) : null}
      {step && <MeterPositionSheet step={step} {...commands} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  map: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  actions: { padding: spacing.md },
  action: { flexGrow: 1 },
  hint: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
