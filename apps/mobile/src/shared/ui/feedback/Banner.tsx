import type { ReactElement } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { radius, spacing, useAppTheme, type IconName, type Tone } from "../../theme";
import type { Action } from "../controls/Button";
import { PillTarget } from "../controls/PillTarget";
import { AppText } from "../primitives/AppText";
import { Icon } from "../primitives/Icon";
import { useAnnouncement } from "./announcements";

const DEFAULT_ICONS: Partial<Record<Tone, IconName>> = {
  warning: "warning-amber",
  error: "error-outline",
  success: "check-circle",
};

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: Omit<Action, "icon">;
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  message,
  title,
  tone = "primary",
  icon = DEFAULT_ICONS[tone] ?? "info-outline",
  action,
  style,
}: BannerProps): ReactElement {
  const { tones } = useAppTheme();
  useAnnouncement(tone === "error" ? message : null);
  return (
    <View style={[styles.banner, { backgroundColor: tones[tone].tint }, style]}>
      <Icon name={icon} tone={tone} />
      <View
        accessible
        role={tone === "error" ? "alert" : undefined}
        aria-live="polite"
        style={styles.text}
      >
        {title ? (
          <AppText variant="bodyStrong" tone={tone}>
            {title}
          </AppText>
        ) : null}
        <AppText variant={title ? "body" : "callout"} tone={tone}>
          {message}
        </AppText>
      </View>
      {action && (
        <View style={styles.action}>
          <PillTarget onPress={action.onPress}>
            <AppText variant="calloutStrong" tone={tone} align="right" style={styles.actionLabel}>
              {action.label}
            </AppText>
          </PillTarget>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: 13,
    borderRadius: radius.banner,
  },
  text: { flex: 1, paddingVertical: spacing.md },
  action: { maxWidth: "40%" },
  actionLabel: { flexShrink: 1, textDecorationLine: "underline" },
});
