import type { Assignment, CalendarDate } from "@meterway/domain";
import { useMemo } from "react";
import { shallowEqual } from "react-redux";
import { useAppSelector } from "../../../../connected/runtime";
import { selectCrews } from "../../../../store";
import { selectIndividualAssignees } from "../../selectors/planning";

export interface BoardAssignee {
  id: string;
  name: string;
  assignment: Assignment;
}

/** Lists every crew, then the technicians who have jobs of their own on any of `dates`. */
export function useBoardAssignees(dates: readonly CalendarDate[]): BoardAssignee[] {
  const crews = useAppSelector(selectCrews);
  const users = useAppSelector((state) => selectIndividualAssignees(state, dates), shallowEqual);
  return useMemo(
    () => [
      ...crews.map(({ id, name }) => ({ id, name, assignment: { crewId: id, assigneeId: null } })),
      ...users.map(({ id, displayName }) => ({
        id,
        name: displayName,
        assignment: { crewId: null, assigneeId: id },
      })),
    ],
    [crews, users],
  );
}
