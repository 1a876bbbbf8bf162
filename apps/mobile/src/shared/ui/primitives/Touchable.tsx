import type { ReactElement } from "react";
import type { ViewProps } from "react-native";
import { TouchableRipple } from "react-native-paper";

interface TouchableProps extends ViewProps {
  onPress: () => void;
  onLongPress?: () => void;
  disabled?: boolean;
}

/** A pressable surface whose pressed feedback is clipped to its border radius. */
export function Touchable({
  role = "button",
  onPress,
  children,
  ...viewProps
}: TouchableProps): ReactElement {
  return (
    <TouchableRipple {...viewProps} borderless role={role} onPress={() => onPress()}>
      <>{children}</>
    </TouchableRipple>
  );
}
