import { useContext, useRef, useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from "react-native";
import { spacing, typography, useAppTheme, type IconName } from "../../theme";
import type { Action } from "../controls/Button";
import { IconButton } from "../controls/IconButton";
import { ScrollContext } from "../layout/ScrollBody";
import { Icon } from "../primitives/Icon";
import { FieldFrame, type FieldProps } from "./FieldFrame";
import { useAutoFocus } from "./useAutoFocus";
import { FIELD_PADDING, useFieldBoxStyle } from "./useFieldBoxStyle";

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, "style"> {
  icon?: IconName;
  /** Inside the box, before the text: a register name. */
  leading?: ReactNode;
  /** Inside the box, after the text: a unit. */
  trailing?: ReactNode;
  /** An icon button at the end of the box. With `secureTextEntry`, it is the reveal button. */
  action?: Required<Action>;
  textVariant?: "input" | "monoSmall" | "mono" | "monoLarge";
  boxStyle?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  style,
  ref,
  icon,
  leading,
  trailing,
  action,
  textVariant = "input",
  boxStyle,
  autoFocus = false,
  secureTextEntry,
  textAlign,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const inputRef = useRef<TextInput>(null);
  const scrollHandle = useContext(ScrollContext);
  const hasNativeAutoFocus = useAutoFocus(inputRef, autoFocus);
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const baseBoxStyle = useFieldBoxStyle({ isFocused, hasError: Boolean(error) });
  // A line height shifts the text of a single-line input on iOS.
  const { lineHeight, ...font } = typography[textVariant];
  const color = inputProps.editable === false ? colors.onSurfaceVariant : colors.onSurface;
  const revealAction: Required<Action> = {
    icon: isRevealed ? "visibility-off" : "visibility",
    label: t(isRevealed ? "fields.hidePassword" : "fields.showPassword"),
    onPress: () => setIsRevealed(!isRevealed),
  };
  const boxAction = secureTextEntry ? revealAction : action;

  return (
    <FieldFrame
      label={label}
      hideLabel={hideLabel}
      hint={hint}
      error={error}
      style={style}
      ref={ref}
      inputRef={inputRef}
    >
      <View style={[baseBoxStyle, boxStyle]}>
        {icon && <Icon name={icon} tone="neutral" />}
        {leading}
        <TextInput
          ref={inputRef}
          aria-label={label}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.onSurfaceVariant}
          cursorColor={colors.primary}
          autoFocus={hasNativeAutoFocus}
          // iOS adds this button to the number pads, which have no return key.
          inputAccessoryViewButtonLabel={t("actions.done")}
          secureTextEntry={secureTextEntry && !isRevealed}
          autoCapitalize={secureTextEntry ? "none" : undefined}
          autoCorrect={secureTextEntry ? false : undefined}
          onFocus={(event) => {
            setIsFocused(true);
            scrollHandle?.setFocusedInput(inputRef.current);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            font,
            inputProps.multiline && styles.multiline,
            { color, textAlign },
          ]}
          {...inputProps}
        />
        {trailing}
        {boxAction && <IconButton variant="plain" style={styles.action} {...boxAction} />}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  // The box draws the focus ring, so the input has no outline of its own.
  input: {
    flex: 1,
    alignSelf: "stretch",
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, maxHeight: 180, textAlignVertical: "top" },
  action: { marginRight: -FIELD_PADDING },
});
