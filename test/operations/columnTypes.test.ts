import { readSnapshot } from "../../apps/server/src/db/transactions";
import { setUpTestServer } from "../support/server/testServer";

const server = setUpTestServer();

function selectTimestamp(timestamp: string, sessionTimeZone: string) {
  return readSnapshot(server.context.pool, async (client) => {
    await client.query("SELECT set_config('TimeZone', $1, true)", [sessionTimeZone]);
    return (await client.query("SELECT $1::timestamptz AS value", [timestamp])).rows[0].value;
  });
}

describe.each(["UTC", "Asia/Kolkata", "America/Denver"])("with PostgreSQL in %s", (timeZone) => {
  it.each(["2027-03-01T08:00:00.000Z", "2027-03-01T08:00:00.500Z", "2027-03-01T23:59:59.042Z"])(
    "reads the timestamp %s unchanged",
    async (timestamp) => {
      expect(await selectTimestamp(timestamp, timeZone)).toBe(timestamp);
    },
  );
});
