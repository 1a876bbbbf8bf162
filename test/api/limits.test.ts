import { randomUUID } from "node:crypto";
import { gzipSync } from "node:zlib";
import {
  MAX_ATTACHMENT_COUNT,
  MAX_NOTE_LENGTH,
  MAX_PHOTO_COUNT,
  MAX_PUSH_BODY_BYTES,
  MAX_PUSH_ITEM_COUNT,
} from "@meterway/domain";
import { MAX_FAILURE_COUNTS } from "../../apps/server/src/auth/attemptLimiter";
import { createApp } from "../../apps/server/src/createApp";
import { getOutcome, sendSignIn, startPartialRequest } from "../support/server/testActions";
import { buildReportItem, createTestCompany, createTestEmail } from "../support/server/testCompany";
import type { TestCompany } from "../support/server/testCompany";
import { setUpTestServer } from "../support/server/testServer";

// Documentation addresses, which appear only in X-Forwarded-For.
const OFFICE_ADDRESS = "192.0.2.1";
const OTHER_ADDRESS = "192.0.2.2";

const server = setUpTestServer({
  createRequestListener: (context) =>
    createApp({ ...context, config: { ...context.config, trustedProxyCount: 1 } }),
});
let company: TestCompany;

beforeEach(async () => {
  await server.queryRows("DELETE FROM rate_limits");
  company = await createTestCompany(server);
});

function createIds(count: number) {
  return Array.from({ length: count }, () => randomUUID());
}

function getPostOutcome(path: string, body: object) {
  return getOutcome(company.admin.sendRequest("post", path).send(body));
}

describe("request size", () => {
  it("is limited for a push", async () => {
    const body = { items: [], padding: "x".repeat(MAX_PUSH_BODY_BYTES) };

    expect(await getPostOutcome("/sync/push", body)).toBe("413 request_too_large");
  });

  it("is limited to 16 KiB for a sign-in", async () => {
    expect(await getPostOutcome("/auth/login", { email: "x".repeat(16 * 1024) })).toBe(
      "413 request_too_large",
    );
  });

  it("is measured after decompression", async () => {
    const request = company.admin
      .sendRequest("post", "/sync/push")
      .type("json")
      .set("Content-Encoding", "gzip")
      .serialize((body) => body)
      .send(gzipSync(" ".repeat(2 * MAX_PUSH_BODY_BYTES)));

    expect(await getOutcome(request)).toBe("413 request_too_large");
  });

  it.each([
    ["/auth/login", "application/json", "413 request_too_large"],
    ["/sync/push", "application/json", "413 request_too_large"],
    ["/media", "multipart/form-data; boundary=x", "413 file_too_large"],
  ])(
    "of 1 GiB is refused by %s before the body arrives",
    async (path, contentType, expectedOutcome) => {
      const request = await startPartialRequest(company.admin, {
        path,
        contentType,
        body: Buffer.alloc(10),
        contentLength: 2 ** 30,
      });

      const outcome = await getOutcome(request.response).finally(request.abort);

      expect(outcome).toBe(expectedOutcome);
    },
  );
});

describe("a push", () => {
  it.each([
    [MAX_PUSH_ITEM_COUNT, "200"],
    [MAX_PUSH_ITEM_COUNT + 1, "400 invalid_request"],
  ])("of %i items answers %s", async (itemCount, expectedOutcome) => {
    const items = createIds(itemCount).map((id) => ({ id }));

    expect(await getPostOutcome("/sync/push", { items })).toBe(expectedOutcome);
  });

  it.each([
    ["notes", MAX_NOTE_LENGTH, (length) => "x".repeat(length)],
    ["photoIds", MAX_PHOTO_COUNT, createIds],
    ["attachmentIds", MAX_ATTACHMENT_COUNT, createIds],
  ])("limits a report's %s to a length of %i", async (field, maxLength, createValue) => {
    const job = await company.addJob();

    const { results } = await company.technician.pushItems(
      buildReportItem(job, { [field]: createValue(maxLength + 1) }),
      buildReportItem(job, { [field]: createValue(maxLength) }),
    );

    expect(results).toMatchObject([
      { error: { message: expect.stringContaining(field) } },
      { status: "applied" },
    ]);
  });
});

