import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAppSelector } from "../../../../connected/runtime";
import { sizes, spacing } from "../../../../shared/theme";
import { Card, IconTile, Row, TitleBlock } from "../../../../shared/ui";
import { selectUnsyncedWorkCount } from "../../../../store";

export function AllClosedCard(): ReactElement {
  const { t } = useTranslation("myDay");
  const isSynced = useAppSelector((state) => selectUnsyncedWorkCount(state) === 0);
  return (
    <Card accessible>
      <Row gap={spacing.md}>
        <IconTile icon="task-alt" tone="success" size={sizes.control} />
        <TitleBlock
          title={t("allClosed.title")}
          titleVariant="heading"
          subtitle={t(isSynced ? "allClosed.synced" : "allClosed.unsynced")}
        />
      </Row>
    </Card>
  );
}
