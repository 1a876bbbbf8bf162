import {
  CodedError,
  getCalendarDate,
  parseInput,
  POSITION_INTERVAL_MS,
  positionRequestSchema,
} from "@meterway/domain";
import type { Position } from "@meterway/domain";
import { subMilliseconds } from "date-fns/subMilliseconds";
import type { Caller } from "../auth/sessionQueries";
import type { ServerContext } from "../context";

/** Two positions sent a full interval apart can arrive slightly closer together. */
const ARRIVAL_TOLERANCE_MS = 10_000;
const MAX_FIX_AGE_MS = 60 * 60_000;

/** Returns the time of the fix, or `now` if the phone's clock cannot be right. */
function getFixTime(reportedTime: string | undefined, now: Date): string {
  const fixTime = new Date(reportedTime ?? now);
  const isPlausible = subMilliseconds(now, MAX_FIX_AGE_MS) <= fixTime && fixTime <= now;
  return (isPlausible ? fixTime : now).toISOString();
}

/** Handles the `position` event and `POST /positions`. */
export async function recordPosition(
  context: ServerContext,
  { user, timeZone }: Caller,
  input: unknown,
): Promise<void> {
  const { lat, lng, accuracyM, at: reportedTime } = parseInput(positionRequestSchema, input);
  const now = context.getNow();
  const at = getFixTime(reportedTime, now);
  const throttleStart = subMilliseconds(now, POSITION_INTERVAL_MS - ARRIVAL_TOLERANCE_MS);
  const today = getCalendarDate(now, timeZone);

  const { rows } = await context.pool.query<{ isStored: boolean }>(
    `WITH stored AS (
       UPDATE shifts
       SET lat = $4, lng = $5, accuracy_m = $6, position_at = $7, position_received_at = $8
       WHERE company_id = $1 AND user_id = $2 AND shift_date = $3
         AND (position_received_at IS NULL OR position_received_at <= $9)
       RETURNING user_id
     )
     SELECT EXISTS (SELECT FROM stored) AS "isStored"
     FROM shifts WHERE company_id = $1 AND user_id = $2 AND shift_date = $3`,
    [user.companyId, user.id, today, lat, lng, accuracyM, at, now, throttleStart],
  );
  const [shift] = rows;
  if (!shift) {
    throw new CodedError("not_on_shift", `User ${user.id} is not on shift on ${today}`);
  }
  if (!shift.isStored) {
    throw new CodedError("rate_limited", `One position per ${POSITION_INTERVAL_MS} ms is stored`);
  }
  context.realtime.announcePosition(user.companyId, { userId: user.id, lat, lng, accuracyM, at });
}

export async function listPositions(
  context: ServerContext,
  { user, timeZone }: Caller,
): Promise<Position[]> {
  const { rows } = await context.pool.query<Position>(
    `SELECT user_id AS "userId", lat, lng, accuracy_m AS "accuracyM", position_at AS at
     FROM shifts WHERE company_id = $1 AND shift_date = $2 AND position_at IS NOT NULL`,
    [user.companyId, getCalendarDate(context.getNow(), timeZone)],
  );
  return rows;
}
