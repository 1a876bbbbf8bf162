import { MIN_FREE_STORAGE_BYTES } from "@meterway/domain";
import type { Coordinates } from "@meterway/domain";
import { getServerUrl } from "../../../apps/mobile/src/platform/getServerUrl";
import type { LocationFix } from "../../../apps/mobile/src/platform/location/LocationProvider";
import type { Services } from "../../../apps/mobile/src/platform/Services";
import { createServerTransport } from "../../../apps/mobile/src/platform/transport/createServerTransport";
import { SwitchableTransport } from "../../standins/core/SwitchableTransport";
import { DrawnMapView } from "../../standins/map/DrawnMapView";
import type { Meter } from "../../standins/meterFaceplate";
import { SERVER_URL_KEY } from "../automation";
import type { DeviceConditions } from "../conditions";
import { announcedLinks, createFileInputPicker, downloadShareSheet } from "./browserDialogs";
import {
  browserConnectivity,
  browserDevice,
  browserLifecycle,
  browserSecretStore,
} from "./browserEnvironment";
import { loadBrowserFileStore } from "./browserFileStore";
import { createBrowserImageEditor } from "./browserImageEditor";
import { createBrowserStorage } from "./browserStorage";
import { createFaceplateCamera } from "./faceplateCamera";
import { createSimulatedLocation } from "./simulatedLocation";

interface PreviewOptions {
  conditions: DeviceConditions;
  getMeter: () => Meter;
  getPosition: () => Coordinates;
  /** Takes the place of the background location task. */
  onTrackedFix: (fix: LocationFix) => void;
}

function FailingMapView(): never {
  throw new Error("The map failed to render");
}

export async function createPreviewServices({
  conditions,
  getMeter,
  getPosition,
  onTrackedFix,
}: PreviewOptions): Promise<Services> {
  const freeByteCount = MIN_FREE_STORAGE_BYTES * (conditions.storage === "low" ? 0.6 : 100);
  const files = await loadBrowserFileStore(freeByteCount);
  const imageEditor = createBrowserImageEditor(files);
  const serverUrl = localStorage.getItem(SERVER_URL_KEY) ?? getServerUrl();
  const transport = new SwitchableTransport(createServerTransport(serverUrl));
  transport.setAirplaneMode(conditions.network === "offline");

  return {
    ...createFaceplateCamera(conditions, imageEditor, getMeter),
    backgroundScheduler: {
      registerSyncTask: () => Promise.resolve(),
      unregisterSyncTask: () => Promise.resolve(),
    },
    clipboard: { copyText: (text) => navigator.clipboard.writeText(text) },
    connectivity: browserConnectivity,
    device: browserDevice,
    documentPicker: createFileInputPicker(files),
    files,
    haptics: { playFeedback: () => undefined },
    imageEditor,
    lifecycle: browserLifecycle,
    links: announcedLinks,
    location: createSimulatedLocation(conditions, getPosition, onTrackedFix),
    map: {
      isAvailable: conditions.maps !== "none",
      View: conditions.maps === "failing" ? FailingMapView : DrawnMapView,
    },
    secrets: browserSecretStore,
    shareSheet: downloadShareSheet,
    splashScreen: { hide: () => undefined },
    storage: createBrowserStorage(conditions.storage),
    transport,
  };
}
