import { getCalendarDate } from "@meterway/domain";
import type { User } from "@meterway/domain";
import type { Caller } from "../auth/sessionQueries";
import type { DatabaseContext } from "../context";

export async function startShift(
  context: DatabaseContext,
  { user, timeZone }: Caller,
): Promise<void> {
  await context.pool.query(
    `INSERT INTO shifts (company_id, user_id, shift_date) VALUES ($1, $2, $3)
     ON CONFLICT (company_id, user_id) DO UPDATE
     SET shift_date = $3, lat = NULL, lng = NULL, accuracy_m = NULL,
       position_at = NULL, position_received_at = NULL
     WHERE shifts.shift_date <> $3`,
    [user.companyId, user.id, getCalendarDate(context.getNow(), timeZone)],
  );
}

/** Deletes the user's last position too. */
export async function endShift(context: DatabaseContext, user: User): Promise<void> {
  const result = await context.pool.query(
    "DELETE FROM shifts WHERE company_id = $1 AND user_id = $2",
    [user.companyId, user.id],
  );
  if (result.rowCount === 1) {
    context.realtime?.announceShiftEnd(user.companyId, user.id);
  }
}
