import { parseInput, signInRequestSchema, signInResponseSchema } from "@meterway/domain";
import type { SignInRequest } from "@meterway/domain";
import { Mutex } from "async-mutex";
import type { CoreServices } from "../../platform/CoreServices";
import { getErrorCode, getErrorDetails, ignoreError, sendRequest } from "../../shared/api";
import type { Language } from "../../shared/i18n/languages";
import { advanceClock } from "../../store/clock";
import { eraseStore } from "../../store/erasure";
import { LocalStore } from "../../store/LocalStore";
import { selectUnsyncedWorkCount } from "../../store/selectors/syncStatus";
import { deleteExpiredStores, recordClosedStore } from "./closedStores";
import { loadDeviceSettings, saveDeviceSettings } from "./DeviceSettings";
import type { StoredSession } from "./DeviceSettings";
import type { AccountState, SessionEndReason, SessionState } from "./SessionState";
import { TOKENS_KEY } from "./TokenManager";
import { UserSession } from "./UserSession";

export interface SignOutOptions {
  isDataLossConfirmed?: boolean;
}

export type SignOutResult = { status: "signedOut" } | { status: "blocked"; unsyncedCount: number };

interface SessionListeners {
  onState: (state: SessionState, session: UserSession | null) => void;
  onLanguageLoaded: (language: Language | null) => void;
}

/** Opens and ends sessions, one transition at a time. */
export class SessionManager {
  private readonly services: CoreServices;
  private readonly listeners: SessionListeners;
  private readonly transitions = new Mutex();
  private session: UserSession | null = null;

  constructor(services: CoreServices, listeners: SessionListeners) {
    this.services = services;
    this.listeners = listeners;
  }

  /** Waits for the transitions that have begun. */
  getSession(): Promise<UserSession | null> {
    return this.transitions.runExclusive(() => this.session);
  }

  /** Opens the stored session, unless one is open. It does not reject. */
  restoreSession(): Promise<void> {
    return this.transitions.runExclusive(async () => {
      if (this.session) {
        return;
      }
      try {
        const settings = await loadDeviceSettings(this.services.storage);
        this.listeners.onLanguageLoaded(settings.language);
        if (settings.session) {
          await this.resumeSession(settings.session);
        } else {
          // The iOS keychain and the task registrations can outlive the session or a reinstall.
          await this.releaseDevice();
          this.listeners.onState({ status: "signedOut", reason: settings.sessionEndReason }, null);
        }
      } catch (error) {
        const { message } = getErrorDetails(error);
        this.listeners.onState({ status: "storeUnreadable", message }, null);
      }
      await deleteExpiredStores(this.services).catch(ignoreError);
    });
  }

  signIn(credentials: SignInRequest): Promise<void> {
    const { transport, storage, device } = this.services;
    return this.transitions.runExclusive(async () => {
      if (this.session) {
        return;
      }
      const { user, company, ...tokens } = await sendRequest(transport.http, {
        method: "POST",
        path: "/auth/login",
        body: parseInput(signInRequestSchema, credentials),
        schema: signInResponseSchema,
      });
      const stored: StoredSession = { account: { user, company }, accountState: "active" };
      const session = await this.openSession(stored);
      await session.context.store.runTransaction((changes, { values }) => {
        const clock = advanceClock(values.clock, device.getTimeMs());
        changes.putRow("user", user.id, user);
        changes.setValues({ clock: { ...clock, lastContactAtMs: clock.timeMs } });
      });
      // If the app is killed here, another user's stored session must not resume with these tokens.
      await saveDeviceSettings(storage, { session: null });
      await session.tokens.saveTokens(tokens);
      await saveDeviceSettings(storage, { session: stored, sessionEndReason: null });
      session.engine.resetBackoff();
      this.publishSession(session, "active");
      await deleteExpiredStores(this.services).catch(ignoreError);
    });
  }

  signOut({ isDataLossConfirmed = false }: SignOutOptions = {}): Promise<SignOutResult> {
    return this.transitions.runExclusive(async (): Promise<SignOutResult> => {
      if (this.session) {
        const { store } = this.session.context;
        await store.waitForWrites();
        const unsyncedCount = selectUnsyncedWorkCount(store.getState());
        if (unsyncedCount > 0 && !isDataLossConfirmed) {
          return { status: "blocked", unsyncedCount };
        }
        await this.endSession(this.session, null);
      }
      return { status: "signedOut" };
    });
  }

