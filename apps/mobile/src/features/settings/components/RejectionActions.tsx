import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useCommandRunner } from "../../../connected/requests/useCommandRunner";
import { useCommands } from "../../../connected/runtime";
import { Button, Row } from "../../../shared/ui";

/** What the discard confirmation says and does. */
export interface DiscardRequest {
  message: string;
  discardEntry: () => Promise<void>;
}

interface RejectionActionsProps {
  /** The outbox item's or the file's id. */
  entryId: string;
  onEdit?: () => Promise<void>;
  onDiscard: () => void;
}

export function RejectionActions({
  entryId,
  onEdit,
  onDiscard,
}: RejectionActionsProps): ReactElement {
  const { t } = useTranslation(["sync", "common"]);
  const { retryItem } = useCommands();
  const runCommand = useCommandRunner();

  return (
    <Row wrap>
      <Button
        variant="tonal"
        label={t("retry")}
        style={styles.button}
        onPress={() => runCommand(() => retryItem(entryId))}
      />
      {onEdit && (
        <Button
          variant="tonal"
          label={t("common:actions.edit")}
          style={styles.button}
          onPress={onEdit}
        />
      )}
      <Button
        variant="dangerTonal"
        label={t("discard.action")}
        style={styles.button}
        onPress={onDiscard}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
