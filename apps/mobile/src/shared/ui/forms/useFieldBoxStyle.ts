import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { radius, sizes, useAppTheme } from "../../theme";

export const FIELD_PADDING = 14;

interface FieldState {
  isFocused: boolean;
  hasError: boolean;
}

/** Returns the outlined box that text, select and date fields share. */
export function useFieldBoxStyle({ isFocused, hasError }: FieldState): StyleProp<ViewStyle> {
  const { colors } = useAppTheme();
  return [
    styles.box,
    isFocused
      ? { backgroundColor: colors.surface, borderColor: colors.primary }
      : { backgroundColor: colors.surfaceVariant, borderColor: colors.outlineVariant },
    hasError && { borderColor: colors.error },
  ];
}

const styles = StyleSheet.create({
  box: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    minHeight: sizes.control,
    paddingHorizontal: FIELD_PADDING,
    borderWidth: 1.5,
    borderRadius: radius.control,
  },
});
