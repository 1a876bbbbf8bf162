import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useCommandRunner } from "../../../connected/requests/useCommandRunner";
import { useAppSelector, useCommands } from "../../../connected/runtime";
import { Chip, Row, SectionLabel } from "../../../shared/ui";
import { selectOfficeNotices } from "../../../store";

export function NoticeHeader(): ReactElement {
  const { t } = useTranslation("sync");
  const { dismissNotices } = useCommands();
  const runCommand = useCommandRunner();
  const noticeIds = useAppSelector(selectOfficeNotices).map(({ id }) => id);

  return (
    <Row wrap justify="space-between">
      <SectionLabel>{t("sections.notices")}</SectionLabel>
      {noticeIds.length > 1 && (
        <Chip
          tone="primary"
          label={t("dismissAll")}
          onPress={() => void runCommand(() => dismissNotices(noticeIds))}
        />
      )}
    </Row>
  );
}
