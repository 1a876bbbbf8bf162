import { computeDistanceM, hasCoordinates } from "@meterway/domain";
import type { Coordinates } from "@meterway/domain";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { joinDetails, useFormatters } from "../../../../shared/format";
import { useAppNavigation } from "../../../../shared/navigation";
import { spacing } from "../../../../shared/theme";
import {
  AppText,
  Card,
  EqualColumns,
  Icon,
  Row,
  StatusChip,
  TitleBlock,
  Touchable,
} from "../../../../shared/ui";
import type { Stop } from "../../selectors/daySections";
import { NavigateButton } from "../job/NavigateButton";
import { PrimaryJobButton } from "../job/PrimaryJobButton";
import { SyncBadge } from "../job/SyncBadge";

interface StopCardProps {
  stop: Stop;
  eyebrow: string;
  ownPosition: Coordinates | null;
  /** Shown below the address. */
  details?: ReactNode;
  /** Shown below the buttons. */
  children?: ReactNode;
}

export function StopCard({
  stop,
  eyebrow,
  ownPosition,
  details,
  children,
}: StopCardProps): ReactElement {
  const { job, site, isAddressShared } = stop;
  const { t } = useTranslation(["myDay", "common"]);
  const { formatDistance } = useFormatters();
  const navigation = useAppNavigation();
  const distance =
    ownPosition && hasCoordinates(site) && formatDistance(computeDistanceM(ownPosition, site));
  const subtitle = joinDetails(
    t(`common:jobType.${job.type}`),
    isAddressShared && site.meterSerial,
    distance && t("stop.distance", { distance }),
  );

  return (
    <Card>
      <Touchable
        role="link"
        onPress={() => navigation.navigate("JobDetail", { jobId: job.id })}
        style={styles.summary}
      >
        <Row wrap justify="space-between">
          <AppText variant="eyebrow">{eyebrow}</AppText>
          <Row gap={10}>
            <StatusChip status={job.status} />
            <SyncBadge jobId={job.id} />
          </Row>
        </Row>
        <Row>
          <TitleBlock
            title={site.address}
            titleVariant="heading"
            titleLineCount={3}
            subtitle={subtitle}
          />
          <Icon name="chevron-right" tone="neutral" />
        </Row>
        {details}
      </Touchable>
      <EqualColumns>
        <NavigateButton site={site} />
        <PrimaryJobButton
          job={job}
          onStarted={() => navigation.navigate("ReportEditor", { jobId: job.id })}
        />
      </EqualColumns>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm },
});
