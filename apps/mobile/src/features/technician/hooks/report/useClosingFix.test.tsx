import { act, renderHookAsync } from "@testing-library/react-native";
import { createStandInServices } from "../../../../../../../dev/standins/createStandInServices";
import type {
  LocationFix,
  LocationPermission,
} from "../../../../platform/location/LocationProvider";
import { ServicesProvider } from "../../../../platform/ServicesProvider";
import { createServerTransport } from "../../../../platform/transport/createServerTransport";
import { useClosingFix } from "./useClosingFix";

async function renderClosingFix(
  permissionAnswer: LocationPermission,
  initialFix: LocationFix | null = null,
) {
  const services = createStandInServices(createServerTransport("https://meterway.example"));
  services.location.permissionAnswer = permissionAnswer;
  const watchPosition = jest.spyOn(services.location, "watchPosition").mockResolvedValue(jest.fn());
  const { result } = await renderHookAsync(() => useClosingFix(true, initialFix), {
    wrapper: ({ children }) => <ServicesProvider services={services}>{children}</ServicesProvider>,
  });

  async function pauseAndResumeApp() {
    await act(async () => services.lifecycle.emit(false));
    await act(async () => services.lifecycle.emit(true));
  }

  return { result, location: services.location, watchPosition, pauseAndResumeApp };
}

it("allows Android's location dialog for the first watch only", async () => {
  const { watchPosition, pauseAndResumeApp } = await renderClosingFix("granted");

  await pauseAndResumeApp();

  expect(watchPosition.mock.calls).toEqual([
    [expect.any(Function), { isSilent: false }],
    [expect.any(Function), { isSilent: true }],
  ]);
});

it("uses an earlier screen's fix until the first one arrives", async () => {
  const fix = { lat: 45, lng: 11, accuracyM: 8, timestampMs: Date.now() - 5000 };

  const { result } = await renderClosingFix("granted", fix);

  expect(result.current.getFreshFix()).toBe(fix);
});

it("ignores a fix from two minutes ago", async () => {
  const fix = { lat: 45, lng: 11, accuracyM: 8, timestampMs: Date.now() - 120_000 };

  const { result } = await renderClosingFix("granted", fix);

  expect(result.current.getFreshFix()).toBeNull();
});

it("keeps a refusal that the system would let the app request again", async () => {
  const { result, location, pauseAndResumeApp } = await renderClosingFix("denied");
  location.permission = "undetermined";

  await pauseAndResumeApp();

  expect(result.current.isLocationDenied).toBe(true);
});
