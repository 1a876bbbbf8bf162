import { act, renderHookAsync } from "@testing-library/react-native";
import { createStandInServices } from "../../../../../../../dev/standins/createStandInServices";
import type { LocationPermission } from "../../../../platform/location/LocationProvider";
import { ServicesProvider } from "../../../../platform/ServicesProvider";
import { createServerTransport } from "../../../../platform/transport/createServerTransport";
import { useClosingFix } from "./useClosingFix";

async function renderClosingFix(permissionAnswer: LocationPermission) {
  const services = createStandInServices(createServerTransport("https://meterway.example"));
  services.location.permissionAnswer = permissionAnswer;
  const watchPosition = jest.spyOn(services.location, "watchPosition");
  const { result } = await renderHookAsync(() => useClosingFix(true), {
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

it("keeps a refusal that the system would let the app request again", async () => {
  const { result, location, pauseAndResumeApp } = await renderClosingFix("denied");
  location.permission = "undetermined";

  await pauseAndResumeApp();

  expect(result.current.isLocationDenied).toBe(true);
});
