import { refreshResponseSchema } from "@meterway/domain";
import type { SignInResponse } from "@meterway/domain";
import type { CoreServices } from "../../platform/CoreServices";
import {
  AppError,
  getErrorCode,
  ignoreError,
  sendRequest,
  throwStorageError,
} from "../../shared/api";
import type { AccessTokenSource, AppErrorCode } from "../../shared/api";
import type { SessionEndReason, SessionEvents } from "./SessionState";

export const TOKENS_KEY = "meterway.tokens";
/** Well below the lifetime that the server gives an access token. */
const FRESH_TOKEN_AGE_MS = 5 * 60_000;

const REFRESH_REFUSALS: Partial<Record<AppErrorCode, SessionEndReason>> = {
  invalid_token: "expired",
  session_revoked: "revoked",
  account_disabled: "disabled",
};

type Tokens = Pick<SignInResponse, "accessToken" | "refreshToken">;

/** One session's tokens. The keychain is read on demand, because it is unavailable at times. */
export class TokenManager implements AccessTokenSource {
  private readonly services: CoreServices;
  private readonly events: SessionEvents;
  private tokens: Tokens | null = null;
  private issuedAtMs = -Infinity;
  private pendingRefresh: Promise<string> | null = null;
  private isClosed = false;

  constructor(services: CoreServices, events: SessionEvents) {
    this.services = services;
    this.events = events;
  }

  async saveTokens({ accessToken, refreshToken }: Tokens): Promise<void> {
    this.tokens = { accessToken, refreshToken };
    this.issuedAtMs = this.services.device.getTimeMs();
    if (!this.isClosed) {
      await this.services.secrets
        .setSecret(TOKENS_KEY, JSON.stringify(this.tokens))
        .catch(throwStorageError);
    }
  }

  /** A rejected keychain read is temporary. A missing entry ends the session. */
  async getTokens(): Promise<Tokens> {
    if (!this.tokens && !this.isClosed) {
      const json = await this.services.secrets.getSecret(TOKENS_KEY).catch(throwStorageError);
      this.tokens ??= JSON.parse(json ?? "null") as Tokens | null;
    }
    if (!this.tokens) {
      this.events.onSessionEnd("expired");
      throw new AppError("invalid_token", `The keychain has no entry ${TOKENS_KEY}`);
    }
    return this.tokens;
  }

  async getAccessToken(): Promise<string> {
    return (await this.getTokens()).accessToken;
  }

  async getFreshAccessToken(): Promise<string> {
    const accessToken = await this.getAccessToken();
    const ageMs = Math.abs(this.services.device.getTimeMs() - this.issuedAtMs);
    return ageMs < FRESH_TOKEN_AGE_MS
      ? accessToken
      : this.replaceAccessToken(accessToken).catch(() => accessToken);
  }

  async replaceAccessToken(refusedToken: string): Promise<string> {
    const { accessToken, refreshToken } = await this.getTokens();
    if (accessToken !== refusedToken) {
      return accessToken;
    }
    this.pendingRefresh ??= this.refreshAccessToken(refreshToken).finally(() => {
      this.pendingRefresh = null;
    });
    return this.pendingRefresh;
  }

  /** Leaves the keychain to the next session. The tokens in memory still serve the logout request. */
  close(): void {
    this.isClosed = true;
  }

  private async refreshAccessToken(refreshToken: string): Promise<string> {
    try {
      const { accessToken } = await sendRequest(this.services.transport.http, {
        method: "POST",
        path: "/auth/refresh",
        body: { refreshToken },
        schema: refreshResponseSchema,
      });
      // The stored refresh token stays valid, so a failed write only costs another refresh.
      await this.saveTokens({ accessToken, refreshToken }).catch(ignoreError);
      return accessToken;
    } catch (error) {
      const reason = REFRESH_REFUSALS[getErrorCode(error)];
      if (reason) {
        this.events.onSessionEnd(reason);
      }
      throw error;
    }
  }
}
