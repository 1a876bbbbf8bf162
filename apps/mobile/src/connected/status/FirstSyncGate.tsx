import type { ReactElement } from "react";
import { SkeletonRows } from "../../shared/ui";
import { selectHasCompletedFirstPull, selectSyncErrorCode } from "../../store";
import { RequestFailureState } from "../requests/RequestFailureState";
import { useAppSelector, useCommands } from "../runtime";

interface FirstSyncGateProps {
  errorTitle?: string;
  children: ReactElement;
}

/** Shows an empty state only after the first sync, and a skeleton or the sync's failure until then. */
export function FirstSyncGate({ errorTitle, children }: FirstSyncGateProps): ReactElement {
  const { syncNow } = useCommands();
  const hasPulled = useAppSelector(selectHasCompletedFirstPull);
  const errorCode = useAppSelector(selectSyncErrorCode);

  if (hasPulled) {
    return children;
  }
  return errorCode ? (
    <RequestFailureState errorCode={errorCode} title={errorTitle} onRetry={syncNow} />
  ) : (
    <SkeletonRows />
  );
}
