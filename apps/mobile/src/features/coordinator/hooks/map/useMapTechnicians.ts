import { useEffect, useMemo, useState } from "react";
import { useAppSelector, useCommands } from "../../../../connected/runtime";
import { useFormatters } from "../../../../shared/format";
import { selectCompany, selectPositions, selectUsers } from "../../../../store";
import { listLocatedTechnicians } from "../../selectors/mapTechnicians";
import type { LocatedTechnician } from "../../selectors/mapTechnicians";

const AGE_REFRESH_INTERVAL_MS = 20_000;

export interface MapTechnician extends LocatedTechnician {
  ageText: string;
}

/** The technicians who share their position, of the crew or technician `assignedTo` if given. */
export function useMapTechnicians(assignedTo: string | null): MapTechnician[] {
  const { formatAge } = useFormatters();
  const { getTimestamp } = useCommands();
  const users = useAppSelector(selectUsers);
  const positions = useAppSelector(selectPositions);
  const { timeZone } = useAppSelector(selectCompany);
  const [now, setNow] = useState(getTimestamp);

  useEffect(() => {
    const timer = setInterval(() => setNow(getTimestamp()), AGE_REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [getTimestamp]);

  return useMemo(
    () =>
      listLocatedTechnicians(users, positions, { assignedTo, now, timeZone }).map((technician) => ({
        ...technician,
        ageText: formatAge(technician.position.at, now),
      })),
    [assignedTo, formatAge, now, positions, timeZone, users],
  );
}
