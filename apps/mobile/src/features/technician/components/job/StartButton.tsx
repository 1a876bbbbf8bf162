import { buildStartMutation } from "@meterway/domain";
import type { Job } from "@meterway/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useCommandRunner } from "../../../../connected/requests/useCommandRunner";
import { useCommands } from "../../../../connected/runtime";
import { useServices } from "../../../../platform/ServicesProvider";
import { ignoreError } from "../../../../shared/api";
import { Button } from "../../../../shared/ui";

interface StartButtonProps {
  job: Job;
  onStarted?: () => void;
}

export function StartButton({ job, onStarted }: StartButtonProps): ReactElement {
  const { t } = useTranslation("myDay");
  const { location, haptics } = useServices();
  const { submitMutations } = useCommands();
  const runCommand = useCommandRunner();

  async function requestPermissionOnce(): Promise<void> {
    if ((await location.getPermission()) === "undetermined") {
      await location.requestPermission();
    }
  }

  async function startJob(): Promise<void> {
    await submitMutations([buildStartMutation(job)]);
    haptics.playFeedback("tick");
    // Not awaited: the job starts whatever the answer is.
    requestPermissionOnce().catch(ignoreError);
    onStarted?.();
  }

  return (
    <Button icon="play-arrow" label={t("actions.start")} onPress={() => runCommand(startJob)} />
  );
}
