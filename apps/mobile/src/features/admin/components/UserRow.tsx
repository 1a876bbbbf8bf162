import type { Role, User } from "@meterway/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useCommands } from "../../../connected/runtime";
import { joinDetails, useFormatters } from "../../../shared/format";
import { useAppNavigation } from "../../../shared/navigation";
import type { Tone } from "../../../shared/theme";
import { Avatar, Chip, ListRow } from "../../../shared/ui";
import { useCrewNames } from "../hooks/useCrewNames";

const ROLE_TONES: Record<Role, Tone> = {
  technician: "neutral",
  coordinator: "info",
  admin: "accent",
};

interface UserRowProps {
  user: User;
  /** Null if the user has never synced, undefined if that is unknown. */
  lastSyncAt: string | null | undefined;
}

export function UserRow({ user, lastSyncAt }: UserRowProps): ReactElement {
  const { t } = useTranslation(["team", "common"]);
  const navigation = useAppNavigation();
  const { formatAge } = useFormatters();
  const { getTimestamp } = useCommands();
  const crewNames = useCrewNames(user);

  return (
    <ListRow
      title={user.displayName}
      subtitle={joinDetails(
        user.role === "technician" ? crewNames : lastSyncAt === undefined && user.email,
        lastSyncAt && t("synced", { age: formatAge(lastSyncAt, getTimestamp()) }),
        lastSyncAt === null && t("neverSynced"),
      )}
      leading={<Avatar name={user.displayName} tone={user.active ? "primary" : "neutral"} />}
      trailing={
        user.active ? (
          <Chip label={t(`common:role.${user.role}`)} tone={ROLE_TONES[user.role]} />
        ) : (
          <Chip label={t("disabled")} tone="error" />
        )
      }
      onPress={() => navigation.navigate("UserEditor", { userId: user.id })}
    />
  );
}
