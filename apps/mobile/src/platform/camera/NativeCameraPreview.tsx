import { CameraView } from "expo-camera";
import type { BarcodeSettings } from "expo-camera";
import { useImperativeHandle, useRef } from "react";
import type { ReactElement } from "react";
import type { CameraPreviewProps } from "./Camera";
import { rejectOnTimeout } from "./rejectOnTimeout";

/** On Android a capture never settles if the camera was unbound meanwhile. */
const CAPTURE_TIMEOUT_MS = 10_000;

const BARCODE_SETTINGS: BarcodeSettings = {
  barcodeTypes: [
    "aztec",
    "codabar",
    "code39",
    "code93",
    "code128",
    "datamatrix",
    "ean8",
    "ean13",
    "itf14",
    "pdf417",
    "qr",
  ],
};

export function NativeCameraPreview({
  ref,
  style,
  isTorchOn,
  zoom,
  onReady,
  onError,
  onBarcode,
}: CameraPreviewProps): ReactElement {
  const cameraRef = useRef<CameraView>(null);

  useImperativeHandle(
    ref,
    () => ({
      async capturePhoto() {
        if (!cameraRef.current) {
          throw new Error("capturePhoto was called after the camera preview unmounted");
        }
        const capture = cameraRef.current.takePictureAsync({ quality: 0.9, shutterSound: false });
        return (await rejectOnTimeout(capture, CAPTURE_TIMEOUT_MS)).uri;
      },
    }),
    [],
  );

  return (
    <CameraView
      ref={cameraRef}
      style={style}
      facing="back"
      animateShutter={false}
      responsiveOrientationWhenOrientationLocked
      enableTorch={isTorchOn}
      zoom={zoom}
      barcodeScannerSettings={BARCODE_SETTINGS}
      onBarcodeScanned={onBarcode && (({ data }) => onBarcode(data))}
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}
