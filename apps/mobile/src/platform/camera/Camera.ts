import type { ComponentType, Ref } from "react";
import type { StyleProp, ViewStyle } from "react-native";

export type CameraPermission = "undetermined" | "granted" | "denied";

export interface CameraHandle {
  /**
   * Returns the URI of a temporary JPEG, which the caller deletes. Call it after `onReady`, one
   * capture at a time. It always settles: a camera that does not respond causes a rejection.
   */
  capturePhoto(): Promise<string>;
}

export interface CameraPreviewProps {
  ref?: Ref<CameraHandle>;
  style?: StyleProp<ViewStyle>;
  isTorchOn?: boolean;
  /** From 0 (none) to 1 (the camera's maximum). */
  zoom?: number;
  onReady?: () => void;
  /** The camera could not start. */
  onError?: () => void;
  /** Repeats for as long as a barcode or QR code is in view. */
  onBarcode?: (text: string) => void;
}

export interface Camera {
  getPermission(): Promise<CameraPermission>;
  requestPermission(): Promise<CameraPermission>;
  /** Mount one at a time, on the focused screen. It takes no children: overlays are siblings. */
  Preview: ComponentType<CameraPreviewProps>;
}
