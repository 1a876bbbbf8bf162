import type { Services } from "../../apps/mobile/src/platform/Services";
import type { ServerTransport } from "../../apps/mobile/src/platform/transport/ServerTransport";
import { createStandInCamera } from "./camera/StandInCamera";
import type { StandInCamera } from "./camera/StandInCamera";
import { StandInImages } from "./camera/StandInImages";
import { createCoreStandIns } from "./core/createCoreStandIns";
import type { CoreStandIns } from "./core/createCoreStandIns";
import { DrawnMapView } from "./map/DrawnMapView";
import {
  RecordingClipboard,
  RecordingHaptics,
  RecordingLinks,
  RecordingShareSheet,
  RecordingSplashScreen,
} from "./recordingStandIns";
import { StandInDocumentPicker } from "./StandInDocumentPicker";

/** One simulated phone for a test that renders screens. */
interface StandInServices extends CoreStandIns, Omit<Services, keyof CoreStandIns> {
  camera: StandInCamera;
  clipboard: RecordingClipboard;
  documentPicker: StandInDocumentPicker;
  haptics: RecordingHaptics;
  imageEditor: StandInImages;
  links: RecordingLinks;
  shareSheet: RecordingShareSheet;
  splashScreen: RecordingSplashScreen;
  textRecognizer: StandInImages;
}

export function createStandInServices(serverTransport: ServerTransport): StandInServices {
  const coreStandIns = createCoreStandIns(serverTransport);
  const images = new StandInImages(coreStandIns.files);
  return {
    ...coreStandIns,
    camera: createStandInCamera(images),
    clipboard: new RecordingClipboard(),
    documentPicker: new StandInDocumentPicker(coreStandIns.files),
    haptics: new RecordingHaptics(),
    imageEditor: images,
    links: new RecordingLinks(),
    map: { isAvailable: true, View: DrawnMapView },
    shareSheet: new RecordingShareSheet(),
    splashScreen: new RecordingSplashScreen(),
    textRecognizer: images,
  };
}
