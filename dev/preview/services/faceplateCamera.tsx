import { useState } from "react";
import type { CSSProperties, ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type {
  CameraPermission,
  CameraPreviewProps,
} from "../../../apps/mobile/src/platform/camera/Camera";
import type { ImageEditor } from "../../../apps/mobile/src/platform/imageEditor/ImageEditor";
import type { Services } from "../../../apps/mobile/src/platform/Services";
import { useStandInPreview } from "../../standins/camera/useStandInPreview";
import type { CameraSource } from "../../standins/camera/useStandInPreview";
import {
  drawMeterFaceplate,
  FACEPLATE_BACKGROUND_COLOR,
  getFaceplateLines,
} from "../../standins/meterFaceplate";
import type { Meter } from "../../standins/meterFaceplate";
import type { DeviceConditions } from "../conditions";

interface FaceplateSource extends CameraSource {
  imageUrl: string;
}

/** A camera that points at a drawn meter, and a recognizer that knows the text of the latest capture. */
export function createFaceplateCamera(
  conditions: DeviceConditions,
  imageEditor: ImageEditor,
  getMeter: () => Meter,
): Pick<Services, "camera" | "textRecognizer"> {
  let capturedLines: string[] = [];
  const isCovered = conditions.camera === "covered";
  const getPermission = (): Promise<CameraPermission> =>
    Promise.resolve(conditions.camera === "denied" ? "denied" : "granted");

  function createSource(): FaceplateSource {
    const nearbyMeter = getMeter();
    const meter = { ...nearbyMeter, serial: conditions.serial ?? nearbyMeter.serial };
    const imageUrl = `data:image/svg+xml,${encodeURIComponent(drawMeterFaceplate(meter))}`;
    return {
      imageUrl,
      getBarcodes: () => (conditions.barcode ? [conditions.barcode] : []),
      async capturePhoto() {
        if (conditions.camera === "failing") {
          throw new Error("The capture failed");
        }
        const uri = await imageEditor.saveAsJpeg(imageUrl, {
          resizeTo: { width: 2000 },
          quality: 0.9,
        });
        capturedLines = isCovered ? [] : getFaceplateLines(meter);
        return uri;
      },
    };
  }

  function FaceplatePreview(props: CameraPreviewProps): ReactElement {
    const [source] = useState(createSource);
    const onReady = conditions.camera === "busy" ? props.onError : props.onReady;
    useStandInPreview({ ...props, onReady }, source);
    const lensStyle = {
      scale: String(1 + (props.zoom ?? 0) * 2),
      opacity: isCovered ? 0 : 1,
      filter: props.isTorchOn ? "brightness(1.3)" : "none",
    };

    return (
      <View testID="camera-preview" style={[styles.container, props.style]}>
        <img alt="" src={source.imageUrl} style={{ ...IMAGE_STYLE, ...lensStyle }} />
      </View>
    );
  }

  return {
    camera: { getPermission, requestPermission: getPermission, Preview: FaceplatePreview },
    textRecognizer: { recognizeLines: () => Promise.resolve(capturedLines) },
  };
}

const IMAGE_STYLE: CSSProperties = {
  position: "absolute",
  left: "50%",
  top: "41%",
  width: "min(142%, 720px)",
  translate: "-50% -50%",
};

const styles = StyleSheet.create({
  container: { overflow: "hidden", backgroundColor: FACEPLATE_BACKGROUND_COLOR },
});
