import { buildMeterIsHereMutation, findMeterPositionWarning } from "@meterway/domain";
import type { MeterPositionWarning, Site } from "@meterway/domain";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { useCommandRunner } from "../../../../connected/requests/useCommandRunner";
import { useAppStore, useCommands } from "../../../../connected/runtime";
import { acquireFreshFix } from "../../../../platform/location/acquireFreshFix";
import type { LocationFix } from "../../../../platform/location/LocationProvider";
import { useServices } from "../../../../platform/ServicesProvider";
import { useToast } from "../../../../shared/ui";
import { selectSiteById } from "../../../../store";

export const METER_FIX_TIMEOUT_MS = 15_000;

export type MeterPositionStep =
  | { name: "locating"; bestFix: LocationFix | null }
  | { name: "confirming"; fix: LocationFix; warning: MeterPositionWarning }
  | { name: "timeout" | "denied" | "reduced" };

export interface MeterPosition {
  /** Null when idle. */
  step: MeterPositionStep | null;
  locateMeter: () => Promise<void>;
  /** Ends the search, and saves `fix` or asks for confirmation. */
  acceptFix: (fix: LocationFix) => Promise<void>;
  saveFix: (fix: LocationFix) => Promise<void>;
  cancelSearch: () => void;
}

/** The steps of "Meter is here". */
export function useMeterPosition(site: Site): MeterPosition {
  const { t } = useTranslation("myDay");
  const services = useServices();
  const store = useAppStore();
  const { submitMutations, setLatestFix } = useCommands();
  const runCommand = useCommandRunner();
  const { showToast } = useToast();
  const [step, setStep] = useState<MeterPositionStep | null>(null);
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function saveFix(fix: LocationFix): Promise<void> {
    setStep(null);
    // A pull may have changed the site during the search.
    const currentSite = selectSiteById(store.getState(), site.id) ?? site;
    if (await runCommand(() => submitMutations([buildMeterIsHereMutation(currentSite, fix)]))) {
      services.haptics.playFeedback("success");
      showToast(t("meterPosition.saved"));
    }
  }

  async function acceptFix(fix: LocationFix): Promise<void> {
    controllerRef.current?.abort();
    setLatestFix(fix);
    const warning = findMeterPositionWarning(site, fix);
    if (warning) {
      setStep({ name: "confirming", fix, warning });
    } else {
      await saveFix(fix);
    }
  }

  async function locateMeter(): Promise<void> {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;

    const permission = await services.location.requestPermission().catch(() => "denied");
    if (permission !== "granted") {
      setStep({ name: permission === "reduced" ? "reduced" : "denied" });
      return;
    }
    setStep({ name: "locating", bestFix: null });
    const fix = await acquireFreshFix(services, {
      timeoutMs: METER_FIX_TIMEOUT_MS,
      abortSignal: signal,
      onProgress: (bestFix) => setStep({ name: "locating", bestFix }),
    });
    if (signal.aborted) {
      return;
    }
    if (fix) {
      await acceptFix(fix);
    } else {
      setStep({ name: "timeout" });
    }
  }

  function cancelSearch(): void {
    controllerRef.current?.abort();
    setStep(null);
  }

  return { step, locateMeter, acceptFix, saveFix, cancelSearch };
}
