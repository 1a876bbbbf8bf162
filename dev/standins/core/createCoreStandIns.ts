import type { CoreServices } from "../../../apps/mobile/src/platform/CoreServices";
import type { ServerTransport } from "../../../apps/mobile/src/platform/transport/ServerTransport";
import { ControlledDevice } from "./ControlledDevice";
import { ControlledLocation } from "./ControlledLocation";
import { ControlledSignal } from "./ControlledSignal";
import { MemoryFileStore } from "./MemoryFileStore";
import { MemorySecretStore } from "./MemorySecretStore";
import { MemoryStorage } from "./MemoryStorage";
import { RecordingScheduler } from "./RecordingScheduler";
import { SwitchableTransport } from "./SwitchableTransport";

/** One simulated phone. Passing it to a second `createAppRuntime` restarts the app. */
export interface CoreStandIns extends CoreServices {
  backgroundScheduler: RecordingScheduler;
  connectivity: ControlledSignal;
  device: ControlledDevice;
  files: MemoryFileStore;
  lifecycle: ControlledSignal;
  location: ControlledLocation;
  secrets: MemorySecretStore;
  storage: MemoryStorage;
  transport: SwitchableTransport;
  /** Switches HTTP and the socket, and reports the change as the phone would. */
  setAirplaneMode: (isEnabled: boolean) => void;
}

/** `serverTransport` is `createServerTransport(url)` or a `FakeApi`, one for each phone. */
export function createCoreStandIns(serverTransport: ServerTransport): CoreStandIns {
  const transport = new SwitchableTransport(serverTransport);
  const connectivity = new ControlledSignal();
  const device = new ControlledDevice();
  return {
    backgroundScheduler: new RecordingScheduler(),
    connectivity,
    device,
    files: new MemoryFileStore(transport.http),
    lifecycle: new ControlledSignal(),
    location: new ControlledLocation(device),
    secrets: new MemorySecretStore(),
    storage: new MemoryStorage(),
    transport,
    setAirplaneMode(isEnabled) {
      transport.setAirplaneMode(isEnabled);
      connectivity.emit(!isEnabled);
    },
  };
}