describe("sign-in attempts", () => {
  function signInFrom(address: string, { user, password } = company.technician) {
    return getOutcome(sendSignIn(server.url, user.email, password).set("X-Forwarded-For", address));
  }

  function failSignIns(count: number, address: string, email = company.technician.user.email) {
    return Promise.all(
      Array.from({ length: count }, () =>
        signInFrom(address, { user: { email }, password: "wrong" }),
      ),
    );
  }

  /** Stands in for the hundreds of password checks that it takes to reach a wide limit. */
  function raiseFailureCounts(counterName: keyof typeof MAX_FAILURE_COUNTS) {
    return server.queryRows("UPDATE rate_limits SET points = $2 WHERE key LIKE $1 AND points > 0", [
      `${counterName}:%`,
      MAX_FAILURE_COUNTS[counterName],
    ]);
  }

  it("are limited per account and address, also in parallel", async () => {
    const outcomes = await failSignIns(MAX_FAILURE_COUNTS.accountAndAddress + 5, OFFICE_ADDRESS);

    expect(outcomes.filter((outcome) => outcome === "429 rate_limited")).toHaveLength(5);
    expect(await signInFrom(OFFICE_ADDRESS)).toBe("429 rate_limited");
  });

  it("from one address do not lock the account out elsewhere", async () => {
    await failSignIns(MAX_FAILURE_COUNTS.account + 1, OTHER_ADDRESS);

    expect(await signInFrom(OFFICE_ADDRESS)).toBe("200");
  });

  it("count for the address that the trusted proxy appended", async () => {
    await failSignIns(MAX_FAILURE_COUNTS.accountAndAddress, OFFICE_ADDRESS);

    expect(await signInFrom(`${OTHER_ADDRESS}, ${OFFICE_ADDRESS}`)).toBe("429 rate_limited");
  });

  it("are limited per address, across accounts", async () => {
    await failSignIns(1, OFFICE_ADDRESS, createTestEmail());
    await raiseFailureCounts("address");

    expect(await signInFrom(OFFICE_ADDRESS)).toBe("429 rate_limited");
  });

  it("are limited per account, across addresses", async () => {
    await failSignIns(1, OTHER_ADDRESS);
    await raiseFailureCounts("account");

    expect(await signInFrom(OFFICE_ADDRESS)).toBe("429 rate_limited");
  });

  it("are allowed again after the window", async () => {
    await failSignIns(MAX_FAILURE_COUNTS.accountAndAddress, OFFICE_ADDRESS);

    await server.queryRows("UPDATE rate_limits SET expire = 1");

    expect(await signInFrom(OFFICE_ADDRESS)).toBe("200");
  });

  it("include guesses of the current password in a password change", async () => {
    const body = { currentPassword: "wrong", newPassword: "long enough password" };
    const guessPassword = () => getPostOutcome("/auth/password", body);

    await Promise.all(Array.from({ length: MAX_FAILURE_COUNTS.accountAndAddress }, guessPassword));

    expect(await guessPassword()).toBe("429 rate_limited");
  });

  it("succeed for forty phones behind one address, each after a typing error", async () => {
    const phones = await Promise.all(
      Array.from({ length: 40 }, () => company.addUser("technician")),
    );
    await Promise.all(phones.map(({ user }) => failSignIns(1, OFFICE_ADDRESS, user.email)));

    const outcomes = await Promise.all(phones.map((phone) => signInFrom(OFFICE_ADDRESS, phone)));

    expect(outcomes).toEqual(phones.map(() => "200"));
  });
});
