import { Camera } from "expo-camera";
import { getForegroundPermissionsAsync } from "expo-location";
import { nativeCamera } from "./camera/nativeCamera";
import { nativeLocationProvider } from "./location/nativeLocationProvider";

jest.mock("expo-camera", () => ({ Camera: { getCameraPermissionsAsync: jest.fn() } }));
jest.mock("expo-location", () => ({ getForegroundPermissionsAsync: jest.fn() }));
jest.mock("expo-task-manager", () => ({}));

describe.each([
  ["nativeCamera", nativeCamera, Camera.getCameraPermissionsAsync as jest.Mock],
  ["nativeLocationProvider", nativeLocationProvider, getForegroundPermissionsAsync as jest.Mock],
])("%s", (_name, adapter, getNativePermission) => {
  it("reports an expired one-time grant as undetermined", async () => {
    getNativePermission.mockResolvedValue({ status: "denied", granted: false, canAskAgain: true });

    expect(await adapter.getPermission()).toBe("undetermined");
  });

  it("reports a blocked permission as denied", async () => {
    getNativePermission.mockResolvedValue({ status: "denied", granted: false, canAskAgain: false });

    expect(await adapter.getPermission()).toBe("denied");
  });
});
