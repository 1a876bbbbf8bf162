import type { ImportResult, ImportRowError } from "@meterway/domain";
import type { FlashListRef } from "@shopify/flash-list";
import type { ReactElement, ReactNode, Ref } from "react";
import { useTranslation } from "react-i18next";
import { Banner, IconTile, ItemList, ListRow, SectionLabel } from "../../../../shared/ui";

interface RowErrorListProps {
  result: ImportResult;
  title: string;
  ref?: Ref<FlashListRef<ImportRowError>>;
  /** Scrolls with the list, above its title. */
  children: ReactNode;
}

export function RowErrorList({
  result: { rowErrors, rowErrorCount },
  title,
  ref,
  children,
}: RowErrorListProps): ReactElement {
  const { t } = useTranslation("importing");
  const unlistedErrorCount = rowErrorCount - rowErrors.length;

  function describeCause({ code, field, value, otherRowNumber }: ImportRowError): string {
    return t(`rowErrors.${code}`, { field: field && t(`fields.${field}`), value, otherRowNumber });
  }

  return (
    <ItemList
      ref={ref}
      data={rowErrors}
      keyExtractor={({ rowNumber }) => String(rowNumber)}
      renderItem={({ item }) => (
        <ListRow
          leading={<IconTile icon="error-outline" tone="error" />}
          title={t("faults.row", { rowNumber: item.rowNumber })}
          subtitle={describeCause(item)}
        />
      )}
      ListHeaderComponent={
        <>
          {children}
          {rowErrorCount > 0 && <SectionLabel>{title}</SectionLabel>}
        </>
      }
      ListFooterComponent={
        rowErrorCount > 0 ? (
          <Banner
            tone="neutral"
            title={
              unlistedErrorCount > 0
                ? t("faults.unlisted", { count: unlistedErrorCount })
                : undefined
            }
            message={t("faults.advice")}
          />
        ) : null
      }
    />
  );
}
