import type { ReactElement, ReactNode, Ref } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { radius, spacing, useAppTheme } from "../../theme";
import { AppText } from "../primitives/AppText";
import { Row } from "../primitives/Row";
import { Touchable } from "../primitives/Touchable";

interface CardProps extends ViewProps {
  title?: string;
  /** Shown opposite `title`. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Set only on a card without `onPress`. */
  ref?: Ref<View>;
}

export function Card({
  title,
  trailing,
  onPress,
  ref,
  style,
  children,
  ...viewProps
}: CardProps): ReactElement {
  const { colors, shadows } = useAppTheme();
  const cardStyle = [
    styles.card,
    { backgroundColor: colors.surface, boxShadow: shadows.card },
    style,
  ];
  const content = (
    <>
      {title ? (
        <Row wrap justify="space-between">
          <AppText variant="rowTitle" role="heading" style={styles.title}>
            {title}
          </AppText>
          {trailing}
        </Row>
      ) : null}
      {children}
    </>
  );

  return onPress ? (
    <Touchable {...viewProps} onPress={onPress} style={cardStyle}>
      {content}
    </Touchable>
  ) : (
    <View {...viewProps} ref={ref} style={cardStyle}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg, borderRadius: radius.card },
  title: { flexShrink: 1 },
});
