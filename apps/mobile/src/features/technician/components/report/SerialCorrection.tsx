import { buildSerialCorrectionMutation, compareSerials } from "@meterway/domain";
import type { ReportDraft, Site } from "@meterway/domain";
import { useState } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useSubmission } from "../../../../connected/requests/useSubmission";
import { useCommands } from "../../../../connected/runtime";
import { Banner, Button, ConfirmSheet } from "../../../../shared/ui";
import { SerialComparison } from "../scanner/SerialComparison";

interface SerialCorrectionProps {
  draft: ReportDraft;
  site: Site;
}

/** Serials of different lengths have no matching positions, so none is returned. */
function findDifferingIndexes(serial: string, otherSerial: string | null): number[] {
  if (serial.length !== otherSerial?.length) {
    return [];
  }
  return [...serial].flatMap((character, index) =>
    character.toUpperCase() === otherSerial[index]?.toUpperCase() ? [] : index,
  );
}

/** Changes only the site. The draft keeps its `expectedSerial`, so that review sees the mismatch. */
export function SerialCorrection({
  draft: { scannedSerial, expectedSerial },
  site,
}: SerialCorrectionProps): ReactElement {
  const { t } = useTranslation(["report", "myDay"]);
  const { submitMutations } = useCommands();
  const { runCommand, errorMessage } = useSubmission();
  const [isConfirming, setIsConfirming] = useState(false);

  async function correctSerial(): Promise<void> {
    const mutation = buildSerialCorrectionMutation(site, scannedSerial);
    if (await runCommand(() => submitMutations([mutation]))) {
      setIsConfirming(false);
    }
  }

  if (compareSerials(scannedSerial, site.meterSerial) === "match") {
    return <Banner tone="success" message={t("correction.done", { serial: expectedSerial })} />;
  }
  return (
    <>
      <Banner tone="warning" message={t("correction.mismatch", { serial: expectedSerial })} />
      <Button
        variant="text"
        icon="edit"
        label={t("correction.open")}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        visible={isConfirming}
        title={t("correction.title")}
        message={t("correction.message", { address: site.address })}
        confirmLabel={t("correction.confirm")}
        onConfirm={correctSerial}
        onClose={() => setIsConfirming(false)}
      >
        <SerialComparison
          original={{
            label: t("correction.current"),
            value: site.meterSerial ?? t("myDay:job.unknown"),
          }}
          proposed={{ label: t("correction.corrected"), value: scannedSerial }}
          markedIndexes={findDifferingIndexes(scannedSerial, site.meterSerial)}
        />
        {errorMessage !== null && <Banner tone="error" message={errorMessage} />}
      </ConfirmSheet>
    </>
  );
}
