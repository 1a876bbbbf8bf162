import { buildCloseMutation } from "@meterway/domain";
import type { Job, ReportDraft, Site } from "@meterway/domain";
import { useTranslation } from "react-i18next";
import { useCommandRunner } from "../../../../connected/requests/useCommandRunner";
import { useAppStore, useCommands } from "../../../../connected/runtime";
import type { LocationFix } from "../../../../platform/location/LocationProvider";
import { useServices } from "../../../../platform/ServicesProvider";
import { useAppNavigation } from "../../../../shared/navigation";
import { useToast } from "../../../../shared/ui";
import { selectDueStopInBuilding } from "../../selectors/daySections";
import { selectStopAfter } from "../../selectors/nextStop";
import { useMyDayAction } from "../useMyDayAction";

interface ExitOptions {
  draft: ReportDraft;
  job: Job;
  site: Site;
  getFreshFix: () => LocationFix | null;
  allowLeaving: () => void;
}

/** Each one leaves the editor only after its write has succeeded. */
interface EditorExits {
  closeReport: () => Promise<void>;
  discardDraft: () => Promise<void>;
  /** Moves the serial to the report of `jobId`. The other entries stay in this draft. */
  switchJob: (jobId: string) => Promise<void>;
}

export function useEditorExits({
  draft,
  job,
  site,
  getFreshFix,
  allowLeaving,
}: ExitOptions): EditorExits {
  const { t } = useTranslation("report");
  const { haptics } = useServices();
  const { showToast } = useToast();
  const navigation = useAppNavigation();
  const myDayAction = useMyDayAction();
  const store = useAppStore();
  const commands = useCommands();
  const runCommand = useCommandRunner();

  function openNextStop(): void {
    const nextJob = selectStopAfter(store.getState(), job, site);
    myDayAction.onPress();
    if (nextJob) {
      navigation.navigate("JobDetail", { jobId: nextJob.id });
    }
  }

  function openMeterFinder(): void {
    // Another editor may have opened under the toast, and a job must not have two.
    myDayAction.onPress();
    navigation.navigate("MeterFinder");
  }

  function showClosedToast(message: string): void {
    const scanAction = { label: t("scanNext"), onPress: openMeterFinder };
    showToast(message, selectDueStopInBuilding(store.getState(), site) ? scanAction : undefined);
  }

  async function closeReport(): Promise<void> {
    const fix = getFreshFix();
    const mutation = buildCloseMutation({ draft, job, fix, closedAt: commands.getTimestamp() });
    if (await runCommand(() => commands.closeReport(draft, mutation))) {
      if (fix) {
        commands.setLatestFix(fix);
      }
      haptics.playFeedback("success");
      showClosedToast(t(mutation.payload.lat === null ? "closedWithoutPosition" : "closed"));
      allowLeaving();
      openNextStop();
    }
  }

  async function discardDraft(): Promise<void> {
    if (await runCommand(() => commands.discardDraft(job.id))) {
      allowLeaving();
      navigation.goBack();
    }
  }

  async function switchJob(jobId: string): Promise<void> {
    if (await runCommand(() => commands.saveDraft({ ...draft, scannedSerial: "" }))) {
      allowLeaving();
      navigation.replace("ReportEditor", {
        jobId,
        scan: { target: "scannedSerial", serial: draft.scannedSerial },
      });
    }
  }

  return { closeReport, discardDraft, switchJob };
}
