import { Camera as ExpoCamera } from "expo-camera";
import { canRequestPermission } from "../canRequestPermission";
import type { Camera } from "./Camera";
import { NativeCameraPreview } from "./NativeCameraPreview";

export const nativeCamera: Camera = {
  async getPermission() {
    const response = await ExpoCamera.getCameraPermissionsAsync();
    return canRequestPermission(response) ? "undetermined" : response.status;
  },
  requestPermission: async () => (await ExpoCamera.requestCameraPermissionsAsync()).status,
  Preview: NativeCameraPreview,
};
