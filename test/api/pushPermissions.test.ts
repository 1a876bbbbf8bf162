import { randomUUID } from "node:crypto";
import { ENTITY_NAMES } from "@meterway/domain";
import { buildJobEdit, buildUserEdit } from "../support/server/testActions";
import { createTestCallers, mapCallers } from "../support/server/testCallers";
import type { TestCallers } from "../support/server/testCallers";
import { buildReportItem, buildStartItem, createTestCompany } from "../support/server/testCompany";
import type { TestCompany } from "../support/server/testCompany";
import { setUpTestServer } from "../support/server/testServer";

const server = setUpTestServer();
let company: TestCompany;
let otherCompany: TestCompany;
let callers: TestCallers;

beforeAll(async () => {
  company = await createTestCompany(server);
  otherCompany = await createTestCompany(server);
  callers = await createTestCallers(company, otherCompany);
});

// "conflict" means that a disabled admin's item is logged and not applied.
const OFFICE = {
  technician: "forbidden",
  coordinator: "applied",
  admin: "applied",
  otherCompanyTechnician: "forbidden",
  otherCompanyAdmin: "not_found",
  disabledTechnician: "forbidden",
  disabledAdmin: "conflict",
  revokedAdmin: "session_revoked",
  noToken: "invalid_token",
};
const ANY_ROLE = { ...OFFICE, technician: "applied", disabledTechnician: "applied" };
const ADMIN = { ...OFFICE, coordinator: "forbidden" };
const FOREIGN_REFERENCE = { otherCompanyAdmin: "invalid_reference" };
const CREATED_IN_OWN_COMPANY = { otherCompanyAdmin: "applied without effect" };

function buildItem(entity: string, entityId: string, payload: object) {
  return { entity, entityId, payload };
}

function buildNewJobItem({ contractId, siteId }, fields = {}) {
  return buildItem("job", randomUUID(), { contractId, siteId, type: "repair", ...fields });
}

const ITEM_PERMISSIONS = [
  ["job", "start", ANY_ROLE, buildStartItem],
  ["job", "edit", OFFICE, (job) => buildJobEdit(job, { order: 5 })],
  ["job", "delete", OFFICE, (job) => ({ entity: "job", entityId: job.id, op: "delete" })],
  ["job", "create", { ...OFFICE, ...FOREIGN_REFERENCE }, buildNewJobItem],
  ["report", "create", { ...ANY_ROLE, ...FOREIGN_REFERENCE }, buildReportItem],
  ["site", "locate", ANY_ROLE, (job) => buildItem("site", job.siteId, { lat: 45, lng: 9 })],
  ["site", "edit", OFFICE, (job) => buildItem("site", job.siteId, { accessNotes: "Dog" })],
  [
    "site",
    "create",
    { ...OFFICE, ...CREATED_IN_OWN_COMPANY },
    () => buildItem("site", randomUUID(), { address: "4 Mill Lane" }),
  ],
  ["contract", "edit", OFFICE, (job) => buildItem("contract", job.contractId, { code: job.id })],
  [
    "contract",
    "create",
    { ...OFFICE, ...CREATED_IN_OWN_COMPANY },
    () => buildItem("contract", randomUUID(), { clientName: "Aqua", code: "A" }),
  ],
  [
    "crew",
    "create",
    { ...OFFICE, ...CREATED_IN_OWN_COMPANY },
    () => buildItem("crew", randomUUID(), { name: "West" }),
  ],
  [
    "crew",
    "edit",
    { ...OFFICE, ...CREATED_IN_OWN_COMPANY },
    (job) => buildItem("crew", job.crewId, { name: job.id }),
  ],
  ["user", "edit", ADMIN, (job) => buildUserEdit(company.technician, { displayName: job.id })],
];

async function getItemOutcome(client, item: object) {
  const items = [{ id: randomUUID(), op: "upsert", ...item }];
  const { body } = await client.sendRequest("post", "/sync/push").send({ items });
  const result = body.results?.[0] ?? body;
  return result.error?.code ?? result.status;
}

/** Grows with every change to a record of the company. */
async function sumRecordVersions() {
  const selects = ENTITY_NAMES.map(
    (entity) => `SELECT version FROM ${entity}s WHERE company_id = $1`,
  );
  const [{ sum }] = await server.queryRows(
    `SELECT sum(version) FROM (${selects.join(" UNION ALL ")}) AS records`,
    [company.id],
  );
  return sum;
}

