import { CodedError } from "@meterway/domain";
import type { User, UserActivityResponse } from "@meterway/domain";
import type { Caller } from "../auth/sessionQueries";
import type { DatabaseContext } from "../context";
import type { Queryable } from "../db/pool";
import { usersTable } from "../records/tables";

const LAST_SYNC_RESOLUTION_MS = 60_000;

type UserActivity = UserActivityResponse["activity"][number];

export async function getUser(client: Queryable, companyId: string, userId: string): Promise<User> {
  const [user] = await usersTable.selectByIds(client, companyId, [userId]);
  if (!user) {
    throw new CodedError("not_found", `No user with id ${userId} exists in the company`);
  }
  return user;
}

export async function listUserActivity(
  client: Queryable,
  companyId: string,
): Promise<UserActivity[]> {
  const { rows } = await client.query<UserActivity>(
    `SELECT id AS "userId", last_sync_at AS "lastSyncAt" FROM users WHERE company_id = $1`,
    [companyId],
  );
  return rows;
}

/** Stays off the change counter, and writes at most once a minute. */
export async function recordSyncTime(context: DatabaseContext, caller: Caller): Promise<void> {
  const now = context.getNow();
  const { lastSyncAt, user } = caller;
  if (lastSyncAt === null || now.getTime() - Date.parse(lastSyncAt) > LAST_SYNC_RESOLUTION_MS) {
    await context.pool.query(
      "UPDATE users SET last_sync_at = $3 WHERE company_id = $1 AND id = $2",
      [user.companyId, user.id, now],
    );
  }
}
