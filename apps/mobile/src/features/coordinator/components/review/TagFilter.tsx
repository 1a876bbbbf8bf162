import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAppSelector } from "../../../../connected/runtime";
import { joinDetails, useFormatters } from "../../../../shared/format";
import { ChipRow, FilterChip } from "../../../../shared/ui";
import { selectReviewTagCounts } from "../../selectors/reviewEntries";
import type { ReviewFilter, ReviewTag } from "../../selectors/reviewEntries";

interface TagFilterProps {
  filter: ReviewFilter;
  onSelectTag: (tag: ReviewTag | null) => void;
}

export function TagFilter({ filter, onSelectTag }: TagFilterProps): ReactElement | null {
  const { t } = useTranslation(["review", "common"]);
  const { formatCount } = useFormatters();
  const tagCounts = useAppSelector((state) => selectReviewTagCounts(state, filter));
  if (tagCounts.length === 0) {
    return null;
  }
  const labels: Record<ReviewTag, string> = {
    ...t("common:noAccessReason", { returnObjects: true }),
    ...t("common:outcome", { returnObjects: true }),
    ...t("common:reviewFlag", { returnObjects: true }),
    flagged: t("list.flagged"),
    second_report: t("visits.secondReport"),
  };

  return (
    <ChipRow overflow="scroll">
      <FilterChip
        label={t("list.all")}
        selected={filter.tag === null}
        onPress={() => onSelectTag(null)}
      />
      {tagCounts.map(({ tag, entryCount }) => (
        <FilterChip
          key={tag}
          label={joinDetails(labels[tag], formatCount(entryCount))}
          selected={tag === filter.tag}
          onPress={() => onSelectTag(tag === filter.tag ? null : tag)}
        />
      ))}
    </ChipRow>
  );
}
