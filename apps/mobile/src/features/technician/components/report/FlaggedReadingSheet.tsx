import type { FlaggedReading } from "@meterway/domain";
import { useIsFocused } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { joinDetails, useFormatters } from "../../../../shared/format";
import { ConfirmSheet, CountTile, EqualColumns } from "../../../../shared/ui";

interface FlaggedReadingSheetProps {
  flaggedReading: FlaggedReading;
  onKeep: () => Promise<void>;
  onCorrect: (readingIndex: number) => void;
}

export function FlaggedReadingSheet({
  flaggedReading,
  onKeep,
  onCorrect,
}: FlaggedReadingSheetProps): ReactElement {
  const { t } = useTranslation("report");
  const { formatReading } = useFormatters();
  // Opening the camera also ends the editing of a reading; the prompt then waits for the return.
  const isFocused = useIsFocused();
  const { flag, reading, previousReading, readingIndex } = flaggedReading;
  const value = formatReading(reading.value);

  return (
    <ConfirmSheet
      visible={isFocused}
      variant="cautious"
      title={joinDetails(reading.register, t(`flags.${flag}.title`))}
      message={t(`flags.${flag}.message`)}
      cancelLabel={t("flags.correct")}
      confirmLabel={t("flags.keep", { value })}
      onConfirm={onKeep}
      onClose={() => onCorrect(readingIndex)}
    >
      <EqualColumns>
        <CountTile value={formatReading(previousReading.value)} label={t("flags.lastReading")} />
        <CountTile value={value} label={t("flags.entered")} tone="error" />
      </EqualColumns>
    </ConfirmSheet>
  );
}
