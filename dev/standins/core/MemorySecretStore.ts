import type { SecretStore } from "../../../apps/mobile/src/platform/secureStore/SecretStore";
import { runAsync } from "./runAsync";

const KEY_PATTERN = /^[\w.-]+$/;

export class MemorySecretStore implements SecretStore {
  readonly entries = new Map<string, string>();
  /** Every call rejects, as before a restarted iPhone's first unlock. */
  isLocked = false;

  getSecret(key: string): Promise<string | null> {
    return this.accessKey(key, () => this.entries.get(key) ?? null);
  }

  setSecret(key: string, value: string): Promise<void> {
    return this.accessKey(key, () => void this.entries.set(key, value));
  }

  deleteSecret(key: string): Promise<void> {
    return this.accessKey(key, () => void this.entries.delete(key));
  }

  private accessKey<Result>(key: string, operation: () => Result): Promise<Result> {
    return runAsync(() => {
      if (this.isLocked || !KEY_PATTERN.test(key)) {
        throw new Error(`The keychain is locked, or key ${key} is invalid`);
      }
      return operation();
    });
  }
}
