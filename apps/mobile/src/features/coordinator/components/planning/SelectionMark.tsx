import type { ReactElement } from "react";
import { useAppTheme } from "../../../../shared/theme";
import { Icon } from "../../../../shared/ui";

interface SelectionMarkProps {
  isSelected: boolean;
}

export function SelectionMark({ isSelected }: SelectionMarkProps): ReactElement {
  const { colors } = useAppTheme();
  return isSelected ? (
    <Icon name="check-box" size={24} color={colors.primary} />
  ) : (
    <Icon name="check-box-outline-blank" size={24} tone="neutral" />
  );
}
