import { randomUUID } from "node:crypto";
import type { Device } from "../../../apps/mobile/src/platform/device/Device";

/** Its clock runs with `Date.now`, and so with Jest's fake timers, from wherever it is set. */
export class ControlledDevice implements Device {
  operatingSystem: Device["operatingSystem"] = "android";
  appVersion = "1.0.0";
  languageCodes = ["en"];
  private clockOffsetMs = 0;

  getLanguageCodes(): string[] {
    return this.languageCodes;
  }

  getTimeMs(): number {
    return Date.now() + this.clockOffsetMs;
  }

  setTimeMs(timeMs: number): void {
    this.clockOffsetMs = timeMs - Date.now();
  }

  advanceTime(durationMs: number): void {
    this.clockOffsetMs += durationMs;
  }

  createId(): string {
    return randomUUID();
  }
}
