import { useState, type ReactElement } from "react";
import { Icon } from "../primitives/Icon";
import type { Option, OptionValue } from "../sheets/OptionRow";
import { OptionSheet } from "../sheets/OptionSheet";
import { PickerField, type PickerAppearanceProps } from "./PickerField";

interface SelectFieldProps<Value extends OptionValue> extends PickerAppearanceProps {
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function SelectField<Value extends OptionValue>({
  options,
  value,
  onChange,
  ...fieldProps
}: SelectFieldProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...fieldProps}
        valueText={options.find((option) => option.value === value)?.label}
        trailing={<Icon name="expand-more" />}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        visible={isOpen}
        title={fieldProps.label}
        options={options}
        value={value}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
