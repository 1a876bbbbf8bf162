import type { SignInRequest } from "@meterway/domain";
import type { CoreServices } from "../platform/CoreServices";
import type { LocationFix } from "../platform/location/LocationProvider";
import { resolveLanguage } from "../shared/i18n/languages";
import type { Language } from "../shared/i18n/languages";
import { saveDeviceSettings } from "./session/DeviceSettings";
import { SessionManager } from "./session/SessionManager";
import type { SignOutOptions, SignOutResult } from "./session/SessionManager";
import type { SessionState } from "./session/SessionState";
import type { UserSession } from "./session/UserSession";

/** One per JavaScript process, shared by the screens and the background tasks. */
export interface AppRuntime {
  getSessionState: () => SessionState;
  /** The chosen language, or else the device's. */
  getLanguage: () => Language;
  /** Reports changes of the session state and the language. Returns the function that unsubscribes. */
  subscribe: (listener: () => void) => () => void;
  /** Resolves once loading, and any sign-in or sign-out that has begun, is finished. */
  waitUntilReady: () => Promise<void>;
  retryLoading: () => Promise<void>;
  signIn: (credentials: SignInRequest) => Promise<void>;
  signOut: (options?: SignOutOptions) => Promise<SignOutResult>;
  setLanguage: (language: Language) => Promise<void>;
  /** Runs the socket and the automatic syncs until the returned function is called. */
  startTriggers: () => () => void;
  runBackgroundSync: (abortSignal?: AbortSignal) => Promise<void>;
  reportLocationFixes: (fixes: LocationFix[]) => Promise<void>;
  /** Stops all work without signing out. */
  dispose: () => Promise<void>;
}

/** Starts loading the stored session at once. Nothing syncs by itself until `startTriggers`. */
export function createAppRuntime(services: CoreServices): AppRuntime {
  const listeners = new Set<() => void>();
  let sessionState: SessionState = { status: "loading" };
  let session: UserSession | null = null;
  let language = resolveLanguage(services.device.getLanguageCodes());
  let areTriggersEnabled = false;

  const notifyListeners = (): void => listeners.forEach((listener) => listener());
  const sessions = new SessionManager(services, {
    onState: (newState, newSession) => {
      sessionState = newState;
      session = newSession;
      if (areTriggersEnabled) {
        session?.startTriggers();
      }
      notifyListeners();
    },
    onLanguageLoaded: (storedLanguage) => {
      language = storedLanguage ?? language;
    },
  });
  const waitUntilReady = async (): Promise<void> => {
    await sessions.getSession();
  };
  /** A store is unreadable before a restarted phone's first unlock, and a wrong clock can be set right. */
  const retryStoredSession = async (): Promise<void> => {
    const isExpired = sessionState.status === "signedOut" && sessionState.reason === "expired";
    if (isExpired || sessionState.status === "storeUnreadable") {
      await sessions.restoreSession();
    }
  };
  const getSessionForTask = async (): Promise<UserSession | null> => {
    await retryStoredSession();
    return sessions.getSession();
  };
  void sessions.restoreSession();

  return {
    getSessionState: () => sessionState,
    getLanguage: () => language,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    waitUntilReady,
    retryLoading: () => sessions.restoreSession(),
    signIn: (credentials) => sessions.signIn(credentials),
    signOut: (options) => sessions.signOut(options),

    async setLanguage(newLanguage) {
      await saveDeviceSettings(services.storage, { language: newLanguage });
      language = newLanguage;
      notifyListeners();
    },

    startTriggers() {
      areTriggersEnabled = true;
      session?.startTriggers();
      const unsubscribe = services.lifecycle.subscribe((isInForeground) => {
        if (isInForeground) {
          void retryStoredSession();
        }
      });
      return () => {
        unsubscribe();
        areTriggersEnabled = false;
        session?.stopTriggers();
      };
    },

    async runBackgroundSync(abortSignal) {
      const engine = (await getSessionForTask())?.engine;
      if (!engine || abortSignal?.aborted) {
        return;
      }
      const abortRequests = (): void => engine.abortRequests();
      abortSignal?.addEventListener("abort", abortRequests);
      await engine.syncAll();
      abortSignal?.removeEventListener("abort", abortRequests);
      await waitUntilReady();
    },

    async reportLocationFixes(fixes) {
      const [newestFix] = [...fixes].sort(
        (first, second) => second.timestampMs - first.timestampMs,
      );
      const taskSession = await getSessionForTask();
      if (taskSession && newestFix) {
        await taskSession.engine.refreshDeviceState();
        await taskSession.shiftTracker.reportFix(newestFix);
      }
    },

    dispose: () => sessions.dispose(),
  };
}
