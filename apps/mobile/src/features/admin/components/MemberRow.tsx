import type { User } from "@meterway/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { joinDetails } from "../../../shared/format";
import { Avatar, ListRow } from "../../../shared/ui";
import { useCrewNames } from "../hooks/useCrewNames";

interface MemberRowProps {
  user: User;
  isMember: boolean;
  onToggle: () => void;
}

export function MemberRow({ user, isMember, onToggle }: MemberRowProps): ReactElement {
  const { t } = useTranslation(["team", "common"]);
  const crewNames = useCrewNames(user);
  return (
    <ListRow
      title={user.displayName}
      subtitle={joinDetails(
        crewNames,
        user.role !== "technician" && t(`common:role.${user.role}`),
        !user.active && t("disabled"),
      )}
      leading={<Avatar name={user.displayName} />}
      selected={isMember}
      selectionRole="checkbox"
      onPress={onToggle}
    />
  );
}
