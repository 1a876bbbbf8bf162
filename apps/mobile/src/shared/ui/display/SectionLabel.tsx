import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { spacing } from "../../theme";
import { AppText } from "../primitives/AppText";

interface SectionLabelProps {
  children: ReactNode;
}

export function SectionLabel({ children }: SectionLabelProps): ReactElement {
  return (
    <AppText variant="label" role="heading" style={styles.label}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: spacing.xs, paddingTop: spacing.xs },
});
