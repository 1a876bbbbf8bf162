import { useTranslation } from "react-i18next";
import { useAppSelector } from "../../../../connected/runtime";
import { useAppNavigation } from "../../../../shared/navigation";
import type { Action } from "../../../../shared/ui";
import { selectJobs } from "../../../../store";
import { NO_MAP_FILTERS } from "../../selectors/mapFilters";
import type { MapFilters } from "../../selectors/mapFilters";

interface EmptyMapContent {
  title: string;
  message: string;
  action: Action;
}

/** What to say and offer when no job is shown. */
export function useEmptyMapContent(
  onFiltersChange: (filters: MapFilters) => void,
): EmptyMapContent {
  const { t } = useTranslation("map");
  const navigation = useAppNavigation();
  const hasJobs = useAppSelector((state) => selectJobs(state).length > 0);
  const cause = hasJobs ? "noMatches" : "noJobs";

  return {
    title: t(`${cause}.title`),
    message: t(`${cause}.message`),
    action: {
      label: t(`${cause}.action`),
      onPress: () =>
        hasJobs ? onFiltersChange(NO_MAP_FILTERS) : navigation.navigate("JobEditor", {}),
    },
  };
}
