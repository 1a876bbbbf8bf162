import { signInResponseSchema } from "@meterway/domain";
import { z } from "zod";
import type { KeyValueStorage } from "../../platform/storage/KeyValueStorage";
import { throwStorageError } from "../../shared/api";
import { LANGUAGES } from "../../shared/i18n/languages";

export const DEVICE_DATABASE_NAME = "meterway-device";

const accountSchema = signInResponseSchema.pick({ user: true, company: true });

const storedSessionSchema = z.object({
  account: accountSchema,
  accountState: z.enum(["active", "disabled"]),
});

const closedStoreSchema = z.object({
  account: accountSchema,
  /** The store's clock when its session ended. */
  clock: z.object({ offsetMs: z.number(), timeMs: z.number(), lastContactAtMs: z.number() }),
});

const deviceSettingsSchema = z.object({
  session: storedSessionSchema.nullable(),
  /** Kept for the sign-in screen, since a session can end in a background task. */
  sessionEndReason: z.enum(["expired", "revoked", "disabled"]).nullable(),
  closedStores: z.array(closedStoreSchema).catch([]),
  language: z.enum(LANGUAGES).nullable().catch(null),
});

export type StoredSession = z.infer<typeof storedSessionSchema>;
export type ClosedStore = z.infer<typeof closedStoreSchema>;
/** What belongs to the phone and not to one user. */
export type DeviceSettings = z.infer<typeof deviceSettingsSchema>;

export async function loadDeviceSettings(storage: KeyValueStorage): Promise<DeviceSettings> {
  const keys = Object.keys(deviceSettingsSchema.shape);
  const entries = await storage.openDatabase(DEVICE_DATABASE_NAME).getMany(keys);
  return deviceSettingsSchema.parse(
    Object.fromEntries(keys.map((key) => [key, JSON.parse(entries[key] ?? "null")])),
  );
}

export function saveDeviceSettings(
  storage: KeyValueStorage,
  settings: Partial<DeviceSettings>,
): Promise<void> {
  const entries = Object.fromEntries(
    Object.entries(settings).map(([key, value]) => [key, JSON.stringify(value)]),
  );
  return storage.openDatabase(DEVICE_DATABASE_NAME).setMany(entries).catch(throwStorageError);
}
