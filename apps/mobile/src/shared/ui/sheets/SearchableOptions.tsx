import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { createSearchMatcher, joinDetails } from "../../format";
import { spacing } from "../../theme";
import { EmptyState } from "../feedback/EmptyState";
import { SearchField } from "../forms/SearchField";
import { ItemList } from "../layout/ItemList";
import type { Option, OptionValue } from "./OptionRow";

interface SearchableOptionsProps<Value extends OptionValue> {
  options: readonly Option<Value>[];
  renderOption: (option: Option<Value>) => ReactElement;
}

export function SearchableOptions<Value extends OptionValue>({
  options,
  renderOption,
}: SearchableOptionsProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState("");
  const matchesQuery = createSearchMatcher(query);

  return (
    <>
      <View style={styles.search}>
        <SearchField placeholder={t("actions.search")} value={query} onChangeText={setQuery} />
      </View>
      <ItemList
        data={options.filter((option) =>
          matchesQuery(joinDetails(option.label, option.description)),
        )}
        keyExtractor={(option) => String(option.value)}
        renderItem={({ item }) => renderOption(item)}
        ListEmptyComponent={<EmptyState icon="search-off" title={t("states.noMatches")} />}
        contentContainerStyle={styles.list}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.xl, paddingBottom: spacing.md },
  list: { paddingHorizontal: spacing.xl, paddingBottom: 0 },
});
