import { registerRootComponent } from "expo";
import { createElement } from "react";
import { App } from "./src/app/App";
import { defineSyncTask } from "./src/platform/backgroundSync/nativeBackgroundScheduler";
import { createNativeServices } from "./src/platform/createNativeServices";
import { defineLocationTask } from "./src/platform/location/nativeLocationProvider";
import { createAppRuntime } from "./src/sync/createAppRuntime";

const services = createNativeServices();
const runtime = createAppRuntime(services);

// A background launch evaluates this module without mounting a component.
defineSyncTask((abortSignal) => runtime.runBackgroundSync(abortSignal));
defineLocationTask((fixes) => runtime.reportLocationFixes(fixes));

registerRootComponent(() => createElement(App, { services, runtime }));
