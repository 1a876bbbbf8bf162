import { hasAssignment } from "@meterway/domain";
import type { Assignment } from "@meterway/domain";
import { useTranslation } from "react-i18next";
import { useAppSelector } from "../../../../connected/runtime";
import { selectCrewsById, selectUsersById } from "../../../../store";

/** Returns a function that names an assignment: its crew, else its technician, else "Unassigned". */
export function useAssigneeName(): (assignment: Assignment) => string {
  const { t } = useTranslation(["planning", "common"]);
  const crews = useAppSelector(selectCrewsById);
  const users = useAppSelector(selectUsersById);

  return (assignment) => {
    if (!hasAssignment(assignment)) {
      return t("common:jobStatus.unassigned");
    }
    return (
      crews.get(assignment.crewId ?? "")?.name ??
      users.get(assignment.assigneeId ?? "")?.displayName ??
      t("assignee.unknown")
    );
  };
}
