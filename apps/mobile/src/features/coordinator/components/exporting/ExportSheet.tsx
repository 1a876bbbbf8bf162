import { EXPORT_SEPARATORS, findExportRangeError, getExportPresetRange } from "@meterway/domain";
import type { Contract, ExportQuery, ExportSeparator } from "@meterway/domain";
import { useState } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAppSelector, useLanguage } from "../../../../connected/runtime";
import type { Language } from "../../../../shared/i18n";
import {
  Banner,
  Button,
  FieldFrame,
  SegmentedControl,
  Sheet,
  SwitchRow,
} from "../../../../shared/ui";
import { selectToday } from "../../../../store";
import { formatContractName } from "../../hooks/contracts/formatContractName";
import { useExportCount } from "../../hooks/exporting/useExportCount";
import { useExportFile } from "../../hooks/exporting/useExportFile";
import { ExportCountBanner } from "./ExportCountBanner";
import { ExportRangeField } from "./ExportRangeField";

/** What Excel expects where each language is spoken. */
const DEFAULT_SEPARATORS: Record<Language, ExportSeparator> = {
  en: "comma",
  it: "semicolon",
  de: "semicolon",
};

interface ExportSheetProps {
  contract: Contract;
  onClose: () => void;
}

export function ExportSheet({ contract, onClose }: ExportSheetProps): ReactElement {
  const { t } = useTranslation("contracts");
  const language = useLanguage();
  const today = useAppSelector(selectToday);
  const [query, setQuery] = useState<ExportQuery>(() => ({
    ...getExportPresetRange("this_week", today),
    includeAll: false,
    separator: DEFAULT_SEPARATORS[language],
  }));
  const rangeError = findExportRangeError(query);
  const count = useExportCount(contract.id, rangeError ? null : query);
  const { shareExport, failedQuery } = useExportFile(contract, onClose);

  function updateQuery(changes: Partial<ExportQuery>): void {
    setQuery({ ...query, ...changes });
  }

  return (
    <Sheet
      visible
      title={t("actions.export")}
      subtitle={formatContractName(contract)}
      onClose={onClose}
      footer={
        <>
          {failedQuery === query ? (
            <Banner tone="error" message={t("export.failed")} />
          ) : (
            !rangeError && <ExportCountBanner count={count} includeAll={query.includeAll} />
          )}
          <Button
            icon="ios-share"
            label={t("export.submit")}
            disabled={count.status !== "ready" || count.jobCount === 0}
            onPress={() => shareExport(query)}
          />
        </>
      }
    >
      <ExportRangeField
        range={query}
        today={today}
        errorCode={rangeError?.code}
        onChange={updateQuery}
      />
      <SwitchRow
        title={t("export.includeAll")}
        subtitle={t(query.includeAll ? "export.includeAllOn" : "export.includeAllOff")}
        value={query.includeAll}
        onChange={(includeAll) => updateQuery({ includeAll })}
      />
      <SwitchRow
        title={t("export.forExcel")}
        subtitle={t(query.forExcel ? "export.forExcelOn" : "export.forExcelOff")}
        value={query.forExcel ?? false}
        onChange={(forExcel) => updateQuery({ forExcel })}
      />
      <FieldFrame
        hideLabel
        label={t("export.separator")}
        hint={t(`export.separatorHints.${query.separator}`)}
      >
        <SegmentedControl
          aria-label={t("export.separator")}
          options={EXPORT_SEPARATORS.map((value) => ({
            value,
            label: t(`export.separators.${value}`),
          }))}
          value={query.separator}
          onChange={(separator) => updateQuery({ separator })}
        />
      </FieldFrame>
    </Sheet>
  );
}
