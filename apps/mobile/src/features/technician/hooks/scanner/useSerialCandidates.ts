import { createCandidateSlots, rankSerialCandidates, updateCandidateSlots } from "@meterway/domain";
import type { CandidateSlots, ScanInput } from "@meterway/domain";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useServices } from "../../../../platform/ServicesProvider";
import { runScanLoop } from "./runScanLoop";
import type { ScanLoopResult } from "./runScanLoop";
import type { CameraSession } from "./useCameraSession";

interface CandidateOptions extends Pick<ScanInput, "expectedSerial" | "knownSerials"> {
  isEnabled: boolean;
}

interface SerialCandidates {
  slots: CandidateSlots;
  hasTimedOut: boolean;
  resumeScanning: () => void;
  /** The barcode is ranked with the next frame. */
  addBarcode: (text: string) => void;
}

export function useSerialCandidates(
  { cameraRef, isReady, markFailed }: CameraSession,
  { isEnabled, ...serials }: CandidateOptions,
): SerialCandidates {
  const services = useServices();
  const [slots, setSlots] = useState(createCandidateSlots);
  const [hasTimedOut, setHasTimedOut] = useState(false);
  const barcodesRef = useRef(new Set<string>());

  const handleFrame = useEffectEvent((lines: string[]) => {
    const candidates = rankSerialCandidates({
      ...serials,
      lines,
      barcodes: [...barcodesRef.current],
    });
    barcodesRef.current.clear();
    setSlots((current) => updateCandidateSlots(current, candidates));
  });

  const handleResult = useEffectEvent((result: ScanLoopResult) => {
    if (result === "timedOut") {
      setHasTimedOut(true);
    } else if (result === "failed") {
      markFailed();
    }
  });

  const isScanning = isReady && isEnabled && !hasTimedOut;
  useEffect(() => {
    if (!isScanning || !cameraRef.current) {
      return;
    }
    const controller = new AbortController();
    barcodesRef.current.clear();
    void runScanLoop(services, {
      camera: cameraRef.current,
      abortSignal: controller.signal,
      onFrame: (lines) => handleFrame(lines),
    }).then((result) => handleResult(result));
    return () => controller.abort();
  }, [isScanning, cameraRef, services]);

  const matchedSerial = [slots.expected, ...slots.others].find((slot) => slot?.candidate.match)
    ?.candidate.serial;
  useEffect(() => {
    if (matchedSerial) {
      services.haptics.playFeedback("tick");
    }
  }, [matchedSerial, services]);

  return {
    slots,
    hasTimedOut,
    resumeScanning: () => setHasTimedOut(false),
    addBarcode: (text) => barcodesRef.current.add(text),
  };
}
