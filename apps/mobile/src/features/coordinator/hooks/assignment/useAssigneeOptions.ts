import type { Assignment, CalendarDate } from "@meterway/domain";
import { useTranslation } from "react-i18next";
import { shallowEqual } from "react-redux";
import { useAppSelector } from "../../../../connected/runtime";
import { joinDetails } from "../../../../shared/format";
import type { Option } from "../../../../shared/ui";
import { selectCrews } from "../../../../store";
import { selectActiveTechnicians, selectStaffedAssigneeIds } from "../../selectors/company";
import { selectWorkdayLoad } from "../../selectors/planning";

/** `value` is the id of the crew or technician. */
export interface AssigneeOption extends Option<string> {
  assignment: Assignment;
}

/** Lists the crews, then the active technicians, with their job counts on `plannedDate` if given. */
export function useAssigneeOptions(plannedDate?: CalendarDate): AssigneeOption[] {
  const { t } = useTranslation(["planning", "common"]);
  const crews = useAppSelector(selectCrews);
  const technicians = useAppSelector(selectActiveTechnicians);
  const staffedIds = useAppSelector(selectStaffedAssigneeIds);
  const options = [
    ...crews.map((crew): AssigneeOption => ({
      value: crew.id,
      label: crew.name,
      description: joinDetails(
        t("assignee.crew"),
        !staffedIds.has(crew.id) && t("assignee.unstaffed"),
      ),
      icon: "groups",
      assignment: { crewId: crew.id, assigneeId: null },
    })),
    ...technicians.map((technician): AssigneeOption => ({
      value: technician.id,
      label: technician.displayName,
      description: t("common:role.technician"),
      icon: "person",
      tone: "info",
      assignment: { crewId: null, assigneeId: technician.id },
    })),
  ];
  const jobCounts = useAppSelector(
    (state) =>
      plannedDate &&
      options.map(({ assignment }) => selectWorkdayLoad(state, { ...assignment, plannedDate })),
    shallowEqual,
  );

  if (!jobCounts) {
    return options;
  }
  return options.map((option, index) => {
    const count = jobCounts[index];
    const loadText = count ? t("jobCount", { count }) : t("noJobs");
    return { ...option, description: joinDetails(option.description, loadText) };
  });
}
