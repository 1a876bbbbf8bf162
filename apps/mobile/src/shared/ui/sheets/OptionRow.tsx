import type { ReactElement } from "react";
import type { IconName, Tone } from "../../theme";
import { IconTile } from "../display/IconTile";
import { ListRow } from "../display/ListRow";

export type OptionValue = string | number | null;

export interface Option<Value extends OptionValue> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
  tone?: Tone;
  disabled?: boolean;
}

interface OptionRowProps {
  option: Option<OptionValue>;
  selected: boolean | undefined;
  onPress: () => void;
}

export function OptionRow({ option, selected, onPress }: OptionRowProps): ReactElement {
  return (
    <ListRow
      variant="inset"
      title={option.label}
      subtitle={option.description}
      leading={option.icon && <IconTile icon={option.icon} tone={option.tone ?? "primary"} />}
      selected={selected}
      selectionRole="radio"
      disabled={option.disabled}
      onPress={onPress}
    />
  );
}
