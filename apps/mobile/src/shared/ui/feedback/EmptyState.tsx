import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { spacing, type IconName, type Tone } from "../../theme";
import { Button, type Action } from "../controls/Button";
import { IconTile } from "../display/IconTile";
import { useIsWindowShort } from "../layout/useIsWindowShort";
import { AppText } from "../primitives/AppText";

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** Says what to do next. */
  message?: string;
  tone?: Tone;
  action?: Action;
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  tone = "primary",
  action,
  children,
}: EmptyStateProps): ReactElement {
  const isWindowShort = useIsWindowShort();
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} size={isWindowShort ? 64 : 96} />
      <AppText variant="heading" role="heading" align="center" style={styles.title}>
        {title}
      </AppText>
      {message ? (
        <AppText tone="neutral" align="center" style={styles.message}>
          {message}
        </AppText>
      ) : null}
      {action && <Button variant="tonal" {...action} style={styles.action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 10,
    padding: spacing.lg,
  },
  title: { marginTop: spacing.sm },
  message: { maxWidth: 310 },
  action: { marginTop: spacing.xs, paddingHorizontal: spacing.xl },
});
