import type { Device } from "../../../apps/mobile/src/platform/device/Device";
import type {
  LocationFix,
  LocationPermission,
  LocationProvider,
} from "../../../apps/mobile/src/platform/location/LocationProvider";
import { runAsync } from "./runAsync";

export class ControlledLocation implements LocationProvider {
  permission: LocationPermission = "undetermined";
  /** The user's answer to the permission dialog. */
  permissionAnswer: LocationPermission = "granted";
  /** What a new watcher receives, with the present time unless one is given. Null is no signal. */
  currentFix: (Omit<LocationFix, "timestampMs"> & Partial<LocationFix>) | null = {
    lat: 45.4642,
    lng: 9.19,
    accuracyM: 5,
  };
  isTracking = false;
  private readonly device: Device;
  private readonly watchers = new Set<(fix: LocationFix) => void>();

  constructor(device: Device) {
    this.device = device;
  }

  /** Delivers `fix` to the watchers. */
  emitFix(fix = this.currentFix): void {
    if (fix) {
      this.watchers.forEach((onFix) => onFix({ timestampMs: this.device.getTimeMs(), ...fix }));
    }
  }

  getPermission(): Promise<LocationPermission> {
    return runAsync(() => this.permission);
  }

  requestPermission(): Promise<LocationPermission> {
    if (this.permission === "undetermined") {
      this.permission = this.permissionAnswer;
    }
    return this.getPermission();
  }

  watchPosition(onFix: (fix: LocationFix) => void): Promise<() => void> {
    return runAsync(() => {
      this.assertPermitted();
      this.watchers.add(onFix);
      void runAsync(() => this.emitFix());
      return () => void this.watchers.delete(onFix);
    });
  }

  startTracking(): Promise<void> {
    return runAsync(() => {
      this.assertPermitted();
      this.isTracking = true;
    });
  }

  stopTracking(): Promise<void> {
    return runAsync(() => {
      this.isTracking = false;
    });
  }

  private assertPermitted(): void {
    if (this.permission === "denied" || this.permission === "undetermined") {
      throw new Error(`Location permission is ${this.permission}`);
    }
  }
}
