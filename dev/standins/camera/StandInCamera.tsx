import type { ReactElement } from "react";
import { View } from "react-native";
import type {
  Camera,
  CameraPermission,
  CameraPreviewProps,
} from "../../../apps/mobile/src/platform/camera/Camera";
import type { StandInImages } from "./StandInImages";
import { useStandInPreview } from "./useStandInPreview";
import type { CameraSource } from "./useStandInPreview";

/** A test assigns these fields to control the camera. */
export interface StandInCamera extends Camera {
  permission: CameraPermission;
  /** What the user chooses in the permission dialog. */
  permissionAnswer: CameraPermission;
  linesInView: string[];
  barcodesInView: string[];
  captureError: Error | null;
  /** The props of the preview's latest render, for assertions on torch and zoom. */
  previewProps: CameraPreviewProps | null;
}

export function createStandInCamera(images: StandInImages): StandInCamera {
  const source: CameraSource = {
    getBarcodes: () => camera.barcodesInView,
    capturePhoto: () =>
      camera.captureError
        ? Promise.reject(camera.captureError)
        : Promise.resolve(
            images.addImage({ width: 4000, height: 3000, lines: camera.linesInView }),
          ),
  };

  function StandInPreview(props: CameraPreviewProps): ReactElement {
    camera.previewProps = props;
    useStandInPreview(props, source);
    return <View testID="camera-preview" style={props.style} />;
  }

  const camera: StandInCamera = {
    permission: "undetermined",
    permissionAnswer: "granted",
    linesInView: [],
    barcodesInView: [],
    captureError: null,
    previewProps: null,
    getPermission: () => Promise.resolve(camera.permission),
    requestPermission() {
      if (camera.permission === "undetermined") {
        camera.permission = camera.permissionAnswer;
      }
      return camera.getPermission();
    },
    Preview: StandInPreview,
  };
  return camera;
}
