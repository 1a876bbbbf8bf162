import {
  useContext,
  useImperativeHandle,
  useRef,
  type ReactElement,
  type ReactNode,
  type Ref,
  type RefObject,
} from "react";
import { StyleSheet, View, type StyleProp, type TextInput, type ViewStyle } from "react-native";
import { spacing } from "../../theme";
import { ScrollContext } from "../layout/ScrollBody";
import { AppText } from "../primitives/AppText";
import { FieldError } from "./FieldError";

export interface FieldHandle {
  /** Scrolls to the field and focuses its input. react-hook-form calls it on the first error. */
  focus: () => void;
}

export interface FieldProps {
  label: string;
  /** Keeps `label` as the accessible name only, when a card's title already shows it. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<FieldHandle>;
}

interface FieldFrameProps extends FieldProps {
  inputRef?: RefObject<TextInput | null>;
  children: ReactNode;
}

/** Puts a label above a control, and its error or hint below. */
export function FieldFrame({
  label,
  hideLabel,
  hint,
  error,
  style,
  ref,
  inputRef,
  children,
}: FieldFrameProps): ReactElement {
  const scrollHandle = useContext(ScrollContext);
  const frameRef = useRef<View>(null);

  useImperativeHandle(
    ref,
    () => ({
      focus: () => {
        inputRef?.current?.focus();
        scrollHandle?.scrollToView(frameRef.current);
      },
    }),
    [inputRef, scrollHandle],
  );

  return (
    <View ref={frameRef} collapsable={false} style={[styles.frame, style]}>
      {!hideLabel && (
        <AppText variant="label" style={styles.text}>
          {label}
        </AppText>
      )}
      {children}
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? (
        <AppText variant="secondary" style={styles.text}>
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 7 },
  text: { paddingHorizontal: spacing.xs },
});
