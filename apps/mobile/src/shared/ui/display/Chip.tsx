import type { ReactElement } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { radius, spacing, useAppTheme, type IconName, type Tone } from "../../theme";
import { PillTarget } from "../controls/PillTarget";
import { AppText } from "../primitives/AppText";
import { Icon } from "../primitives/Icon";

interface ChipProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Chip({ label, tone = "neutral", icon, onPress, style }: ChipProps): ReactElement {
  const { tones } = useAppTheme();
  const chip = (
    <View style={[styles.chip, { backgroundColor: tones[tone].tint }, style]}>
      {icon && <Icon name={icon} size={15} tone={tone} />}
      <AppText variant="caption" tone={tone} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
  return onPress ? (
    <PillTarget aria-label={label} onPress={onPress}>
      {chip}
    </PillTarget>
  ) : (
    chip
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: "row",
    flexShrink: 1,
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radius.banner,
  },
  label: { flexShrink: 1 },
});
