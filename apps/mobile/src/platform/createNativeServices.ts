import { nativeBackgroundScheduler } from "./backgroundSync/nativeBackgroundScheduler";
import { nativeCamera } from "./camera/nativeCamera";
import { nativeClipboard } from "./clipboard/nativeClipboard";
import { nativeConnectivity } from "./connectivity/nativeConnectivity";
import { nativeDevice } from "./device/nativeDevice";
import { nativeDocumentPicker } from "./documentPicker/nativeDocumentPicker";
import { nativeFileStore } from "./files/nativeFileStore";
import { getServerUrl } from "./getServerUrl";
import { nativeHaptics } from "./haptics/nativeHaptics";
import { nativeImageEditor } from "./imageEditor/nativeImageEditor";
import { nativeLifecycle } from "./lifecycle/nativeLifecycle";
import { nativeLinks } from "./links/nativeLinks";
import { nativeLocationProvider } from "./location/nativeLocationProvider";
import { nativeMap } from "./map/nativeMap";
import { nativeSecretStore } from "./secureStore/nativeSecretStore";
import type { Services } from "./Services";
import { nativeShareSheet } from "./shareSheet/nativeShareSheet";
import { createNativeSplashScreen } from "./splashScreen/nativeSplashScreen";
import { nativeStorage } from "./storage/nativeStorage";
import { nativeTextRecognizer } from "./textRecognition/nativeTextRecognizer";
import { createServerTransport } from "./transport/createServerTransport";

export function createNativeServices(): Services {
  return {
    backgroundScheduler: nativeBackgroundScheduler,
    camera: nativeCamera,
    clipboard: nativeClipboard,
    connectivity: nativeConnectivity,
    device: nativeDevice,
    documentPicker: nativeDocumentPicker,
    files: nativeFileStore,
    haptics: nativeHaptics,
    imageEditor: nativeImageEditor,
    lifecycle: nativeLifecycle,
    links: nativeLinks,
    location: nativeLocationProvider,
    map: nativeMap,
    secrets: nativeSecretStore,
    shareSheet: nativeShareSheet,
    splashScreen: createNativeSplashScreen(),
    storage: nativeStorage,
    textRecognizer: nativeTextRecognizer,
    transport: createServerTransport(getServerUrl()),
  };
}
