import { IMPORT_FIELDS, MAX_IMPORT_FILE_BYTES, MAX_IMPORT_ROW_COUNT } from "@meterway/domain";
import type { Contract } from "@meterway/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { RequestFailureBanner } from "../../../../connected/requests/RequestFailureBanner";
import { useAppSelector, useCommands } from "../../../../connected/runtime";
import { useFormatters } from "../../../../shared/format";
import {
  AppText,
  Banner,
  Button,
  Card,
  Chip,
  IconTile,
  ListRow,
  Row,
  Screen,
  StackHeader,
} from "../../../../shared/ui";
import type { PressHandler } from "../../../../shared/ui";
import { selectIsOffline } from "../../../../store";
import { formatContractName } from "../../hooks/contracts/formatContractName";

interface ImportIntroProps {
  contract: Contract;
  refusedByteCount: number | null;
  onPickFile: PressHandler;
}

export function ImportIntro({
  contract,
  refusedByteCount,
  onPickFile,
}: ImportIntroProps): ReactElement {
  const { t } = useTranslation(["importing", "common"]);
  const { formatByteSize } = useFormatters();
  const { syncNow } = useCommands();
  const isOffline = useAppSelector(selectIsOffline);
  const isClosed = contract.status === "closed";
  const maxSize = formatByteSize(MAX_IMPORT_FILE_BYTES);

  return (
    <Screen
      header={<StackHeader title={t("title")} subtitle={formatContractName(contract)} />}
      actionBar={
        <>
          {isClosed && <Banner tone="warning" message={t("common:errors.contract_closed")} />}
          {isOffline && (
            <RequestFailureBanner
              errorCode="network"
              offlineMessage={t("failure.offline")}
              onRetry={() => void syncNow()}
            />
          )}
          {refusedByteCount !== null && (
            <Banner
              tone="error"
              message={t("failure.tooLarge", { size: formatByteSize(refusedByteCount), maxSize })}
            />
          )}
          <Button
            icon="upload-file"
            label={t("actions.chooseFile")}
            disabled={isOffline || isClosed}
            onPress={onPickFile}
          />
        </>
      }
    >
      <Card>
        <ListRow
          variant="plain"
          leading={<IconTile icon="table-view" tone="primary" />}
          title={t("intro.fileTitle")}
          subtitle={t("intro.fileMessage", { maxRowCount: MAX_IMPORT_ROW_COUNT, maxSize })}
        />
        <ListRow
          variant="plain"
          leading={<IconTile icon="fact-check" tone="primary" />}
          title={t("intro.previewTitle")}
          subtitle={t("intro.previewMessage")}
        />
        <ListRow
          variant="plain"
          leading={<IconTile icon="wifi" tone="primary" />}
          title={t("intro.connectionTitle")}
          subtitle={t("intro.connectionMessage")}
        />
      </Card>
      <Card title={t("columns.title")}>
        <AppText tone="neutral">{t("intro.columnsMessage")}</AppText>
        <Row wrap>
          {IMPORT_FIELDS.map((field) => (
            <Chip
              key={field}
              label={t(`fields.${field}`)}
              tone={field === "address" ? "primary" : "neutral"}
            />
          ))}
        </Row>
      </Card>
    </Screen>
  );
}
