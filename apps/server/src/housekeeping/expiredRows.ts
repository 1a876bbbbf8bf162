import { subDays } from "date-fns/subDays";
import type { DatabaseContext } from "../context";

/** An item repeated after this long is decided again, which changes nothing for a stored report. */
export const PROCESSED_ITEM_DAYS = 60;
export const CONFLICT_LOG_DAYS = 365;

export async function deleteExpiredRows({
  pool,
  getNow,
  realtime,
}: DatabaseContext): Promise<void> {
  const now = getNow();
  await pool.query("DELETE FROM sessions WHERE expires_at <= $1", [now]);
  await pool.query("DELETE FROM rate_limits WHERE expire <= $1", [now.getTime()]);
  await pool.query("DELETE FROM processed_items WHERE processed_at < $1", [
    subDays(now, PROCESSED_ITEM_DAYS),
  ]);
  await pool.query("DELETE FROM conflicts WHERE created_at < $1", [
    subDays(now, CONFLICT_LOG_DAYS),
  ]);
  const endedShifts = await pool.query<{ companyId: string; userId: string }>(
    `DELETE FROM shifts USING companies
     WHERE companies.id = company_id AND shift_date < ($1::timestamptz AT TIME ZONE time_zone)::date
     RETURNING company_id AS "companyId", user_id AS "userId"`,
    [now],
  );
  for (const { companyId, userId } of endedShifts.rows) {
    realtime?.announceShiftEnd(companyId, userId);
  }
}
