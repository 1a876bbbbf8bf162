import { MAX_PHOTO_COUNT } from "@meterway/domain";
import type { ReportDraft } from "@meterway/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { useSubmission } from "../../../../connected/requests/useSubmission";
import { preparePhoto } from "../../../../platform/imageEditor/preparePhoto";
import { useServices } from "../../../../platform/ServicesProvider";
import { useAppNavigation } from "../../../../shared/navigation";
import { DISABLED_OPACITY, fixedColors, radius, sizes, spacing } from "../../../../shared/theme";
import {
  Banner,
  Button,
  Row,
  Screen,
  StackHeader,
  Touchable,
  useBottomInset,
  usePressGuard,
} from "../../../../shared/ui";
import { useDraftMedia } from "../../hooks/report/useDraftMedia";
import { useCameraSession } from "../../hooks/scanner/useCameraSession";
import { CameraProblemState } from "../scanner/CameraProblemState";
import { CameraScreen } from "../scanner/CameraScreen";
import { PhotoThumbnail } from "./PhotoThumbnail";

interface PhotoCameraProps {
  draft: ReportDraft;
}

export function PhotoCamera({ draft }: PhotoCameraProps): ReactElement {
  const { t } = useTranslation(["report", "common"]);
  const services = useServices();
  const navigation = useAppNavigation();
  const paddingBottom = useBottomInset() + spacing.lg;
  const session = useCameraSession();
  const { media: photos, addFile } = useDraftMedia(draft, "photo");
  const { runCommand, errorCode, errorMessage } = useSubmission();
  const { isPending, handlePress } = usePressGuard(() => runCommand(takePhoto));
  const isFull = photos.length >= MAX_PHOTO_COUNT;
  const canCapture = session.isReady && !isFull && !isPending;
  const storageError = errorCode === "storage_failed" ? errorMessage : null;

  async function takePhoto(): Promise<void> {
    const camera = session.cameraRef.current;
    if (camera) {
      services.haptics.playFeedback("tick");
      const uri = await preparePhoto(services, await camera.capturePhoto());
      await addFile({ uri, name: `photo-${services.device.getTimeMs()}.jpg`, mime: "image/jpeg" });
    }
  }

  if (session.problem) {
    return (
      <Screen header={<StackHeader title={t("photos.title")} />}>
        <CameraProblemState
          purpose="photo"
          problem={session.problem}
          onRetry={session.restartCamera}
        />
      </Screen>
    );
  }

  return (
    <CameraScreen
      session={session}
      title={t("mediaCount", { used: photos.length, maximum: MAX_PHOTO_COUNT })}
    >
      <View style={[styles.controls, { paddingBottom }]}>
        {errorCode && <Banner tone="error" message={storageError ?? t("photos.failed")} />}
        {isFull && <Banner message={t("photos.full", { maximum: MAX_PHOTO_COUNT })} />}
        <Row>
          <View style={styles.side}>
            <PhotoThumbnail photos={photos} index={photos.length - 1} size={sizes.control} />
          </View>
          <Touchable
            aria-label={t("photos.take")}
            aria-busy={isPending}
            disabled={!canCapture}
            onPress={handlePress}
            style={[styles.shutter, !canCapture && styles.disabled]}
          >
            <View style={styles.shutterCenter}>
              {isPending && <ActivityIndicator aria-hidden color={fixedColors.camera} />}
            </View>
          </Touchable>
          <Row justify="flex-end" style={styles.side}>
            <Button
              label={t("common:actions.done")}
              disabled={isPending}
              onPress={() => navigation.goBack()}
              style={styles.done}
            />
          </Row>
        </Row>
      </View>
    </CameraScreen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.md, padding: spacing.lg, backgroundColor: fixedColors.cameraOverlay },
  side: { flex: 1 },
  shutter: {
    width: 76,
    height: 76,
    padding: spacing.xs,
    borderWidth: 4,
    borderRadius: radius.pill,
    borderColor: fixedColors.onCamera,
  },
  shutterCenter: {
    flex: 1,
    justifyContent: "center",
    borderRadius: radius.pill,
    backgroundColor: fixedColors.onCamera,
  },
  disabled: { opacity: DISABLED_OPACITY },
  done: { paddingHorizontal: spacing.xl },
});
