/** The device's keychain. Keys hold letters, digits, `.`, `-` and `_`. A rejected read is temporary. */
export interface SecretStore {
  getSecret(key: string): Promise<string | null>;
  setSecret(key: string, value: string): Promise<void>;
  deleteSecret(key: string): Promise<void>;
}
