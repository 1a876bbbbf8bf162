import type { ReactElement, Ref } from "react";
import { ChipRow, FieldFrame, FilterChip } from "../../../../shared/ui";
import type { FieldHandle } from "../../../../shared/ui";
import { toggleValues } from "../../hooks/toggleValues";

interface ChipsFieldProps<Value> {
  label: string;
  /** When given, a first chip with this label toggles every option. */
  allLabel?: string;
  options: readonly { value: Value; label: string }[];
  value: Value[];
  onChange: (value: Value[]) => void;
  error?: string;
  ref?: Ref<FieldHandle>;
}

/** A multiple choice. */
export function ChipsField<Value extends string | number>({
  allLabel,
  options,
  value,
  onChange,
  ...frameProps
}: ChipsFieldProps<Value>): ReactElement {
  const areAllSelected = options.every((option) => value.includes(option.value));

  function toggleOptions(optionValues: Value[]): void {
    onChange([...toggleValues(value, optionValues)]);
  }

  return (
    <FieldFrame {...frameProps}>
      <ChipRow>
        {allLabel ? (
          <FilterChip
            label={allLabel}
            selected={areAllSelected}
            onPress={() => toggleOptions(options.map((option) => option.value))}
          />
        ) : null}
        {options.map((option) => (
          <FilterChip
            key={option.value}
            label={option.label}
            selected={value.includes(option.value)}
            onPress={() => toggleOptions([option.value])}
          />
        ))}
      </ChipRow>
    </FieldFrame>
  );
}
