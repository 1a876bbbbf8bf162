import { compareSerials, normalizeSerial } from "@meterway/domain";
import { useState } from "react";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { sizes } from "../../../../shared/theme";
import { Button, Card, Chip, IconButton, Row } from "../../../../shared/ui";
import type { FieldBinding } from "../../hooks/report/useReportFields";
import { SerialField } from "../scanner/SerialField";

/** A longer serial needs the width of the Scan button's label. */
const MAX_SHORT_SERIAL_LENGTH = 10;

interface SerialCardProps {
  title: string;
  /** The accessible name of the Scan button. */
  scanLabel: string;
  value: string;
  expectedSerial?: string | null;
  binding: FieldBinding;
  onChange: (serial: string) => void;
  onScan: () => void;
  /** Shown while the serial differs from `expectedSerial`. */
  mismatchNotice?: ReactNode;
}

export function SerialCard({
  title,
  scanLabel,
  value,
  expectedSerial = null,
  binding,
  onChange,
  onScan,
  mismatchNotice,
}: SerialCardProps): ReactElement {
  const { t } = useTranslation("report");
  const [isEditing, setIsEditing] = useState(false);
  const comparison = compareSerials(value, expectedSerial);
  const isPartlyTyped =
    isEditing && normalizeSerial(expectedSerial ?? "").startsWith(normalizeSerial(value));
  const isMismatch = comparison === "mismatch" && !isPartlyTyped;
  const chip = (
    <>
      {comparison === "match" && (
        <Chip label={t("serial.matches")} tone="success" icon="verified" />
      )}
      {isMismatch && <Chip label={t("serial.differs")} tone="warning" icon="report-problem" />}
    </>
  );

  return (
    <Card
      title={title}
      trailing={
        <Row aria-live="polite" style={styles.chip}>
          {chip}
        </Row>
      }
    >
      <Row align="flex-start">
        <SerialField
          {...binding}
          hideLabel
          label={title}
          placeholder={t("serial.placeholder")}
          value={value}
          onChangeText={onChange}
          onFocus={() => setIsEditing(true)}
          onBlur={() => setIsEditing(false)}
          style={styles.field}
        />
        {value.length > MAX_SHORT_SERIAL_LENGTH ? (
          <IconButton
            variant="tonal"
            icon="qr-code-scanner"
            label={scanLabel}
            onPress={onScan}
            style={styles.scanIcon}
          />
        ) : (
          <Button
            variant="tonal"
            icon="qr-code-scanner"
            label={t("meters.current.scan")}
            aria-label={scanLabel}
            onPress={onScan}
          />
        )}
      </Row>
      {isMismatch && mismatchNotice}
    </Card>
  );
}

const styles = StyleSheet.create({
  // Reserves the chip's height, so that the field does not move when the chip appears.
  chip: { minHeight: 26 },
  field: { flex: 1 },
  scanIcon: { width: sizes.control, height: sizes.control },
});
