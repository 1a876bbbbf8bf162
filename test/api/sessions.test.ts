import { DISABLED_GRACE_PERIOD_DAYS, signInResponseSchema } from "@meterway/domain";
import { millisecondsInDay, millisecondsInHour } from "date-fns/constants";
import jwt from "jsonwebtoken";
import {
  addPendingMedia,
  buildJobEdit,
  buildUserEdit,
  disableUser,
  getOutcome,
  revokeSessions,
  sendRefresh,
  sendSignIn,
  startPartialPush,
} from "../support/server/testActions";
import { buildReportItem, createTestCompany, createTestEmail } from "../support/server/testCompany";
import type { TestCompany } from "../support/server/testCompany";
import { setUpTestServer } from "../support/server/testServer";

const server = setUpTestServer();
let company: TestCompany;

beforeEach(async () => {
  company = await createTestCompany(server);
});

function getPullOutcome(client) {
  return getOutcome(client.sendRequest("get", "/sync/pull"));
}

describe("sign-in", () => {
  it("returns tokens, the user and the company, and no other field", async () => {
    const { user, password } = company.technician;

    const { body } = await sendSignIn(server.url, user.email, password);

    expect(body).toEqual(signInResponseSchema.parse(body));
    expect(body).toMatchObject({ user: { id: user.id }, company: { id: company.id } });
  });

  it("ignores the case and outer spaces of the email", async () => {
    const { user, password } = company.technician;

    const request = sendSignIn(server.url, ` ${user.email.toUpperCase()} `, password);

    expect(await getOutcome(request)).toBe("200");
  });

  it("answers a wrong password like an unknown account", async () => {
    const { status, body } = await sendSignIn(server.url, createTestEmail(), "wrong");

    const response = await sendSignIn(server.url, company.technician.user.email, "wrong");

    expect(status).toBe(401);
    expect(response).toMatchObject({ status, body });
  });

  it("reveals a disabled account only to its password", async () => {
    const { user, password } = company.technician;
    await disableUser(company, company.technician);

    expect(await getOutcome(sendSignIn(server.url, user.email, password))).toBe(
      "403 account_disabled",
    );
    expect(await getOutcome(sendSignIn(server.url, user.email, "wrong"))).toBe(
      "401 invalid_credentials",
    );
  });

  it("stores neither the password nor the refresh token", async () => {
    const { user, password, refreshToken } = company.technician;

    const [{ storedText }] = await server.queryRows(
      `SELECT concat(credentials, sessions, encode(refresh_token_hash, 'escape')) AS "storedText"
       FROM credentials JOIN sessions USING (user_id) WHERE user_id = $1`,
      [user.id],
    );

    expect(storedText).not.toContain(password);
    expect(storedText).not.toContain(refreshToken);
  });
});

describe("an access token", () => {
  it("expires within an hour", async () => {
    server.advanceClock(millisecondsInHour);

    expect(await getPullOutcome(company.technician)).toBe("401 invalid_token");
  });

  it.each([
    ["another secret", "another secret", "HS256"],
    ["no signature", "", "none"],
  ])("is refused with %s", async (_name, secret, algorithm) => {
    const { technician } = company;

    technician.accessToken = jwt.sign(jwt.decode(technician.accessToken), secret, { algorithm });

    expect(await getPullOutcome(technician)).toBe("401 invalid_token");
  });

  it("loses its role as soon as its user is demoted", async () => {
    await company.admin.applyItems(buildUserEdit(company.coordinator, { role: "technician" }));

    expect(await getOutcome(company.coordinator.sendRequest("get", "/positions"))).toBe(
      "403 forbidden",
    );
  });
});

describe("a session", () => {
  it("ends after 30 days without a refresh", async () => {
    server.advanceClock(31 * millisecondsInDay);

    expect(await getOutcome(sendRefresh(company.technician))).toBe("401 session_revoked");
  });

  it("is extended by each refresh", async () => {
    server.advanceClock(20 * millisecondsInDay);
    await company.technician.refreshAccessToken();
    server.advanceClock(20 * millisecondsInDay);

    await company.technician.refreshAccessToken();

    expect(await getPullOutcome(company.technician)).toBe("200");
  });

  it("ends alone at sign-out", async () => {
    const secondPhone = await company.technician.addSession();

    await company.technician.sendRequest("post", "/auth/logout").expect(204);

    expect(await getPullOutcome(company.technician)).toBe("401 session_revoked");
    expect(await getPullOutcome(secondPhone)).toBe("200");
  });

  it("ends on every phone when an admin signs the user out everywhere", async () => {
    const secondPhone = await company.technician.addSession();

    await revokeSessions(company, company.technician);

    expect(await getPullOutcome(company.technician)).toBe("401 session_revoked");
    expect(await getOutcome(sendRefresh(secondPhone))).toBe("401 session_revoked");
  });
});

describe("a disabled user", () => {
  it("pushes a report during the grace period, and receives no record", async () => {
    const item = buildReportItem(await company.addJob());
    await disableUser(company, company.technician);

    const reply = await company.technician.pushItems(item);

    expect(reply).toMatchObject({
      results: [{ status: "applied" }],
      jobs: [],
      sites: [],
      reports: [],
    });
  });

  it("refreshes and uploads on the last day of the grace period", async () => {
    const media = await addPendingMedia(company);
    await disableUser(company, company.technician);
    server.advanceClock((DISABLED_GRACE_PERIOD_DAYS - 0.5) * millisecondsInDay);

    await company.technician.refreshAccessToken();

    expect(await getOutcome(company.technician.uploadMedia(media))).toBe("200");
  });

  it("cannot refresh after the grace period, which a later edit does not restart", async () => {
    await disableUser(company, company.technician);
    server.advanceClock((DISABLED_GRACE_PERIOD_DAYS + 0.5) * millisecondsInDay);
    await company.admin.refreshAccessToken();

    await company.admin.applyItems(buildUserEdit(company.technician, { displayName: "A. Ruiz" }));

    expect(await getOutcome(sendRefresh(company.technician))).toBe("403 account_disabled");
  });

  it("has no grace period once signed out everywhere", async () => {
    await disableUser(company, company.technician);

    await revokeSessions(company, company.technician);

    expect(await getOutcome(sendRefresh(company.technician))).toBe("401 session_revoked");
  });

  it("has an office edit logged instead of applied, even if its request began earlier", async () => {
    const job = await company.addJob();
    const push = await startPartialPush(company.coordinator, buildJobEdit(job, { order: 7 }));
    await disableUser(company, company.coordinator);

    await push.finish();

    expect(await company.admin.pullChanges()).toMatchObject({
      jobs: [{ order: job.order }],
      conflicts: [{ kind: "account_disabled" }],
    });
  });

  it("regains access when enabled again", async () => {
    await disableUser(company, company.technician);

    await company.admin.applyItems(buildUserEdit(company.technician, { active: true }));

    expect(await getPullOutcome(company.technician)).toBe("200");
  });
});
