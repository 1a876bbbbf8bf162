import { JOB_STATUSES, REVIEW_FLAGS } from "@meterway/domain";
import { TestClient } from "../../test/support/server/TestClient";
import { startTestServer } from "../../test/support/server/testServer";
import type { TestServer } from "../../test/support/server/testServer";
import { DEMO_LOGINS } from "./logins";
import { prepareDemoCompany } from "./prepareDemoCompany";
import { seedDemoCompany } from "./seedDemoCompany";

describe.each([
  ["seeded just after midnight on a Sunday", "2027-03-28T00:01+01:00", "2027-03-28T00:01+01:00"],
  ["seeded five days earlier", "2027-03-24T15:00+01:00", "2027-03-29T06:00+02:00"],
])("the demo company, %s", (_description, seedTime, launchTime) => {
  let server: TestServer;

  async function pullAs({ email, password }) {
    return (await TestClient.signIn(server.url, email, password)).pullChanges();
  }

  beforeAll(async () => {
    server = await startTestServer();
    server.setClock(seedTime);
    await seedDemoCompany(server.context, { timeZone: "Europe/Rome" });
    server.advanceClock(Date.parse(launchTime) - Date.parse(seedTime));
    await prepareDemoCompany(server.context);
  });
  afterAll(() => server.stop());

  it("gives the technician 14 stops today, of which the seventh is next", async () => {
    const { jobs } = await pullAs(DEMO_LOGINS.technician);

    const stops = jobs
      .filter(({ plannedDate }) => launchTime.startsWith(plannedDate))
      .sort((first, second) => first.order - second.order);
    expect(stops).toHaveLength(14);
    expect(stops.findIndex(({ reportId }) => reportId === null)).toBe(6);
  });

  it("ends the earlier visits of 18 Alder Street at a reading of 5000", async () => {
    const { sites } = await pullAs(DEMO_LOGINS.technician);

    expect(sites.find(({ address }) => address === "18 Alder Street")).toMatchObject({
      lastReading: 5000,
      lastVisit: { unapprovedReportId: null },
    });
  });

  it("has jobs in every status", async () => {
    const { jobs } = await pullAs(DEMO_LOGINS.coordinator);

    expect(new Set(jobs.map(({ status }) => status))).toEqual(new Set(JOB_STATUSES));
  });

  it("has reports with every review flag", async () => {
    const { reports } = await pullAs(DEMO_LOGINS.coordinator);

    expect(new Set(reports.flatMap(({ reviewFlags }) => reviewFlags))).toEqual(
      new Set(REVIEW_FLAGS),
    );
  });

  it("has no report from the future", async () => {
    const [row] = await server.queryRows("SELECT max(closed_at) AS latest FROM reports");

    expect(Date.parse(row.latest)).toBeLessThanOrEqual(server.getNow().getTime());
  });
});
