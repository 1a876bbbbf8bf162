import type { SerialCandidate } from "@meterway/domain";
import { useState } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "../../../../platform/ServicesProvider";
import { Screen, Sheet, StackHeader } from "../../../../shared/ui";
import { useCameraSession } from "../../hooks/scanner/useCameraSession";
import { useSerialCandidates } from "../../hooks/scanner/useSerialCandidates";
import { CameraProblemState } from "./CameraProblemState";
import { CameraScreen } from "./CameraScreen";
import { CandidatePanel } from "./CandidatePanel";
import { LookAlikeSheet } from "./LookAlikeSheet";
import { ManualSerialForm } from "./ManualSerialForm";
import { Viewfinder } from "./Viewfinder";

interface SerialScannerProps {
  /** `title` and `subtitle` head the screen that replaces an unavailable camera. */
  title: string;
  subtitle?: string;
  expectedSerial?: string | null;
  knownSerials?: string[];
  isEnabled?: boolean;
  onConfirm: (serial: string) => void;
}

export function SerialScanner({
  title,
  subtitle,
  expectedSerial = null,
  knownSerials,
  isEnabled = true,
  onConfirm,
}: SerialScannerProps): ReactElement {
  const { t } = useTranslation("scanner");
  const { haptics } = useServices();
  const [isTyping, setIsTyping] = useState(false);
  const [unconfirmed, setUnconfirmed] = useState<SerialCandidate | null>(null);
  const session = useCameraSession();
  const { slots, hasTimedOut, resumeScanning, addBarcode } = useSerialCandidates(session, {
    expectedSerial,
    knownSerials,
    isEnabled: isEnabled && !isTyping && !unconfirmed,
  });

  function confirmSerial(serial: string): void {
    setIsTyping(false);
    setUnconfirmed(null);
    haptics.playFeedback("tick");
    onConfirm(serial);
  }

  if (session.problem) {
    return (
      <Screen
        header={<StackHeader title={title} subtitle={subtitle} />}
        actionBar={<ManualSerialForm onSubmit={confirmSerial} />}
      >
        <CameraProblemState
          purpose="scan"
          problem={session.problem}
          onRetry={session.restartCamera}
        />
      </Screen>
    );
  }

  return (
    <CameraScreen
      session={session}
      title={t("instruction")}
      overlay={<Viewfinder />}
      onBarcode={addBarcode}
    >
      <CandidatePanel
        slots={slots}
        expectedSerial={expectedSerial}
        isPaused={hasTimedOut}
        onSelect={(candidate) =>
          candidate.lookAlike ? setUnconfirmed(candidate) : confirmSerial(candidate.serial)
        }
        onResume={resumeScanning}
        onType={() => setIsTyping(true)}
      />
      <Sheet
        visible={isTyping}
        title={t("manual.title")}
        subtitle={subtitle}
        onClose={() => setIsTyping(false)}
      >
        <ManualSerialForm autoFocus onSubmit={confirmSerial} />
      </Sheet>
      {unconfirmed?.lookAlike && (
        <LookAlikeSheet
          {...unconfirmed}
          lookAlike={unconfirmed.lookAlike}
          onConfirm={confirmSerial}
          onClose={() => setUnconfirmed(null)}
        />
      )}
    </CameraScreen>
  );
}
