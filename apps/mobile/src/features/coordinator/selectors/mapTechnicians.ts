import { getCalendarDate, POSITION_INTERVAL_MS } from "@meterway/domain";
import type { Position, User } from "@meterway/domain";

/** Two missed updates. */
const STALE_POSITION_AGE_MS = 3 * POSITION_INTERVAL_MS;

export interface LocatedTechnician {
  user: User;
  position: Position;
  isStale: boolean;
}

interface TechnicianQuery {
  /** The id of a crew or of a technician. Null matches everyone. */
  assignedTo: string | null;
  now: string;
  timeZone: string;
}

/** In the order of `users`. A shift ends at midnight, so an earlier day's position is left out. */
export function listLocatedTechnicians(
  users: readonly User[],
  positions: readonly Position[],
  { assignedTo, now, timeZone }: TechnicianQuery,
): LocatedTechnician[] {
  const positionsByUserId = new Map(positions.map((position) => [position.userId, position]));
  const today = getCalendarDate(now, timeZone);

  return users
    .filter(({ id, crewIds }) => !assignedTo || id === assignedTo || crewIds.includes(assignedTo))
    .flatMap((user) => {
      const position = positionsByUserId.get(user.id);
      if (!position || !user.active || getCalendarDate(position.at, timeZone) < today) {
        return [];
      }
      const ageMs = Date.parse(now) - Date.parse(position.at);
      return { user, position, isStale: ageMs > STALE_POSITION_AGE_MS };
    });
}
