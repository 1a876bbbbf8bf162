import { randomUUID } from "node:crypto";
import type { User } from "@meterway/domain";
import { addDays } from "date-fns/addDays";
import type { DatabaseContext } from "../context";
import type { Queryable } from "../db/pool";
import { usersTable } from "../records/tables";
import { hashRefreshToken } from "./tokens";

/** A session ends when it has not been refreshed for this long. */
const SESSION_IDLE_DAYS = 30;

interface SessionDetails {
  sessionId: string;
  disabledAt: string | null;
  lastSyncAt: string | null;
  /** The company's. */
  timeZone: string;
  changeSeq: number;
  syncEpoch: string;
}

/** A live session, with the current state of its user and company. */
export interface Caller extends SessionDetails {
  user: User;
}

const SESSION_CONDITIONS = {
  byId: "sessions.id = $2",
  byIds: "sessions.id = ANY($2)",
  byRefreshToken: "sessions.refresh_token_hash = $2",
};

async function selectCallers(
  context: DatabaseContext,
  conditionName: keyof typeof SESSION_CONDITIONS,
  value: unknown,
): Promise<Caller[]> {
  const { rows } = await context.pool.query<User & SessionDetails>({
    name: `select_callers_${conditionName}`,
    text: `
      SELECT ${usersTable.selectList}, sessions.id AS "sessionId",
        disabled_at AS "disabledAt", last_sync_at AS "lastSyncAt", time_zone AS "timeZone",
        companies.change_seq AS "changeSeq", sync_epoch AS "syncEpoch"
      FROM sessions
      JOIN users ON users.id = sessions.user_id
      JOIN companies ON companies.id = users.company_id
      WHERE sessions.expires_at > $1 AND ${SESSION_CONDITIONS[conditionName]}`,
    values: [context.getNow(), value],
  });
  return rows.map((row) => {
    const { sessionId, disabledAt, lastSyncAt, timeZone, changeSeq, syncEpoch, ...user } = row;
    return { sessionId, disabledAt, lastSyncAt, timeZone, changeSeq, syncEpoch, user };
  });
}

export async function findCallerBySessionId(
  context: DatabaseContext,
  sessionId: string,
): Promise<Caller | undefined> {
  return (await selectCallers(context, "byId", sessionId))[0];
}

export async function findCallerByRefreshToken(
  context: DatabaseContext,
  refreshToken: string,
): Promise<Caller | undefined> {
  return (await selectCallers(context, "byRefreshToken", hashRefreshToken(refreshToken)))[0];
}

export function listCallers(context: DatabaseContext, sessionIds: string[]): Promise<Caller[]> {
  return selectCallers(context, "byIds", sessionIds);
}

/** Returns the session's id, or undefined if the password has changed since `passwordHash` was verified. */
export async function insertSession(
  context: DatabaseContext,
  session: { userId: string; passwordHash: string; refreshToken: string },
): Promise<string | undefined> {
  // Locks the user before the credentials, as a password change does, so that the two cannot deadlock.
  const { rows } = await context.pool.query<{ id: string }>(
    `WITH used_credentials AS (
       UPDATE credentials SET expires_at = NULL
       WHERE user_id = (SELECT id FROM users WHERE id = $2 FOR KEY SHARE) AND password_hash = $3
       RETURNING user_id
     )
     INSERT INTO sessions (id, user_id, refresh_token_hash, expires_at)
     SELECT $1, user_id, $4, $5 FROM used_credentials
     RETURNING id`,
    [
      randomUUID(),
      session.userId,
      session.passwordHash,
      hashRefreshToken(session.refreshToken),
      addDays(context.getNow(), SESSION_IDLE_DAYS),
    ],
  );
  return rows[0]?.id;
}

export async function extendSession(context: DatabaseContext, sessionId: string): Promise<void> {
  await context.pool.query("UPDATE sessions SET expires_at = $2 WHERE id = $1", [
    sessionId,
    addDays(context.getNow(), SESSION_IDLE_DAYS),
  ]);
}

export async function deleteSession(client: Queryable, sessionId: string): Promise<void> {
  await client.query("DELETE FROM sessions WHERE id = $1", [sessionId]);
}

export async function deleteUserSessions(
  client: Queryable,
  userId: string,
  keptSessionId: string | null = null,
): Promise<void> {
  await client.query("DELETE FROM sessions WHERE user_id = $1 AND id IS DISTINCT FROM $2", [
    userId,
    keptSessionId,
  ]);
}
