import type { PermissionResponse } from "expo";

/** On Android, `status` is `denied` also after an "Only this time" grant has expired. */
export function canRequestPermission({ granted, canAskAgain }: PermissionResponse): boolean {
  return !granted && canAskAgain;
}
