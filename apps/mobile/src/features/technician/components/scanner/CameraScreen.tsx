import { StatusBar } from "expo-status-bar";
import { useState } from "react";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useServices } from "../../../../platform/ServicesProvider";
import { useAppNavigation } from "../../../../shared/navigation";
import { fixedColors, spacing } from "../../../../shared/theme";
import { AppText, IconButton, Row } from "../../../../shared/ui";
import type { CameraSession } from "../../hooks/scanner/useCameraSession";

/** Fills the frame with a serial from a distance at which the lens can still focus. */
const CLOSE_UP_ZOOM = 0.2;

interface CameraScreenProps {
  session: CameraSession;
  title: string;
  /** Drawn between the preview and the controls. */
  overlay?: ReactNode;
  onBarcode?: (text: string) => void;
  /** The controls at the bottom. */
  children: ReactNode;
}

/** A full-screen camera with close, torch and zoom buttons. */
export function CameraScreen({
  session,
  title,
  overlay,
  onBarcode,
  children,
}: CameraScreenProps): ReactElement {
  const { t } = useTranslation("scanner");
  const { camera } = useServices();
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isZoomed, setIsZoomed] = useState(false);

  return (
    <View style={styles.screen}>
      <StatusBar style="light" />
      {session.isActive && (
        <camera.Preview
          ref={session.cameraRef}
          style={StyleSheet.absoluteFill}
          isTorchOn={isTorchOn}
          zoom={isZoomed ? CLOSE_UP_ZOOM : 0}
          onReady={session.markReady}
          onError={session.markFailed}
          onBarcode={onBarcode}
        />
      )}
      {overlay}
      <Row
        style={[
          styles.header,
          !overlay && styles.shaded,
          { paddingTop: Math.max(insets.top, spacing.md) },
        ]}
      >
        <IconButton
          variant="overlay"
          icon="close"
          label={t("camera.close")}
          onPress={() => navigation.goBack()}
        />
        <AppText
          variant="rowTitle"
          role="heading"
          aria-live="polite"
          align="center"
          color={fixedColors.onCamera}
          style={styles.title}
        >
          {title}
        </AppText>
        <IconButton
          variant={isTorchOn ? "primary" : "overlay"}
          icon="flashlight-on"
          label={t(isTorchOn ? "camera.torchOff" : "camera.torchOn")}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </Row>
      <View style={styles.zoom}>
        <IconButton
          variant={isZoomed ? "primary" : "overlay"}
          icon={isZoomed ? "zoom-out" : "zoom-in"}
          label={t(isZoomed ? "camera.zoomOut" : "camera.zoomIn")}
          onPress={() => setIsZoomed(!isZoomed)}
        />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: "hidden", backgroundColor: fixedColors.camera },
  header: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  shaded: { backgroundColor: fixedColors.cameraOverlay },
  title: { flex: 1 },
  zoom: { flex: 1, alignItems: "flex-end", justifyContent: "flex-end", padding: spacing.lg },
});
