import type { Camera } from "./camera/Camera";
import type { Clipboard } from "./clipboard/Clipboard";
import type { CoreServices } from "./CoreServices";
import type { DocumentPicker } from "./documentPicker/DocumentPicker";
import type { Haptics } from "./haptics/Haptics";
import type { ImageEditor } from "./imageEditor/ImageEditor";
import type { Links } from "./links/Links";
import type { MapProvider } from "./map/MapProvider";
import type { ShareSheet } from "./shareSheet/ShareSheet";
import type { SplashScreen } from "./splashScreen/SplashScreen";
import type { TextRecognizer } from "./textRecognition/TextRecognizer";

/** Every device capability that the app uses. The entry point passes it to `App`. */
export interface Services extends CoreServices {
  camera: Camera;
  clipboard: Clipboard;
  documentPicker: DocumentPicker;
  haptics: Haptics;
  imageEditor: ImageEditor;
  links: Links;
  map: MapProvider;
  shareSheet: ShareSheet;
  splashScreen: SplashScreen;
  textRecognizer: TextRecognizer;
}
