import { useIsFocused } from "@react-navigation/native";
import { useRef, useState } from "react";
import type { RefObject } from "react";
import type { CameraHandle } from "../../../../platform/camera/Camera";
import { useServices } from "../../../../platform/ServicesProvider";
import { useIsInForeground } from "../useIsInForeground";
import { usePermission } from "../usePermission";

export type CameraProblem = "denied" | "failed";

export interface CameraSession {
  cameraRef: RefObject<CameraHandle | null>;
  problem: CameraProblem | null;
  /** Whether the preview may be mounted. */
  isActive: boolean;
  /** Whether `cameraRef` can capture. */
  isReady: boolean;
  markReady: () => void;
  markFailed: () => void;
  restartCamera: () => void;
}

/** Runs the camera only with permission, on the focused screen and in the foreground. */
export function useCameraSession(): CameraSession {
  const permission = usePermission(useServices().camera);
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  const cameraRef = useRef<CameraHandle>(null);
  const [status, setStatus] = useState<"starting" | "ready" | "failed">("starting");

  const isActive = permission === "granted" && isFocused && isInForeground;
  if (!isActive && status === "ready") {
    setStatus("starting");
  }
  const failure = status === "failed" ? status : null;

  return {
    cameraRef,
    problem: permission === "denied" ? permission : failure,
    isActive,
    isReady: status === "ready",
    markReady: () => setStatus("ready"),
    markFailed: () => setStatus("failed"),
    restartCamera: () => setStatus("starting"),
  };
}