  /** Stops all work and leaves the stored session as it is. */
  dispose(): Promise<void> {
    return this.transitions.runExclusive(async () => {
      this.session?.stop();
      await this.session?.context.store.close();
      this.session = null;
    });
  }

  private async openSession(stored: StoredSession): Promise<UserSession> {
    const { storage } = this.services;
    const store = await LocalStore.open(this.services, stored.account);
    let knownAccountState = stored.accountState;
    /** A late reply to an earlier session must not affect the present one. */
    const runIfCurrent = (transition: () => Promise<void>): void =>
      void this.transitions.runExclusive(() =>
        this.session === session ? transition() : undefined,
      );

    const session: UserSession = new UserSession(this.services, store, {
      onSessionEnd: (reason) => runIfCurrent(() => this.endSession(session, reason)),
      onOfflineLimit: () => runIfCurrent(() => this.suspendSession(session)),
      onAccountState: (accountState) =>
        runIfCurrent(async () => {
          if (accountState !== knownAccountState) {
            knownAccountState = accountState;
            this.publishSession(session, accountState);
            await saveDeviceSettings(storage, { session: { ...stored, accountState } }).catch(
              ignoreError,
            );
          }
        }),
    });
    return session;
  }

  private async resumeSession(stored: StoredSession): Promise<void> {
    const session = await this.openSession(stored);
    const { engine, tokens, context } = session;
    await engine.refreshDeviceState();
    if (engine.isOfflineLimitExceeded()) {
      // The clock may have been set forward, so the server gets a chance to answer.
      await engine.syncRecords();
    }
    const { syncErrorCode } = context.store.getState().status;
    const keychainErrorCode = await tokens.getTokens().then(() => null, getErrorCode);
    if (keychainErrorCode === "invalid_token" || syncErrorCode === "session_revoked") {
      await this.endSession(session, "expired");
    } else if (syncErrorCode === "account_disabled") {
      this.publishSession(session, "disabled");
    } else if (engine.isOfflineLimitExceeded()) {
      await this.suspendSession(session);
    } else {
      this.publishSession(session, stored.accountState);
    }
  }

  private publishSession(session: UserSession, accountState: AccountState): void {
    this.session = session;
    const status = accountState === "active" ? "signedIn" : "disabled";
    this.listeners.onState({ status, workspace: session.workspace }, session);
  }

  private async stopSession(session: UserSession): Promise<void> {
    this.session = null;
    session.stop();
    await session.shiftTracker.endShift().catch(ignoreError);
    await recordClosedStore(session.context.store).catch(ignoreError);
  }

  /**
   * Offline, a clock that was set forward looks like elapsed time. So the session and its tokens
   * stay stored, and `restoreSession` resumes it once the clock is right or the server answers.
   */
  private async suspendSession(session: UserSession): Promise<void> {
    await this.stopSession(session);
    this.listeners.onState({ status: "signedOut", reason: "expired" }, null);
    await session.context.store.close();
  }

  /** Only the user's own sign-out, with a null `reason`, erases the store. */
  private async endSession(session: UserSession, reason: SessionEndReason | null): Promise<void> {
    const { store } = session.context;
    await this.stopSession(session);
    // If this write fails, the missing tokens end the session at the next launch.
    await saveDeviceSettings(this.services.storage, {
      session: null,
      sessionEndReason: reason,
    }).catch(ignoreError);
    await this.releaseDevice();
    this.listeners.onState({ status: "signedOut", reason }, null);

    if (reason !== "revoked") {
      session.sendLogout();
    }
    if (reason === null) {
      await eraseStore(store).catch(ignoreError);
    }
    await store.close();
  }

  private async releaseDevice(): Promise<void> {
    const { secrets, files, location, backgroundScheduler } = this.services;
    await Promise.allSettled([
      secrets.deleteSecret(TOKENS_KEY),
      files.clearCache(),
      location.stopTracking(),
      backgroundScheduler.unregisterSyncTask(),
    ]);
  }
}
