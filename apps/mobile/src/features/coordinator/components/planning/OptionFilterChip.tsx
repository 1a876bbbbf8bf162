import { useState } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FilterChip, OptionSheet } from "../../../../shared/ui";
import type { Option } from "../../../../shared/ui";

interface OptionFilterChipProps<Value extends string> {
  label: string;
  options: readonly Option<Value>[];
  /** Null filters nothing. */
  value: Value | null;
  onChange: (value: Value | null) => void;
}

export function OptionFilterChip<Value extends string>({
  label,
  options,
  value,
  onChange,
}: OptionFilterChipProps<Value>): ReactElement {
  const { t } = useTranslation("planning");
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <FilterChip
        dropdown
        label={options.find((option) => option.value === value)?.label ?? label}
        selected={value !== null}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet<Value | null>
        visible={isOpen}
        title={label}
        options={[{ value: null, label: t("search.any") }, ...options]}
        value={value}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
