import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAppSelector } from "../../../connected/runtime";
import { joinDetails } from "../../../shared/format";
import { spacing } from "../../../shared/theme";
import { Avatar, Row, TitleBlock } from "../../../shared/ui";
import { selectCurrentUser } from "../../../store";

export function AccountSummary(): ReactElement {
  const { t } = useTranslation();
  const { displayName, email, role } = useAppSelector(selectCurrentUser);
  return (
    <Row gap={spacing.md}>
      <Avatar name={displayName} size={52} />
      <TitleBlock title={displayName} subtitle={joinDetails(t(`role.${role}`), email)} />
    </Row>
  );
}
