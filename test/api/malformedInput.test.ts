import { randomUUID } from "node:crypto";
import { encodeCursor, decodeCursor } from "../../apps/server/src/sync/cursor";
import { getOutcome } from "../support/server/testActions";
import { buildReportItem, createTestCompany } from "../support/server/testCompany";
import type { TestCompany } from "../support/server/testCompany";
import { setUpTestServer } from "../support/server/testServer";

const NESTING_DEPTH = 5000;

/** JSON text, because some of these values cannot be serialized from JavaScript. */
const UNUSUAL_JSON_VALUES = [
  "null",
  "true",
  "0",
  "-0",
  "-1",
  "0.5",
  "5e-324",
  "1e308",
  "1e999",
  "10000",
  "2147483648",
  "9007199254740993",
  '""',
  '" "',
  '"a\\u0000b"',
  '"\\ud800"',
  '"\\\\u0000"',
  '"\'\\"{,}%_$1"',
  '"NULL"',
  '"İß😀"',
  '"0000-01-01"',
  '"2099-12-31"',
  '"0000-01-01T00:00:00Z"',
  '"9999-12-31T23:59:59-23:59"',
  '"FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF"',
  "[]",
  "[null]",
  '[{"register":"\\u0000","value":1,"unit":""}]',
  '[{"register":"","value":5e-324,"unit":""}]',
  "{}",
  '{"__proto__":{"role":"admin"}}',
  '{"toString":1,"valueOf":1,"constructor":null,"toJSON":1}',
  "[".repeat(NESTING_DEPTH) + "]".repeat(NESTING_DEPTH),
];
const VALUE_PLACEHOLDER = "value placeholder";

const server = setUpTestServer();
let company: TestCompany;

beforeAll(async () => {
  company = await createTestCompany(server);
});

function postJson(client, path: string, { body, jsonValue }) {
  const text = JSON.stringify(body).replaceAll(`"${VALUE_PLACEHOLDER}"`, () => jsonValue);
  return client.sendRequest("post", path).type("json").send(text);
}

describe("a malformed body", () => {
  it.each([
    ["cut JSON", { "Content-Type": "application/json" }, '{"items":['],
    ["no content", { "Content-Type": "application/json" }, ""],
    ["another type", { "Content-Type": "text/plain" }, '{"items":[]}'],
    ["an unknown charset", { "Content-Type": "application/json; charset=x" }, '{"items":[]}'],
    ["corrupt gzip", { "Content-Type": "application/json", "Content-Encoding": "gzip" }, "{}"],
    ["an item without an id", { "Content-Type": "application/json" }, '{"items":[{}]}'],
  ])("with %s is refused by push", async (_name, headers, body) => {
    const request = company.admin.sendRequest("post", "/sync/push").set(headers).send(body);

    expect(await getOutcome(request)).toBe("400 invalid_request");
  });

  const MULTIPART_TYPE = "multipart/form-data; boundary=x";
  const FILE_PART = '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\na\r\n';
  const buildFieldPart = (name) =>
    `--x\r\nContent-Disposition: form-data; name="${name}"\r\n\r\na\r\n`;

  it.each([
    ["JSON", "application/json", "{}"],
    ["no boundary", "multipart/form-data", FILE_PART],
    ["no last boundary", MULTIPART_TYPE, FILE_PART],
    ["a faulty part header", MULTIPART_TYPE, "--x\r\n\0 :\r\n\r\na\r\n--x--"],
    ["two files", MULTIPART_TYPE, `${FILE_PART}${FILE_PART}--x--`],
    ["an unnamed field", MULTIPART_TYPE, `${buildFieldPart("")}${FILE_PART}--x--`],
    [
      "a sparse array",
      MULTIPART_TYPE,
      `${buildFieldPart("id[4294967294]")}${buildFieldPart("id[]")}${FILE_PART}--x--`,
    ],
    [
      "a deeply nested field",
      MULTIPART_TYPE,
      `${buildFieldPart("id" + "[a]".repeat(3000))}${FILE_PART}--x--`,
    ],
    ["too many fields", MULTIPART_TYPE, `${buildFieldPart("id").repeat(100)}--x--`],
  ])("with %s is refused by the upload", async (_name, contentType, body) => {
    const request = company.technician.sendRequest("post", "/media").type(contentType).send(body);

    expect(await getOutcome(request)).toBe("400 invalid_request");
  });
});

