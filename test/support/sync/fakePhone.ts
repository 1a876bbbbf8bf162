import type { Role } from "@meterway/domain";
import { buildPullReply, buildPushReply, FakeApi } from "../../../dev/standins/fakeApi";
import { buildCompany, buildContract, buildJob, buildSite, buildUser, TEST_NOW } from "../builders";
import { TestPhone } from "./TestPhone";

export const PUSH = "POST /sync/push";
export const PULL = "GET /sync/pull";
export const UPLOAD = "POST /media";
export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;
export const PHOTO = Uint8Array.of(1, 2, 3);
export const CREDENTIALS = { email: "ana@example.com", password: "any password" };
export const FULL_SYNC = { isFullSync: true, isFullSyncStart: true };

// Importing this module puts the test file on fake timers that start at TEST_NOW.
beforeEach(() => jest.useFakeTimers({ now: new Date(TEST_NOW) }));
afterAll(() => jest.useRealTimers());

/** A phone on the fake API, signed in and holding `jobCount` of its user's jobs for today. */
export async function createFakePhone({ role = "technician" as Role, jobCount = 1 } = {}) {
  const user = buildUser({ role });
  const contract = buildContract();
  const sites = Array.from({ length: jobCount }, () => buildSite());
  const jobs = sites.map((site, order) =>
    buildJob({ siteId: site.id, contractId: contract.id, assigneeId: user.id, order }),
  );
  const api = new FakeApi({ user, company: buildCompany() });
  const phone = new TestPhone(api);

  /** Syncs with one pull page for each of `pages`. */
  async function pullPages(...pages: Parameters<typeof buildPullReply>[0][]) {
    api.queueReplies(PULL, ...pages.map((page) => () => buildPullReply(page)));
    await phone.sync();
  }

  /** Syncs with a push reply that rejects the item at `rejectedIndex` and applies the others. */
  async function rejectItem(rejectedIndex = 0) {
    const rejection = { status: "rejected", error: { code: "invalid_report", message: "Refused" } };
    api.queueReplies(PUSH, (request) => {
      const results = request.body.items.map(({ id }, index) =>
        index === rejectedIndex ? { id, ...rejection } : { id, status: "applied" },
      );
      return buildPushReply(request, { results });
    });
    await phone.sync();
  }

  await phone.runtime.signIn(CREDENTIALS);
  await pullPages({ ...FULL_SYNC, users: [user], contracts: [contract], sites, jobs });
  api.requests.length = 0;
  return {
    phone,
    api,
    user,
    jobs,
    job: jobs[0],
    site: sites[0],
    pullPages,
    rejectItem,
    ...phone.services,
  };
}
