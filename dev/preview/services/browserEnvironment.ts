import mobilePackage from "../../../apps/mobile/package.json";
import type { Connectivity } from "../../../apps/mobile/src/platform/connectivity/Connectivity";
import type { Device } from "../../../apps/mobile/src/platform/device/Device";
import type { AppLifecycle } from "../../../apps/mobile/src/platform/lifecycle/AppLifecycle";
import type { SecretStore } from "../../../apps/mobile/src/platform/secureStore/SecretStore";

function subscribeToEvents(
  target: EventTarget,
  eventNames: string[],
  listener: () => void,
): () => void {
  eventNames.forEach((name) => target.addEventListener(name, listener));
  return () => eventNames.forEach((name) => target.removeEventListener(name, listener));
}

export const browserConnectivity: Connectivity = {
  subscribe: (onChange) =>
    subscribeToEvents(window, ["online", "offline"], () => onChange(navigator.onLine)),
};

export const browserLifecycle: AppLifecycle = {
  subscribe: (onChange) =>
    subscribeToEvents(document, ["visibilitychange"], () => onChange(!document.hidden)),
};

export const browserDevice: Device = {
  operatingSystem: "android",
  appVersion: mobilePackage.version,
  getLanguageCodes: () => navigator.languages.map((tag) => tag.replace(/-.*/, "")),
  getTimeMs: () => Date.now(),
  createId: () => crypto.randomUUID(),
};

export const browserSecretStore: SecretStore = {
  getSecret: (key) => Promise.resolve(localStorage.getItem(key)),
  setSecret: (key, value) => Promise.resolve(localStorage.setItem(key, value)),
  deleteSecret: (key) => Promise.resolve(localStorage.removeItem(key)),
};
