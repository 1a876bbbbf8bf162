import { TEMPORARY_PASSWORD_DAYS } from "@meterway/domain";
import type { User } from "@meterway/domain";
import { addDays } from "date-fns/addDays";
import type { Queryable } from "../db/pool";
import type { CompanyWrite } from "../records/runCompanyWrite";
import { saveRecords } from "../records/saveRecords";
import { usersTable } from "../records/tables";

interface Credentials {
  passwordHash: string;
  passwordExpiresAt: string | null;
}

export interface Account extends Credentials {
  user: User;
}

/** Searches every company, because an email alone identifies an account. */
export async function findAccountByEmail(
  client: Queryable,
  email: string,
): Promise<Account | undefined> {
  const { rows } = await client.query<User & Credentials>(
    `SELECT ${usersTable.selectList},
       password_hash AS "passwordHash", expires_at AS "passwordExpiresAt"
     FROM users JOIN credentials ON credentials.user_id = users.id
     WHERE email = $1`,
    [email],
  );
  if (!rows[0]) {
    return undefined;
  }
  const { passwordHash, passwordExpiresAt, ...user } = rows[0];
  return { passwordHash, passwordExpiresAt, user };
}

/** Stores `user` with a new password, which expires unused if `user.hasTemporaryPassword`. */
export async function saveAccount(
  write: CompanyWrite,
  user: User,
  passwordHash: string,
): Promise<void> {
  await saveRecords(write, { user: [user] });
  const expiresAt = user.hasTemporaryPassword ? addDays(write.now, TEMPORARY_PASSWORD_DAYS) : null;
  await write.client.query(
    `INSERT INTO credentials (user_id, password_hash, expires_at) VALUES ($1, $2, $3)
     ON CONFLICT (user_id) DO UPDATE SET password_hash = $2, expires_at = $3`,
    [user.id, passwordHash, expiresAt],
  );
}
