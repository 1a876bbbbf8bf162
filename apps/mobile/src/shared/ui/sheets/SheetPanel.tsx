import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Animated, KeyboardAvoidingView, Pressable, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { radius, sizes, spacing, useAppTheme } from "../../theme";
import { ScrollBody } from "../layout/ScrollBody";
import { useKeyboardVisible } from "../layout/useKeyboardVisible";
import { AppText } from "../primitives/AppText";
import { useSheetMotion } from "./useSheetMotion";

export interface SheetPanelProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** `scroll` fits the content. `fixed` is full height and unpadded, for an `ItemList`. */
  body?: "scroll" | "fixed";
  /** Pinned below the body, above the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
}

export function SheetPanel({
  title,
  subtitle,
  onClose,
  body = "scroll",
  footer,
  children,
}: SheetPanelProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const { translateY, dragHandlers } = useSheetMotion(onClose);
  const isKeyboardVisible = useKeyboardVisible();
  const panelStyle = {
    marginTop: insets.top + sizes.touchTarget,
    paddingBottom: isKeyboardVisible
      ? spacing.md
      : Math.max(insets.bottom + spacing.xs, spacing.xl),
    backgroundColor: colors.surface,
    transform: [{ translateY }],
  };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      onAccessibilityEscape={onClose}
      style={[styles.scrim, { backgroundColor: colors.scrim }]}
    >
      <Pressable
        role="button"
        aria-label={t("actions.dismiss")}
        onPress={() => onClose()}
        style={StyleSheet.absoluteFill}
      />
      <Animated.View style={[styles.panel, body === "fixed" && styles.fill, panelStyle]}>
        <View {...dragHandlers} style={styles.header}>
          <View style={[styles.handle, { backgroundColor: colors.outlineVariant }]} />
          <AppText variant="heading" role="heading" numberOfLines={3}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="secondary" numberOfLines={3}>
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {body === "scroll" ? (
          <ScrollBody
            alwaysBounceVertical={false}
            style={styles.scroll}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollBody>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrim: { flex: 1, alignItems: "center", justifyContent: "flex-end" },
  panel: {
    flexShrink: 1,
    width: "100%",
    maxWidth: sizes.maxSheetWidth,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  header: { paddingHorizontal: spacing.xl, paddingBottom: spacing.md },
  handle: {
    alignSelf: "center",
    width: 40,
    height: 4,
    marginTop: 10,
    marginBottom: spacing.xl,
    borderRadius: radius.pill,
  },
  scroll: { flexGrow: 0 },
  content: { paddingHorizontal: spacing.xl },
  footer: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingTop: spacing.md },
});
