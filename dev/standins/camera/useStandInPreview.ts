import { useEffect, useEffectEvent, useImperativeHandle } from "react";
import type {
  CameraHandle,
  CameraPreviewProps,
} from "../../../apps/mobile/src/platform/camera/Camera";

const BARCODE_INTERVAL_MS = 500;

export interface CameraSource extends CameraHandle {
  getBarcodes(): string[];
}

/** Gives a stand-in preview the native one's handle, ready event and repeating barcode events. */
export function useStandInPreview(
  { ref, onReady, onBarcode }: CameraPreviewProps,
  source: CameraSource,
): void {
  useImperativeHandle(ref, () => source, [source]);

  const reportReady = useEffectEvent(() => onReady?.());
  const reportBarcodes = useEffectEvent(() =>
    source.getBarcodes().forEach((text) => onBarcode?.(text)),
  );
  useEffect(() => {
    reportReady();
    reportBarcodes();
    const timer = setInterval(() => reportBarcodes(), BARCODE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
}
