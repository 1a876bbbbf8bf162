import { useTranslation } from "react-i18next";
import { useAppSelector } from "../../../../connected/runtime";
import { useAppNavigation } from "../../../../shared/navigation";
import type { Action } from "../../../../shared/ui";
import { selectJobs } from "../../../../store";

interface EmptyMapContent {
  title: string;
  message: string;
  action: Action;
}

/** What to say and offer when no job is shown. */
export function useEmptyMapContent(onClearFilters: () => void): EmptyMapContent {
  const { t } = useTranslation("map");
  const navigation = useAppNavigation();
  const hasJobs = useAppSelector((state) => selectJobs(state).length > 0);
  const cause = hasJobs ? "noMatches" : "noJobs";

  return {
    title: t(`${cause}.title`),
    message: t(`${cause}.message`),
    action: {
      label: t(`${cause}.action`),
      onPress: () => (hasJobs ? onClearFilters() : navigation.navigate("JobEditor", {})),
    },
  };
}
