import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useCommandRunner } from "../../../connected/requests/useCommandRunner";
import { useCommands } from "../../../connected/runtime";
import { useFormatters } from "../../../shared/format";
import { IconButton, IconTile, ListRow } from "../../../shared/ui";
import type { OfficeNotice } from "../../../store";

interface NoticeRowProps {
  notice: OfficeNotice;
}

export function NoticeRow({ notice }: NoticeRowProps): ReactElement {
  const { t } = useTranslation(["sync", "common"]);
  const { formatDate } = useFormatters();
  const { dismissNotices } = useCommands();
  const runCommand = useCommandRunner();

  return (
    <ListRow
      title={notice.subject}
      subtitle={
        notice.kind === "conflict"
          ? t(`conflict.${notice.conflict.kind}`)
          : t(`notice.${notice.kind}`, { date: formatDate(notice.plannedDate) })
      }
      leading={<IconTile icon="call-merge" tone="accent" />}
      trailing={
        <IconButton
          icon="close"
          variant="plain"
          label={t("common:actions.dismiss")}
          onPress={() => runCommand(() => dismissNotices([notice.id]))}
        />
      }
    />
  );
}
