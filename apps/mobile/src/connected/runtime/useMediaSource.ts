import { useEffect, useState } from "react";
import { ignoreError } from "../../shared/api";
import type { AuthorizedSource } from "../../shared/api";
import { selectIsOffline } from "../../store";
import { useAppSelector, useCommands } from "./hooks";

/** The image source of a draft's or report's file; null while it is resolved. */
export function useMediaSource(mediaId: string): AuthorizedSource | null {
  const { getMediaSource } = useCommands();
  // A source resolved offline may hold an expired token, so it is resolved again on reconnection.
  const isOffline = useAppSelector(selectIsOffline);
  const [resolved, setResolved] = useState<{ mediaId: string; source: AuthorizedSource }>();

  useEffect(() => {
    let isCurrent = true;
    getMediaSource(mediaId).then((source) => {
      if (isCurrent) {
        setResolved({ mediaId, source });
      }
    }, ignoreError);
    return () => {
      isCurrent = false;
    };
  }, [getMediaSource, mediaId, isOffline]);

  return resolved?.mediaId === mediaId ? resolved.source : null;
}
