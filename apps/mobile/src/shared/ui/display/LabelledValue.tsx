import type { ReactElement } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import type { TextVariant, Tone } from "../../theme";
import { AppText } from "../primitives/AppText";

interface LabelledValueProps {
  label: string;
  value: string;
  variant?: TextVariant;
  tone?: Tone;
  align?: "left" | "right";
  style?: StyleProp<ViewStyle>;
}

export function LabelledValue({
  label,
  value,
  variant,
  tone,
  align,
  style,
}: LabelledValueProps): ReactElement {
  return (
    <View accessible style={[styles.block, style]}>
      <AppText variant="label" align={align}>
        {label}
      </AppText>
      <AppText selectable variant={variant} tone={tone} align={align}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { flexShrink: 1 },
});
