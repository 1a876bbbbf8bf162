/** The simulated state of the device. README.md lists the query parameters. */
export interface DeviceConditions {
  isCameraDenied: boolean;
  isLocationDenied: boolean;
  isLocationPoor: boolean;
  isMapAvailable: boolean;
  isOffline: boolean;
  isStorageLow: boolean;
  serial: string | null;
  barcode: string | null;
}

export function parseConditions(query: string): DeviceConditions {
  const parameters = new URLSearchParams(query);
  return {
    isCameraDenied: parameters.get("camera") === "denied",
    isLocationDenied: parameters.get("location") === "denied",
    isLocationPoor: parameters.get("location") === "poor",
    isMapAvailable: parameters.get("maps") !== "none",
    isOffline: parameters.get("network") === "offline",
    isStorageLow: parameters.get("storage") === "low",
    serial: parameters.get("serial"),
    barcode: parameters.get("barcode"),
  };
}
