import { useState } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAppSelector } from "../../../../connected/runtime";
import { joinDetails, useFormatters } from "../../../../shared/format";
import { ChipRow, FilterChip, SearchField } from "../../../../shared/ui";
import { selectClosedJobsByStatus, selectReviewTagCounts } from "../../selectors/reviewEntries";
import type { ReviewFilter, ReviewTag } from "../../selectors/reviewEntries";

interface ReviewFiltersProps {
  filter: ReviewFilter;
  onChange: (filter: ReviewFilter) => void;
}

/** The search field opens from a chip, which leaves a small phone more room for the reports. */
export function ReviewFilters({ filter, onChange }: ReviewFiltersProps): ReactElement | null {
  const { t } = useTranslation(["review", "common"]);
  const { formatCount } = useFormatters();
  const hasJobs = useAppSelector(
    (state) => selectClosedJobsByStatus(state)[filter.status].length > 0,
  );
  const tagCounts = useAppSelector((state) => selectReviewTagCounts(state, filter));
  const [isSearching, setIsSearching] = useState(false);
  if (!hasJobs) {
    return null;
  }

  const labels: Record<ReviewTag, string> = {
    ...t("common:noAccessReason", { returnObjects: true }),
    ...t("common:outcome", { returnObjects: true }),
    ...t("common:reviewFlag", { returnObjects: true }),
    flagged: t("list.flagged"),
    second_report: t("visits.secondReport"),
  };

  function toggleSearch(): void {
    setIsSearching(!isSearching);
    onChange({ ...filter, query: "" });
  }

  return (
    <>
      <ChipRow overflow="scroll">
        <FilterChip
          iconOnly
          icon="search"
          label={t("list.openSearch")}
          selected={isSearching}
          onPress={toggleSearch}
        />
        <FilterChip
          label={t("list.all")}
          selected={filter.tag === null}
          onPress={() => onChange({ ...filter, tag: null })}
        />
        {tagCounts.map(({ tag, entryCount }) => (
          <FilterChip
            key={tag}
            label={joinDetails(labels[tag], formatCount(entryCount))}
            selected={tag === filter.tag}
            onPress={() => onChange({ ...filter, tag: tag === filter.tag ? null : tag })}
          />
        ))}
      </ChipRow>
      {isSearching && (
        <SearchField
          autoFocus
          placeholder={t("list.search")}
          value={filter.query}
          onChangeText={(query) => onChange({ ...filter, query })}
        />
      )}
    </>
  );
}
