import type { ImportResult } from "@meterway/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../../../../shared/format";
import { Card, CountTile, EqualColumns } from "../../../../shared/ui";

interface ImportCountsProps {
  result: ImportResult;
  onShowRowErrors?: () => void;
}

export function ImportCounts({ result, onShowRowErrors }: ImportCountsProps): ReactElement {
  const { t } = useTranslation("importing");
  const { formatCount } = useFormatters();
  const { createdCount, existingCount, rowErrorCount } = result;

  return (
    <Card>
      <EqualColumns>
        <CountTile
          value={formatCount(createdCount)}
          label={t("counts.created")}
          tone={createdCount > 0 ? "success" : "neutral"}
        />
        <CountTile value={formatCount(existingCount)} label={t("counts.existing")} />
        <CountTile
          value={formatCount(rowErrorCount)}
          label={t("counts.faulty", { count: rowErrorCount })}
          tone={rowErrorCount > 0 ? "error" : "neutral"}
          onPress={rowErrorCount > 0 ? onShowRowErrors : undefined}
        />
      </EqualColumns>
    </Card>
  );
}
