import { replaceDatabaseName } from "../../dev/database/databases";
import { getOutcome, sendRefresh } from "../support/server/testActions";
import { TestClient } from "../support/server/TestClient";
import { createTestCompany } from "../support/server/testCompany";
import { setUpTestDeployment } from "../support/server/testDeployment";

const ADMIN_EMAIL = "clara@example.com";

const deployment = setUpTestDeployment();

function runCreateCompany(timeZone = "europe/rome") {
  return deployment.runScript("create-company", [
    "--name=Adige Metering",
    `--time-zone=${timeZone}`,
    "--admin-name=Clara Weiss",
    `--admin-email=${ADMIN_EMAIL}`,
  ]);
}

function getPrintedPassword({ stdout }) {
  return /\nTemporary password: (\S+)\n$/.exec(stdout)[1];
}

async function listCompanies() {
  return (await deployment.pool.query(`SELECT name, time_zone AS "timeZone" FROM companies`)).rows;
}

function buildFailure(expectedText: string) {
  return { exitCode: 1, stderr: expect.stringContaining(expectedText) };
}

describe("create-company", () => {
  it("creates a company on an empty database, and prints its admin's password last", async () => {
    const result = await runCreateCompany();

    const server = await deployment.startServerProcess();
    const admin = await TestClient.signIn(server.url, ADMIN_EMAIL, getPrintedPassword(result));
    expect(admin.user.role).toBe("admin");
    expect(await listCompanies()).toEqual([{ name: "Adige Metering", timeZone: "Europe/Rome" }]);
  });

  it("creates no company for an email in use", async () => {
    await runCreateCompany();

    expect(await runCreateCompany()).toMatchObject(buildFailure("already in use"));
    expect(await listCompanies()).toHaveLength(1);
  });

  it("names an unknown time zone", async () => {
    expect(await runCreateCompany("Europe/Verona")).toMatchObject(buildFailure("Europe/Verona"));
  });

  it("names a missing option", async () => {
    expect(await deployment.runScript("create-company")).toMatchObject(buildFailure("admin-email"));
  });
});

describe("reset-password", () => {
  it("prints a new password and revokes the user's sessions", async () => {
    const { admin } = await createTestCompany(await deployment.startServerProcess());

    admin.password = getPrintedPassword(
      await deployment.runScript("reset-password", ["--email", admin.user.email]),
    );

    expect(await getOutcome(sendRefresh(admin))).toBe("401 session_revoked");
    expect((await admin.addSession()).user.id).toBe(admin.user.id);
  });

  it("names an unknown email", async () => {
    expect(await deployment.runScript("reset-password", ["--email", ADMIN_EMAIL])).toMatchObject(
      buildFailure(ADMIN_EMAIL),
    );
  });
});

describe("finish-restore", () => {
  it("gives the next pull a new sync epoch", async () => {
    const { technician } = await createTestCompany(await deployment.startServerProcess());
    const { cursor, syncEpoch } = await technician.pullChanges();

    await deployment.runScript("finish-restore");

    expect((await technician.pullChanges(cursor)).syncEpoch).not.toBe(syncEpoch);
  });
});

describe("start", () => {
  it("names every missing setting in one line", async () => {
    const names = ["DATABASE_URL", "PUBLIC_URL", "TOKEN_SECRET", "MEDIA_DIRECTORY"];

    const result = await deployment.runScript(
      "start",
      [],
      Object.fromEntries(names.map((name) => [name, undefined])),
    );

    expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringMatching(names.join(".*")) });
  });

  it("refuses a short TOKEN_SECRET", async () => {
    expect(await deployment.runScript("start", [], { TOKEN_SECRET: "short" })).toMatchObject(
      buildFailure("TOKEN_SECRET"),
    );
  });

  it("names DATABASE_URL if it cannot connect", async () => {
    const DATABASE_URL = replaceDatabaseName(
      deployment.environment.DATABASE_URL,
      "meterway_test_missing",
    );

    expect(await deployment.runScript("start", [], { DATABASE_URL })).toMatchObject(
      buildFailure("DATABASE_URL"),
    );
  });

  it("fails if its port is in use", async () => {
    const PORT = new URL((await deployment.startServerProcess()).url).port;

    expect(await deployment.runScript("start", [], { PORT })).toMatchObject(
      buildFailure("EADDRINUSE"),
    );
  });
});
