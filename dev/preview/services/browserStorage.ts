import { createAsyncStorage } from "@react-native-async-storage/async-storage";
import type {
  KeyValueDatabase,
  KeyValueStorage,
} from "../../../apps/mobile/src/platform/storage/KeyValueStorage";
import { DEVICE_DATABASE_NAME } from "../../../apps/mobile/src/sync/session/DeviceSettings";
import type { DeviceConditions } from "../conditions";

type StorageCondition = NonNullable<DeviceConditions["storage"]>;

const FAULTY_METHODS: Record<StorageCondition, Partial<KeyValueDatabase>> = {
  low: {},
  full: { setMany: () => Promise.reject(new Error("The disk is full")) },
  unreadable: { getMany: () => Promise.reject(new Error("The database is corrupt")) },
  stalled: { getMany: () => new Promise(() => undefined) },
};

/** Uses IndexedDB. `condition` spares the device settings, so that the language can still change. */
export function createBrowserStorage(condition: StorageCondition | undefined): KeyValueStorage {
  return {
    openDatabase(name) {
      const database = createAsyncStorage(name);
      return condition && name !== DEVICE_DATABASE_NAME
        ? Object.assign(database, FAULTY_METHODS[condition])
        : database;
    },
  };
}
