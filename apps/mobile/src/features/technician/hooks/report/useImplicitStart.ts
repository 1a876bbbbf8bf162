import { buildStartMutation, canStartJob } from "@meterway/domain";
import type { Job } from "@meterway/domain";
import { useEffect, useRef } from "react";
import { useCommands } from "../../../../connected/runtime";
import { ignoreError } from "../../../../shared/api";

/** Starts a planned or reopened job once work on its report has begun. */
export function useImplicitStart({ id, visitNumber, status }: Job, hasWorkBegun: boolean): void {
  const { submitMutations } = useCommands();
  const shouldStart = hasWorkBegun && canStartJob(status);
  // A rejected Start makes the job planned again, which must not queue another.
  const hasStartedRef = useRef(false);

  useEffect(() => {
    if (shouldStart && !hasStartedRef.current) {
      hasStartedRef.current = true;
      // Close does not depend on Start, and the editor already shows a failing disk.
      submitMutations([buildStartMutation({ id, visitNumber })]).catch(ignoreError);
    }
  }, [shouldStart, id, visitNumber, submitMutations]);
}
