import type { BottomTabNavigationOptions } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { radius, spacing, useAppTheme } from "../../theme";
import { AppText } from "../primitives/AppText";
import { Touchable } from "../primitives/Touchable";

const MAX_BADGE_COUNT = 99;

interface TabBarItemProps {
  label: string;
  renderIcon: BottomTabNavigationOptions["tabBarIcon"];
  badge: BottomTabNavigationOptions["tabBarBadge"];
  selected: boolean;
  onPress: () => void;
}

export function TabBarItem({
  label,
  renderIcon,
  badge,
  selected,
  onPress,
}: TabBarItemProps): ReactElement {
  const { colors } = useAppTheme();
  const color = selected ? colors.onPrimaryContainer : colors.onSurfaceVariant;

  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={selected}
      accessibilityHint={badge ? String(badge) : undefined}
      onPress={onPress}
      style={[styles.item, selected && { backgroundColor: colors.primaryContainer }]}
    >
      {renderIcon?.({ focused: selected, color, size: 23 })}
      <AppText
        variant="caption"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.15}
      >
        {label}
      </AppText>
      {badge ? (
        <View style={[styles.badge, { backgroundColor: colors.primary }]}>
          <AppText variant="caption" color={colors.onPrimary} allowFontScaling={false}>
            {Number(badge) > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badge}
          </AppText>
        </View>
      ) : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xxs,
    minHeight: 53,
    borderRadius: 20,
  },
  badge: {
    position: "absolute",
    top: 3,
    left: "53%",
    alignItems: "center",
    minWidth: 16,
    paddingHorizontal: 3,
    borderRadius: radius.pill,
  },
});
