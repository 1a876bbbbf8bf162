import { act, configure, render, screen } from "@testing-library/react-native";
import { App } from "../../../apps/mobile/src/app/App";
import type { LocationFix } from "../../../apps/mobile/src/platform/location/LocationProvider";
import { createServerTransport } from "../../../apps/mobile/src/platform/transport/createServerTransport";
import { createAppRuntime } from "../../../apps/mobile/src/sync/createAppRuntime";
import type { AppRuntime } from "../../../apps/mobile/src/sync/createAppRuntime";
import { createStandInServices } from "../../../dev/standins/createStandInServices";
import type { TestClient } from "../server/TestClient";

configure({ asyncUtilTimeout: 20_000 });

/** The testing library renders one tree at a time, so one phone's app is open at a time. */
let openApp: { runtime: AppRuntime; unmount: () => void } | undefined;

async function closeApp() {
  const app = openApp;
  openApp = undefined;
  app?.unmount();
  await app?.runtime.dispose();
}

afterEach(closeApp);

/** A phone with stand-in devices that runs the real app against the server at `serverUrl`. */
export function createTestPhone(serverUrl: string) {
  const services = createStandInServices(createServerTransport(serverUrl));
  let runtime: AppRuntime;

  /** Starts the app on this phone's stored data, after closing whichever app is open. */
  async function launchApp() {
    await closeApp();
    runtime = createAppRuntime(services);
    await runtime.waitUntilReady();
    render(<App services={services} runtime={runtime} />);
    openApp = { runtime, unmount: screen.unmount };
  }

  function getWorkspace() {
    const session = runtime.getSessionState();
    if (!("workspace" in session)) {
      throw new Error(`Session status is ${session.status}; expected signedIn`);
    }
    return session.workspace;
  }

  /** Pushes, pulls and uploads. */
  function syncNow() {
    return act(() => getWorkspace().commands.retryNow());
  }

  /** Starts the app signed in as `client`'s user, with the first sync done. */
  async function launchSignedIn({ user, password }: Pick<TestClient, "user" | "password">) {
    await launchApp();
    await act(() => runtime.signIn({ email: user.email, password }));
    await syncNow();
  }

  /** Delivers `fix` as the background location task does. */
  function reportLocationFix(fix: LocationFix) {
    return act(() => runtime.reportLocationFixes([fix]));
  }

  function setAirplaneMode(isEnabled: boolean) {
    return act(async () => services.setAirplaneMode(isEnabled));
  }

  return {
    services,
    launchApp,
    launchSignedIn,
    getWorkspace,
    syncNow,
    reportLocationFix,
    setAirplaneMode,
  };
}

export type TestPhone = ReturnType<typeof createTestPhone>;
