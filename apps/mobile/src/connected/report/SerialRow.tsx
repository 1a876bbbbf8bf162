import { compareSerials } from "@meterway/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Chip, Divider, LabelledValue, Row } from "../../shared/ui";
import { FLAG_ICONS } from "./flagIcons";

interface SerialRowProps {
  serial: string;
  expectedSerial?: string | null;
}

/** The serial and whether it is the expected one, followed by a divider. */
export function SerialRow({ serial, expectedSerial = null }: SerialRowProps): ReactElement | null {
  const { t } = useTranslation("review");
  const comparison = compareSerials(serial, expectedSerial);
  if (serial === "") {
    return null;
  }

  return (
    <>
      <Row wrap justify="space-between">
        <LabelledValue label={t("report.serial")} value={serial} variant="monoSmall" />
        {comparison === "match" && (
          <Chip label={t("report.serialMatches")} tone="success" icon="verified" />
        )}
        {comparison === "mismatch" && (
          <Chip
            label={t("report.serialDiffers")}
            tone="warning"
            icon={FLAG_ICONS.serial_mismatch}
          />
        )}
      </Row>
      {comparison === "mismatch" && expectedSerial !== null && (
        <LabelledValue
          label={t("report.expectedSerial")}
          value={expectedSerial}
          variant="monoSmall"
          tone="neutral"
        />
      )}
      <Divider />
    </>
  );
}
