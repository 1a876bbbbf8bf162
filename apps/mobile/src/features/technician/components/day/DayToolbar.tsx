import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useAppSelector } from "../../../../connected/runtime";
import { useAppNavigation } from "../../../../shared/navigation";
import { spacing } from "../../../../shared/theme";
import { ChipRow, FilterChip, Row } from "../../../../shared/ui";
import { DAY_FILTERS } from "../../selectors/dayEntries";
import type { DayFilter } from "../../selectors/dayEntries";
import { selectDayProgress } from "../../selectors/stops";

/** The invisible part of a chip's touch target, above and below the chip. */
const TARGET_OVERHANG = 6;

interface DayToolbarProps {
  filter: DayFilter;
  onFilterChange: (filter: DayFilter) => void;
}

export function DayToolbar({ filter, onFilterChange }: DayToolbarProps): ReactElement {
  const { t } = useTranslation(["myDay", "common"]);
  const navigation = useAppNavigation();
  const { totalCount, closedCount } = useAppSelector(selectDayProgress);
  const jobCounts = { all: totalCount, open: totalCount - closedCount, closed: closedCount };

  return (
    <Row gap={0} align="flex-start" style={styles.toolbar}>
      <View style={styles.filters}>
        <ChipRow>
          {DAY_FILTERS.map((name) => (
            <FilterChip
              key={name}
              label={t(`filters.${name}`, { jobCount: jobCounts[name] })}
              selected={name === filter}
              onPress={() => onFilterChange(name)}
            />
          ))}
        </ChipRow>
      </View>
      <FilterChip
        iconOnly
        icon="search"
        label={t("common:actions.search")}
        onPress={() => navigation.navigate("DaySearch")}
      />
      <FilterChip
        iconOnly
        icon="map"
        label={t("map.title")}
        onPress={() => navigation.navigate("DayMap")}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  toolbar: { marginVertical: -TARGET_OVERHANG, marginRight: -spacing.xs },
  filters: { flex: 1, paddingVertical: TARGET_OVERHANG },
});
