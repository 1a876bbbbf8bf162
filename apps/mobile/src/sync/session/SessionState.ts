import type { Workspace } from "../Workspace";

export type SessionEndReason = "expired" | "revoked" | "disabled";
export type AccountState = "active" | "disabled";

export type SessionState =
  | { status: "loading" }
  /** `reason` is null on first launch and after the user's own sign-out. */
  | { status: "signedOut"; reason: SessionEndReason | null }
  | { status: "signedIn"; workspace: Workspace }
  /** The screens are locked while the remaining work is uploaded. */
  | { status: "disabled"; workspace: Workspace }
  /** Nothing was changed or deleted. `retryLoading` tries again. */
  | { status: "storeUnreadable"; message: string };

export interface SessionEvents {
  onAccountState: (accountState: AccountState) => void;
  onSessionEnd: (reason: SessionEndReason) => void;
  /** By the phone's clock, the server has not answered for `OFFLINE_SESSION_DAYS`. */
  onOfflineLimit: () => void;
}
