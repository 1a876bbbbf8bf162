import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { FilterChip, Row, TitleBlock } from "../../../../shared/ui";

interface ChoiceRowProps {
  label: string;
  valueText: string;
  onPress: () => void;
}

/** A label beside a chip that opens a picker. */
export function ChoiceRow({ label, valueText, onPress }: ChoiceRowProps): ReactElement {
  return (
    <Row>
      <TitleBlock title={label} titleVariant="body" />
      <Row style={styles.value}>
        <FilterChip
          dropdown
          label={valueText}
          aria-label={`${label}: ${valueText}`}
          onPress={onPress}
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  value: { maxWidth: "56%" },
});
