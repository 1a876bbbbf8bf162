import { TEMPORARY_PASSWORD_DAYS } from "@meterway/domain";
import { millisecondsInDay } from "date-fns/constants";
import { buildUserEdit, getOutcome, sendRefresh, sendSignIn } from "../support/server/testActions";
import { createTestCompany, createTestEmail } from "../support/server/testCompany";
import type { TestCompany } from "../support/server/testCompany";
import { setUpTestServer } from "../support/server/testServer";

const NEW_PASSWORD = "Caffè al Porto 7";

const server = setUpTestServer();
let company: TestCompany;

beforeEach(async () => {
  company = await createTestCompany(server);
});

function sendNewUser(admin, email = createTestEmail()) {
  return admin
    .sendRequest("post", "/users")
    .send({ displayName: "Ida Berg", email, role: "technician" });
}

function sendPasswordChange(client, passwords = {}) {
  return client
    .sendRequest("post", "/auth/password")
    .send({ currentPassword: client.password, newPassword: NEW_PASSWORD, ...passwords });
}

function getSignInOutcome({ user }, password: string) {
  return getOutcome(sendSignIn(server.url, user.email, password));
}

describe("creating a user", () => {
  it("refuses an email in use, in any case", async () => {
    const email = company.technician.user.email.toUpperCase();

    expect(await getOutcome(sendNewUser(company.admin, email))).toBe("409 duplicate_email");
  });

  it("gives an email to one of two companies that request it at once", async () => {
    const admins = [company.admin, (await createTestCompany(server)).admin];
    const email = createTestEmail();

    const outcomes = await Promise.all(
      admins.map((admin) => getOutcome(sendNewUser(admin, email))),
    );

    expect(outcomes.sort()).toEqual(["201", "409 duplicate_email"]);
  });
});

describe("a temporary password", () => {
  it("expires unused after TEMPORARY_PASSWORD_DAYS", async () => {
    const { body } = await sendNewUser(company.admin);

    server.advanceClock((TEMPORARY_PASSWORD_DAYS + 1) * millisecondsInDay);

    expect(await getSignInOutcome(body, body.temporaryPassword)).toBe(
      "401 temporary_password_expired",
    );
  });

  it("stays valid once used", async () => {
    server.advanceClock((TEMPORARY_PASSWORD_DAYS + 1) * millisecondsInDay);

    expect(await getSignInOutcome(company.technician, company.technician.password)).toBe("200");
  });

  it("is accepted in capitals and with a trailing space", async () => {
    const typedPassword = `${company.technician.password.toUpperCase()} `;

    expect(await getSignInOutcome(company.technician, typedPassword)).toBe("200");
  });
});

describe("a password change", () => {
  it("replaces the old password", async () => {
    const { technician } = company;

    await sendPasswordChange(technician).expect(204);

    expect(await getSignInOutcome(technician, NEW_PASSWORD)).toBe("200");
    expect(await getSignInOutcome(technician, technician.password)).toBe("401 invalid_credentials");
  });

  it("sets a case-sensitive password", async () => {
    await sendPasswordChange(company.technician).expect(204);

    expect(await getSignInOutcome(company.technician, NEW_PASSWORD.toLowerCase())).toBe(
      "401 invalid_credentials",
    );
  });

  it("sets a password that matches either encoding of an accent", async () => {
    await sendPasswordChange(company.technician).expect(204);

    expect(await getSignInOutcome(company.technician, NEW_PASSWORD.normalize("NFD"))).toBe("200");
  });

  it("clears hasTemporaryPassword in the next pull", async () => {
    const { cursor } = await company.technician.pullChanges();

    await sendPasswordChange(company.technician).expect(204);

    expect((await company.technician.pullChanges(cursor)).users).toMatchObject([
      { hasTemporaryPassword: false },
    ]);
  });

  it("revokes only the user's other sessions", async () => {
    const secondPhone = await company.technician.addSession();

    await sendPasswordChange(company.technician).expect(204);

    expect(await getOutcome(sendRefresh(company.technician))).toBe("200");
    expect(await getOutcome(sendRefresh(secondPhone))).toBe("401 session_revoked");
  });

  it.each([
    [{ currentPassword: "wrong" }, "400 wrong_current_password"],
    [{ newPassword: "too short" }, "400 invalid_request"],
  ])("with %j is refused as %s and keeps the password", async (passwords, expectedOutcome) => {
    const { technician } = company;

    expect(await getOutcome(sendPasswordChange(technician, passwords))).toBe(expectedOutcome);
    expect(await getSignInOutcome(technician, technician.password)).toBe("200");
  });
});

describe("a password reset", () => {
  function sendPasswordReset({ user }) {
    return company.admin.sendRequest("post", `/users/${user.id}/password-reset`).expect(200);
  }

  it("replaces the password with a temporary one", async () => {
    await sendPasswordChange(company.technician).expect(204);

    const { body } = await sendPasswordReset(company.technician);

    expect(body.user.hasTemporaryPassword).toBe(true);
    expect(await getSignInOutcome(body, body.temporaryPassword)).toBe("200");
    expect(await getSignInOutcome(body, NEW_PASSWORD)).toBe("401 invalid_credentials");
  });

  it("revokes the user's sessions", async () => {
    await sendPasswordReset(company.technician);

    expect(await getOutcome(sendRefresh(company.technician))).toBe("401 session_revoked");
  });
});

describe("the last active admin", () => {
  it.each([{ active: false }, { role: "coordinator" }])("cannot be set to %j", async (payload) => {
    const { results } = await company.admin.pushItems(buildUserEdit(company.admin, payload));

    expect(results).toMatchObject([{ error: { code: "last_admin" } }]);
  });

  it("remains when two admins demote each other at once", async () => {
    const secondAdmin = await company.addUser("admin");

    await Promise.all([
      company.admin.pushItems(buildUserEdit(secondAdmin, { role: "coordinator" })),
      secondAdmin.pushItems(buildUserEdit(company.admin, { role: "coordinator" })),
    ]);

    const { users } = await company.coordinator.pullChanges();
    expect(users.filter(({ role }) => role === "admin")).toHaveLength(1);
  });
});

describe("user activity", () => {
  it("holds a sync time only for the users who have pulled", async () => {
    await company.technician.pullChanges();

    const { body } = await company.admin.sendRequest("get", "/users/activity");

    expect(body.activity).toHaveLength(3);
    expect(body.activity.filter(({ lastSyncAt }) => lastSyncAt !== null)).toMatchObject([
      { userId: company.technician.user.id },
    ]);
  });
});
