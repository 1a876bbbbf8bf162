import type { ReactElement, ReactNode } from "react";
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { DISABLED_OPACITY, radius, sizes, spacing, useAppTheme } from "../../theme";
import { Icon } from "../primitives/Icon";
import { Row } from "../primitives/Row";
import { Touchable } from "../primitives/Touchable";
import { SelectionMark } from "./SelectionMark";
import { TitleBlock, type TitleBlockProps } from "./TitleBlock";

/** `trailing` wraps below the title when it would leave the title less than this width. */
const MIN_TITLE_WIDTH = 108;
const MIN_LONG_TITLE_WIDTH = 170;
const LONG_TITLE_LENGTH = 36;

interface ListRowProps extends TitleBlockProps {
  leading?: ReactNode;
  trailing?: ReactNode;
  footer?: ReactNode;
  /** `surface` is for the screen background; `inset` and `plain` are for cards and sheets. */
  variant?: "surface" | "inset" | "plain";
  chevron?: boolean;
  /** When defined, the row shows a check mark or an empty circle, and has `selectionRole`. */
  selected?: boolean;
  selectionRole?: "checkbox" | "radio";
  disabled?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
  "aria-label"?: string;
  style?: StyleProp<ViewStyle>;
}

export function ListRow({
  leading,
  trailing,
  footer,
  variant = "surface",
  chevron,
  selected,
  selectionRole = "checkbox",
  disabled,
  onPress,
  onLongPress,
  "aria-label": ariaLabel,
  style,
  ...titleProps
}: ListRowProps): ReactElement {
  const { colors } = useAppTheme();
  const { fontScale } = useWindowDimensions();
  const minTitleWidth =
    titleProps.title.length > LONG_TITLE_LENGTH ? MIN_LONG_TITLE_WIDTH : MIN_TITLE_WIDTH;
  const isSelectable = selected !== undefined;
  const backgroundColor = {
    surface: colors.surface,
    inset: colors.surfaceVariant,
    plain: "transparent",
  }[variant];
  const borderColor = selected ? colors.primary : backgroundColor;
  const rowStyle = [
    styles.row,
    variant === "plain" ? styles.plain : styles.filled,
    disabled && styles.disabled,
    { backgroundColor, borderColor },
    style,
  ];
  const content = (
    <>
      <Row gap={spacing.md}>
        {leading}
        <Row wrap style={styles.main}>
          <Row style={[styles.titles, { flexBasis: minTitleWidth * fontScale }]}>
            <TitleBlock {...titleProps} />
          </Row>
          {trailing ? (
            <Row gap={10} style={styles.trailing}>
              {trailing}
            </Row>
          ) : null}
        </Row>
        {chevron && <Icon name="chevron-right" tone="neutral" />}
        {isSelectable && <SelectionMark isSelected={selected} />}
      </Row>
      {footer}
    </>
  );

  if (!onPress) {
    return (
      <View aria-label={ariaLabel} style={rowStyle}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      role={isSelectable ? selectionRole : "button"}
      aria-label={ariaLabel}
      aria-checked={selected}
      disabled={disabled}
      onPress={onPress}
      onLongPress={onLongPress}
      style={rowStyle}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: "center", gap: 10 },
  filled: {
    minHeight: sizes.control,
    paddingHorizontal: 13,
    paddingVertical: 11,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  plain: { minHeight: sizes.touchTarget },
  disabled: { opacity: DISABLED_OPACITY },
  main: { flex: 1 },
  titles: { flexGrow: 1, flexShrink: 1 },
  trailing: { maxWidth: "100%" },
});
