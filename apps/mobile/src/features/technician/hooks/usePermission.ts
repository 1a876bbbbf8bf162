import { useEffect, useState } from "react";
import { useServices } from "../../../platform/ServicesProvider";

interface PermissionSource<Permission> {
  getPermission(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
}

/**
 * Returns null until the permission is known, and reads it again when the user returns from the
 * system settings. With `canRequest`, it requests an undetermined permission.
 */
export function usePermission<Permission extends string>(
  source: PermissionSource<Permission>,
  { canRequest = true } = {},
): Permission | "denied" | null {
  const { lifecycle } = useServices();
  const [permission, setPermission] = useState<Permission | "denied" | null>(null);

  useEffect(() => {
    const handleFailure = (): void => setPermission("denied");
    // A first refusal on Android reads as undetermined, because the system would ask once more.
    const handleReread = (current: Permission): void =>
      setPermission((previous) =>
        previous === "denied" && current === "undetermined" ? previous : current,
      );
    source
      .getPermission()
      .then((current) =>
        current === "undetermined" && canRequest ? source.requestPermission() : current,
      )
      .then(setPermission, handleFailure);
    return lifecycle.subscribe((isInForeground) => {
      if (isInForeground) {
        source.getPermission().then(handleReread, handleFailure);
      }
    });
  }, [source, canRequest, lifecycle]);

  return permission;
}
