import { Camera as ExpoCamera } from "expo-camera";
import type { Camera } from "./Camera";
import { NativeCameraPreview } from "./NativeCameraPreview";

export const nativeCamera: Camera = {
  getPermission: async () => (await ExpoCamera.getCameraPermissionsAsync()).status,
  requestPermission: async () => (await ExpoCamera.requestCameraPermissionsAsync()).status,
  Preview: NativeCameraPreview,
};
