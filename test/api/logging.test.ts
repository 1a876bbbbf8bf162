import { pino } from "pino";
import supertest from "supertest";
import { buildMediaLink } from "../../apps/server/src/media/mediaLinks";
import { addPendingMedia } from "../support/server/testActions";
import { createTestCompany } from "../support/server/testCompany";
import type { TestCompany } from "../support/server/testCompany";
import { setUpTestServer } from "../support/server/testServer";
import { setUpSockets } from "../support/server/testSockets";
import { waitUntil } from "../support/server/waitUntil";

const NEW_PASSWORD = "a new secret password";

let logText = "";
const server = setUpTestServer({
  logger: pino({ level: "debug" }, { write: (line) => (logText += line) }),
});
const connectSocket = setUpSockets();
let company: TestCompany;

beforeEach(async () => {
  logText = "";
  company = await createTestCompany(server);
});

/** Returns the log once every earlier request is in it. */
async function readLog() {
  await supertest(server.url).get("/health");
  await waitUntil(() => logText.includes("/health"));
  return logText;
}

function sendPasswordChange() {
  return company.admin
    .sendRequest("post", "/auth/password")
    .send({ currentPassword: company.admin.password, newPassword: NEW_PASSWORD });
}

describe("the log", () => {
  it("holds the method, path and status of each request as JSON", async () => {
    const entries = (await readLog())
      .trim()
      .split("\n")
      .map((line) => JSON.parse(line));

    expect(entries.at(-1)).toMatchObject({
      req: { method: "GET", path: "/health" },
      res: { statusCode: 200 },
    });
  });

  it("holds no token or password", async () => {
    const { admin } = company;
    await admin.refreshAccessToken();
    await connectSocket(admin);
    await admin
      .sendRequest("post", "/auth/login")
      .type("json")
      .send(`{"password":${admin.password}}`);
    await sendPasswordChange().expect(204);

    const log = await readLog();

    const secrets = [
      admin.accessToken,
      admin.refreshToken,
      admin.password,
      company.technician.password,
      NEW_PASSWORD,
    ];
    expect(secrets.filter((secret) => log.includes(secret))).toEqual([]);
  });

  it.each(["?", "%3F"])(
    "holds no signature of a link whose query starts with %s",
    async (separator) => {
      const media = await addPendingMedia(company);
      await company.technician.uploadMedia(media);
      const link = new URL(
        buildMediaLink(server.context, {
          companyId: company.id,
          mediaId: media.id,
          expires: 2 ** 32,
        }),
      );

      await supertest(server.url).get(link.pathname + link.search.replace("?", separator));

      expect(await readLog()).not.toContain(link.searchParams.get("signature"));
    },
  );

  it("names a failed statement's error without the row's values", async () => {
    await server.queryRows(
      `ALTER TABLE credentials ADD CONSTRAINT failing_check CHECK (user_id <> '${company.admin.user.id}') NOT VALID`,
    );

    await sendPasswordChange().expect(500);

    const log = await readLog();
    expect(log).toContain("failing_check");
    expect(log).not.toContain("$argon2");
  });
});
