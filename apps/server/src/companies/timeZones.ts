import { CodedError } from "@meterway/domain";
import type { Queryable } from "../db/pool";

/** Returns the exact spelling of a time zone that both PostgreSQL and JavaScript know. */
export async function resolveTimeZone(client: Queryable, name: string): Promise<string> {
  const { rows } = await client.query<{ name: string }>(
    "SELECT name FROM pg_timezone_names WHERE lower(name) = lower($1)",
    [name],
  );
  const timeZone = rows[0]?.name;
  if (timeZone === undefined) {
    throw new CodedError(
      "invalid_request",
      `Time zone "${name}" is not an IANA name such as Europe/Rome`,
    );
  }
  // Throws a RangeError for a name that only PostgreSQL knows, such as posix/Europe/Rome.
  new Intl.DateTimeFormat("en", { timeZone });
  return timeZone;
}
