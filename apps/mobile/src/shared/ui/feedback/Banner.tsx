import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { radius, spacing, useAppTheme, type IconName, type Tone } from "../../theme";
import type { Action } from "../controls/Button";
import { PillTarget } from "../controls/PillTarget";
import { AppText } from "../primitives/AppText";
import { Icon } from "../primitives/Icon";
import { Row } from "../primitives/Row";
import { useAnnouncement } from "./announcements";

/** The action wraps below the text when it would leave the text less than this width. */
const MIN_TEXT_WIDTH = 165;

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
}

export function Banner({
  message,
  title,
  tone = "primary",
  icon = DEFAULT_ICONS[tone] ?? "info-outline",
  action,
}: BannerProps): ReactElement {
  const { tones } = useAppTheme();
  const { fontScale } = useWindowDimensions();
  useAnnouncement(tone === "error" ? message : null);
  return (
    <View style={[styles.banner, { backgroundColor: tones[tone].tint }]}>
      <Icon name={icon} tone={tone} />
      <Row wrap style={styles.content}>
        <View
          accessible
          role={tone === "error" ? "alert" : undefined}
          aria-live="polite"
          style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}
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
              <AppText variant="calloutStrong" tone={tone} style={styles.actionLabel}>
                {action.label}
              </AppText>
            </PillTarget>
          </View>
        )}
      </Row>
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
  content: { flex: 1, paddingVertical: spacing.md },
  text: { flexGrow: 1, flexShrink: 1 },
  // Cancels the invisible part of the touch target.
  action: { maxWidth: "100%", marginVertical: -14 },
  actionLabel: { flexShrink: 1, textDecorationLine: "underline" },
});