describe("pushed entities", () => {
  it("are all in the table", () => {
    expect(new Set(ITEM_PERMISSIONS.map(([entity]) => entity))).toEqual(new Set(ENTITY_NAMES));
  });

  it.each(ITEM_PERMISSIONS)("%s %s changes records only for its callers", async (...row) => {
    const [, , expectedOutcomes, buildTestedItem] = row;

    const outcomes = await mapCallers(callers, async (client) => {
      const item = buildTestedItem(await company.addJob());
      const versionSum = await sumRecordVersions();
      const outcome = await getItemOutcome(client, item);
      const hasEffect = (await sumRecordVersions()) !== versionSum;
      if (hasEffect === (outcome === "applied")) {
        return outcome;
      }
      return `${outcome} ${hasEffect ? "with" : "without"} effect`;
    });

    expect(outcomes).toEqual(expectedOutcomes);
  });
});

describe("a technician", () => {
  it.each([
    { status: "approved" },
    { status: "reopened", reopenNote: "Again" },
    { status: "completed" },
    { plannedDate: "2030-01-01" },
    { crewId: null },
    { assigneeId: null },
    { contractId: "00000000-0000-4000-8000-000000000000" },
    { type: "repair" },
    { order: 1 },
    { instructions: "Skip" },
    { clientReference: "WO-9" },
  ])("may not add %j to a Start", async (fields) => {
    const item = buildJobEdit(await company.addJob(), { status: "in_progress", ...fields });

    expect(await getItemOutcome(company.technician, item)).toBe("forbidden");
  });

  it.each([
    { address: "4 Mill Lane" },
    { precision: "approximate" },
    { lastReading: 1 },
    { lastReadings: [] },
    { supplyPointId: "IT001" },
    { accessNotes: "Dog" },
    { contactPhone: "1" },
  ])("may not write %j to a site", async (payload) => {
    const item = buildItem("site", (await company.addJob()).siteId, payload);

    expect(await getItemOutcome(company.technician, item)).toBe("forbidden");
  });

  it.each([
    ["start", buildStartItem],
    ["close", buildReportItem],
    ["locate", (job) => buildItem("site", job.siteId, { lat: 45, lng: 9 })],
  ])("may not %s a job that was never theirs", async (_name, buildTestedItem) => {
    const item = buildTestedItem(await company.addJob({ crewId: null }));

    expect(await getItemOutcome(company.technician, item)).toBe("forbidden");
  });
});

describe("fields that the server sets", () => {
  it("are ignored in a report", async () => {
    const forgedFields = {
      authorId: company.admin.user.id,
      companyId: otherCompany.id,
      reviewFlags: [],
      serialMatch: true,
    };
    const item = buildReportItem(await company.addJob(), {
      ...forgedFields,
      scannedSerial: "99999999",
      notes: "Other meter",
    });

    const { reports } = await company.technician.applyItems(item);

    expect(reports).toMatchObject([
      {
        authorId: company.technician.user.id,
        companyId: company.id,
        reviewFlags: ["serial_mismatch"],
        serialMatch: false,
      },
    ]);
  });

  it("are ignored in a job", async () => {
    const job = await company.addJob();
    const forgedFields = { companyId: otherCompany.id, version: 99, reportId: randomUUID() };

    expect((await company.admin.applyItems(buildJobEdit(job, forgedFields))).jobs).toEqual([job]);
  });

  it("are ignored in a user", async () => {
    const forgedFields = {
      companyId: otherCompany.id,
      crewIds: [company.crew.id],
      authSubject: "x",
    };

    const { users } = await company.admin.applyItems(
      buildUserEdit(company.coordinator, forgedFields),
    );

    expect(users).toEqual([company.coordinator.user]);
  });
});

describe("an admin", () => {
  it("may not amend a technician's report", async () => {
    const item = buildReportItem(await company.addJob());
    await company.technician.applyItems(item);

    const amendment = buildItem("report", item.entityId, { ...item.payload, notes: "Edited" });

    expect(await getItemOutcome(company.admin, amendment)).toBe("forbidden");
  });

  it.each(["contractId", "siteId", "crewId", "assigneeId"])(
    "may not give a job another company's %s",
    async (field) => {
      const foreignJob = await otherCompany.addJob({ assigneeId: otherCompany.technician.user.id });

      const item = buildNewJobItem(await company.addJob(), { [field]: foreignJob[field] });

      expect(await getItemOutcome(company.admin, item)).toBe("invalid_reference");
    },
  );

  it("may not add another company's user to a crew", async () => {
    const item = buildItem("crew", company.crew.id, {
      memberIds: [otherCompany.technician.user.id],
    });

    expect(await getItemOutcome(company.admin, item)).toBe("invalid_reference");
  });
});
