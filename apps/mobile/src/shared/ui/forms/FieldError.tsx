import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { spacing } from "../../theme";
import { useAnnouncement } from "../feedback/announcements";
import { AppText } from "../primitives/AppText";
import { Icon } from "../primitives/Icon";
import { Row } from "../primitives/Row";

interface FieldErrorProps {
  message: string;
}

export function FieldError({ message }: FieldErrorProps): ReactElement {
  useAnnouncement(message);
  return (
    <Row gap={spacing.xs} align="flex-start" style={styles.row}>
      <Icon name="error-outline" size={16} tone="error" />
      <AppText variant="label" tone="error" role="alert" aria-live="polite" style={styles.message}>
        {message}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.xs },
  message: { flex: 1 },
});
