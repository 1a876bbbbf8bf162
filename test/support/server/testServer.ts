import { startTemporaryServer } from "../../../dev/server/startTemporaryServer";

/** Starts the real server on a temporary database, with a clock that the test can move. */
export async function startTestServer(dependencies = {}) {
  let clockOffsetMs = 0;
  const getNow = () => new Date(Date.now() + clockOffsetMs);
  const server = await startTemporaryServer({ getNow, ...dependencies });
  return {
    ...server,
    getNow,
    advanceClock(durationMs: number) {
      clockOffsetMs += durationMs;
    },
    setClock(time: Date | string | number) {
      clockOffsetMs = new Date(time).getTime() - Date.now();
    },
    async queryRows(sql: string, values: unknown[] = []) {
      return (await server.context.pool.query(sql, values)).rows;
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** One server for the calling test file. Each test starts with the clock at the real time. */
export function setUpTestServer(dependencies = {}) {
  const server = {} as TestServer;
  beforeAll(async () => {
    Object.assign(server, await startTestServer(dependencies));
  });
  beforeEach(() => server.setClock(Date.now()));
  afterAll(() => server.stop());
  return server;
}
