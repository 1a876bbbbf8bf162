export interface Device {
  operatingSystem: "android" | "ios";
  appVersion: string;
  /** The user's preferred language codes, such as `de`, most preferred first. */
  getLanguageCodes(): string[];
  /** The device's clock in epoch milliseconds. It can be wrong. */
  getTimeMs(): number;
  /** Returns a random UUID. */
  createId(): string;
}
