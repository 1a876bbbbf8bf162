import { Fragment, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../theme";
import { Banner } from "../feedback/Banner";
import { OptionRow, type Option, type OptionValue } from "./OptionRow";
import { SearchableOptions } from "./SearchableOptions";
import { Sheet } from "./Sheet";

const MIN_SEARCHABLE_OPTION_COUNT = 10;

interface OptionSheetProps<Value extends OptionValue> {
  visible: boolean;
  title: string;
  subtitle?: string;
  options: readonly Option<Value>[];
  /** Omit it for a menu of actions, which has no check marks. */
  value?: Value | null;
  /** Called after `onClose`. */
  onSelect: (value: Value) => void;
  onClose: () => void;
}

export function OptionSheet<Value extends OptionValue>({
  options,
  value,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  const { t } = useTranslation();

  function renderOption(option: Option<Value>): ReactElement {
    return (
      <OptionRow
        option={option}
        selected={value === undefined ? undefined : option.value === value}
        onPress={() => {
          sheetProps.onClose();
          onSelect(option.value);
        }}
      />
    );
  }

  if (options.length >= MIN_SEARCHABLE_OPTION_COUNT) {
    return (
      <Sheet {...sheetProps} body="fixed">
        <SearchableOptions options={options} renderOption={renderOption} />
      </Sheet>
    );
  }
  return (
    <Sheet {...sheetProps}>
      <View role="radiogroup" style={styles.options}>
        {options.map((option) => (
          <Fragment key={String(option.value)}>{renderOption(option)}</Fragment>
        ))}
        {options.length === 0 && <Banner tone="neutral" message={t("states.noOptions")} />}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
});
