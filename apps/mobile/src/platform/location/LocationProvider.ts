import type { Coordinates } from "@meterway/domain";

/** `reduced` is a grant of the approximate position only. */
export type LocationPermission = "undetermined" | "granted" | "reduced" | "denied";

export interface LocationFix extends Coordinates {
  accuracyM: number | null;
  timestampMs: number;
}

/** Android shows this for as long as the position is shared. */
export interface TrackingNotification {
  title: string;
  body: string;
}

export interface WatchOptions {
  /** Suppresses Android's dialog that offers to turn location on. */
  isSilent?: boolean;
}

export interface LocationProvider {
  getPermission(): Promise<LocationPermission>;
  requestPermission(): Promise<LocationPermission>;
  /** Delivers fixes at the highest accuracy until the returned function is called. */
  watchPosition(onFix: (fix: LocationFix) => void, options?: WatchOptions): Promise<() => void>;
  /** Starts the background location task, which the entry point defines. Foreground only. */
  startTracking(notification: TrackingNotification): Promise<void>;
  stopTracking(): Promise<void>;
}
