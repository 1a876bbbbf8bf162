import { MAX_EXACT_ACCURACY_M } from "@meterway/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";
import type { LocationFix } from "../../../../platform/location/LocationProvider";
import { useFormatters } from "../../../../shared/format";
import { spacing, useAppTheme } from "../../../../shared/theme";
import { AppText, Banner, Button, Row, Sheet } from "../../../../shared/ui";
import type { Action } from "../../../../shared/ui";
import type { MeterPosition, MeterPositionStep } from "../../hooks/job/useMeterPosition";
import { useOpenSettingsAction } from "../../hooks/useOpenSettingsAction";

interface MeterPositionSheetProps extends MeterPosition {
  step: MeterPositionStep;
}

/** One sheet serves every step, because iOS cannot present a modal while another closes. */
export function MeterPositionSheet({
  step,
  locateMeter,
  acceptFix,
  saveFix,
  cancelSearch,
}: MeterPositionSheetProps): ReactElement {
  const { t } = useTranslation(["myDay", "common"]);
  const { colors } = useAppTheme();
  const { formatDistance } = useFormatters();
  const openSettingsAction = useOpenSettingsAction();

  function getStepContent(): { fix?: LocationFix; action?: Action } {
    switch (step.name) {
      case "locating": {
        const fix = step.bestFix;
        const label = t("meterPosition.accept");
        return fix ? { fix, action: { label, onPress: () => acceptFix(fix) } } : {};
      }
      case "confirming": {
        const { fix } = step;
        return { fix, action: { label: t("meterPosition.confirm"), onPress: () => saveFix(fix) } };
      }
      case "timeout":
        return { action: { label: t("common:actions.retry"), onPress: () => void locateMeter() } };
      case "denied":
      case "reduced": {
        const onPress = (): void => {
          cancelSearch();
          void openSettingsAction.onPress();
        };
        return { action: { ...openSettingsAction, onPress } };
      }
    }
  }

  const { fix, action } = getStepContent();
  const textKey = step.name === "confirming" ? step.warning : step.name;
  const footer = (
    <>
      {action && <Button {...action} />}
      <Button variant="tonal" label={t("common:actions.cancel")} onPress={cancelSearch} />
    </>
  );

  return (
    <Sheet
      visible
      title={t(`meterPosition.${textKey}.title`)}
      footer={footer}
      onClose={cancelSearch}
    >
      <Row gap={spacing.lg}>
        {step.name === "locating" && (
          <ActivityIndicator aria-hidden size="large" color={colors.primary} />
        )}
        <AppText tone="neutral" aria-live="polite" style={styles.message}>
          {t(`meterPosition.${textKey}.message`, { limit: formatDistance(MAX_EXACT_ACCURACY_M) })}
        </AppText>
      </Row>
      {fix && textKey !== "far_from_meter" && (
        <Banner
          tone={step.name === "locating" ? "neutral" : "warning"}
          icon="gps-not-fixed"
          message={
            fix.accuracyM === null
              ? t("meterPosition.unknownAccuracy")
              : t("meterPosition.accuracy", { distance: formatDistance(Math.ceil(fix.accuracyM)) })
          }
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  message: { flex: 1 },
});
