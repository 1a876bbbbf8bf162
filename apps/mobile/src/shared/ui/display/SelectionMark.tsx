import type { ReactElement } from "react";
import { useAppTheme } from "../../theme";
import { Icon } from "../primitives/Icon";

interface SelectionMarkProps {
  isSelected: boolean;
}

export function SelectionMark({ isSelected }: SelectionMarkProps): ReactElement {
  const { colors } = useAppTheme();

  return isSelected ? (
    <Icon name="check-circle" size={24} color={colors.primary} />
  ) : (
    <Icon name="radio-button-unchecked" size={24} tone="neutral" />
  );
}
