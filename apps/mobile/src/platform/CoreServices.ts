import type { BackgroundScheduler } from "./backgroundSync/BackgroundScheduler";
import type { Connectivity } from "./connectivity/Connectivity";
import type { Device } from "./device/Device";
import type { FileStore } from "./files/FileStore";
import type { AppLifecycle } from "./lifecycle/AppLifecycle";
import type { LocationProvider } from "./location/LocationProvider";
import type { SecretStore } from "./secureStore/SecretStore";
import type { KeyValueStorage } from "./storage/KeyValueStorage";
import type { ServerTransport } from "./transport/ServerTransport";

/** The capabilities that the store and sync need. None involves React, so they also run headless. */
export interface CoreServices {
  backgroundScheduler: BackgroundScheduler;
  connectivity: Connectivity;
  device: Device;
  files: FileStore;
  lifecycle: AppLifecycle;
  location: LocationProvider;
  secrets: SecretStore;
  storage: KeyValueStorage;
  transport: ServerTransport;
}
