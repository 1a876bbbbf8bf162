import { BottomTabBarHeightCallbackContext } from "@react-navigation/bottom-tabs";
import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { useContext } from "react";
import type { ReactElement } from "react";
import { Animated, StyleSheet, View } from "react-native";
import { radius, sizes, spacing, useAppTheme } from "../../theme";
import { TabBarItem } from "./TabBarItem";
import { useKeyboardVisible } from "./useKeyboardVisible";

interface TabBarProps extends BottomTabBarProps {
  /** A button beside the tabs. */
  action?: ReactElement;
}

/**
 * Pass as `tabBar={(props) => <TabBar {...props} />}`. Reads `title`, `tabBarIcon`, `tabBarBadge`
 * and the selected tab's `tabBarStyle`.
 */
export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
  action,
}: TabBarProps): ReactElement | null {
  const { colors, shadows } = useAppTheme();
  const isKeyboardVisible = useKeyboardVisible();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const selectedRoute = state.routes[state.index];

  function selectTab(route: (typeof state.routes)[number]): void {
    const event = navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
    if (!event.defaultPrevented) {
      navigation.navigate(route.name, route.params);
    }
  }

  if (isKeyboardVisible) {
    return null;
  }
  return (
    <Animated.View
      onLayout={({ nativeEvent }) => reportHeight?.(nativeEvent.layout.height)}
      style={[
        styles.container,
        { paddingBottom: Math.max(insets.bottom, spacing.md), backgroundColor: colors.background },
        selectedRoute && descriptors[selectedRoute.key]?.options.tabBarStyle,
      ]}
    >
      <View
        role="tablist"
        style={[styles.bar, { backgroundColor: colors.surface, boxShadow: shadows.card }]}
      >
        {state.routes.map((route, index) => {
          const options = descriptors[route.key]?.options;
          return (
            <TabBarItem
              key={route.key}
              label={options?.title ?? route.name}
              renderIcon={options?.tabBarIcon}
              badge={options?.tabBarBadge}
              selected={index === state.index}
              onPress={() => selectTab(route)}
            />
          );
        })}
      </View>
      {action}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexDirection: "row",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
  },
  bar: {
    flex: 1,
    flexDirection: "row",
    maxWidth: sizes.maxSheetWidth,
    padding: 6,
    borderRadius: radius.bar,
  },
});