describe("a malformed URL", () => {
  const ID_ROUTES = [
    "get /media/:id",
    "post /users/:id/password-reset",
    "delete /users/:id/sessions",
    "get /jobs/:id",
    "get /sites/:id/history",
    "get /contracts/:id/jobs",
    "get /contracts/:id/export",
  ];

  it.each(["1", "%00", "%E0%A4%A", "..%2F..%2Fa", "'%20OR%201=1"])(
    "with id %s is refused",
    async (id) => {
      const outcomes = await Promise.all(
        ID_ROUTES.map((route) =>
          getOutcome(company.admin.sendRequest(...route.replace(":id", id).split(" "))),
        ),
      );

      expect(outcomes).toEqual(ID_ROUTES.map(() => "400 invalid_request"));
    },
  );

  it.each([
    "/sync/pull?since=a&since=b",
    "/sync/pull?since=%00",
    "/sync/pull?since=2030-01-01",
    "/sites?query=ab&query=cd",
    "/sites?query=a%00b",
    "/contracts/:id/jobs?status=planned&status=failed",
    "/contracts/:id/export?from=2030-01-01&from=2030-01-02&to=2030-01-03",
  ])("%s is refused", async (url) => {
    const request = company.admin.sendRequest("get", url.replace(":id", company.contract.id));

    expect(await getOutcome(request)).toBe("400 invalid_request");
  });

  it("with a cursor whose counter exceeds 64 bits is refused", async () => {
    const cursor = decodeCursor((await company.admin.pullChanges()).cursor);
    const page = {
      isFullSync: true,
      removalsAfterSeq: 0,
      lastJobSeq: 1e30,
      lastJobId: randomUUID(),
    };

    const request = company.admin
      .sendRequest("get", "/sync/pull")
      .query({ since: encodeCursor({ ...cursor, page }) });

    expect(await getOutcome(request)).toBe("400 invalid_request");
  });

  it("with an unknown path receives a coded error", async () => {
    expect(await getOutcome(company.admin.sendRequest("get", "/invoices"))).toBe("404 not_found");
  });
});

describe.each(UNUSUAL_JSON_VALUES.map((jsonValue) => [jsonValue.slice(0, 60), jsonValue]))(
  "the value %s",
  (_name, jsonValue) => {
    /** For each field of `record`, an item that has the value in its payload and one that has it in `previousValues`. */
    function buildFieldItems(entity: string, record: { id: string }, changes: object) {
      const item = { entity, entityId: record.id };
      return Object.keys(record).flatMap((field) => [
        { ...item, payload: changes, previousValues: { [field]: VALUE_PLACEHOLDER } },
        { ...item, payload: { ...record, [field]: VALUE_PLACEHOLDER } },
        { ...item, payload: record },
      ]);
    }

    function buildReportItems(job, report: object) {
      const previousValues = { plannedDate: VALUE_PLACEHOLDER, type: VALUE_PLACEHOLDER };
      return [
        ...Object.keys(report).map((field) => buildReportItem(job, { [field]: VALUE_PLACEHOLDER })),
        ...["entity", "entityId", "op", "payload", "previousValues"].map((field) => ({
          ...buildReportItem(job),
          [field]: VALUE_PLACEHOLDER,
        })),
        { ...buildReportItem(job), previousValues },
      ];
    }

    it("in any field of a push item fails no other item", async () => {
      const job = await company.addJob();
      const { site } = await company.getJobView(job.id);
      const { reports } = await company.technician.applyItems(
        buildReportItem(await company.addJob()),
      );
      const items = [
        ...buildFieldItems("user", company.technician.user, { displayName: "A" }),
        ...buildFieldItems("crew", company.crew, { name: "A", memberIds: [] }),
        ...buildFieldItems("contract", company.contract, { code: "A", endDate: "2099-12-31" }),
        ...buildFieldItems("site", site, { lat: 1, lng: 1, lastReading: 1, meterSerial: "A" }),
        ...buildFieldItems("job", job, { crewId: null, order: 1, plannedDate: "2030-01-01" }),
        ...buildReportItems(job, reports[0]),
        { entity: "crew", entityId: randomUUID(), payload: { name: "Valid" } },
      ].map((item) => ({ id: randomUUID(), op: "upsert", ...item }));

      const { body } = await postJson(company.admin, "/sync/push", {
        body: { items },
        jsonValue,
      }).expect(200);

      expect(body.results.at(-1).status).toBe("applied");
      // The pull fails if a stored value breaks the phone's schema.
      await expect(company.admin.pullChanges()).resolves.toBeDefined();
    });

    it("in any field of another request causes no server error", async () => {
      const requests = [
        [company.admin, "/auth/login", { email: `${randomUUID()}@example.com`, password: "a" }],
        [company.admin, "/auth/refresh", { refreshToken: "a" }],
        [
          company.admin,
          "/users",
          { displayName: "A", email: `${randomUUID()}@example.com`, role: "admin" },
        ],
        [
          company.technician,
          "/positions",
          { lat: 1, lng: 1, accuracyM: 1, at: "2030-01-01T00:00:00Z" },
        ],
      ].flatMap(([client, path, body]) =>
        Object.keys(body).map((field) =>
          postJson(client, path, { body: { ...body, [field]: VALUE_PLACEHOLDER }, jsonValue }),
        ),
      );

      const outcomes = await Promise.all(requests.map(getOutcome));

      expect(outcomes.filter((outcome) => outcome.startsWith("5"))).toEqual([]);
    });
  },
);
