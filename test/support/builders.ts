import { randomUUID } from "node:crypto";
import { RecordSet, applyMutation, getMediaRemotePath, parseMutation } from "@meterway/domain";
import type {
  Company,
  Conflict,
  Contract,
  Crew,
  DraftMedia,
  DraftReading,
  Job,
  Media,
  MutationContext,
  RecordLists,
  EntityName,
  Reading,
  Report,
  ReportDraft,
  Site,
  User,
} from "@meterway/domain";

// Every record gets a new id and belongs to TEST_COMPANY_ID. A reference to another record is a
// new id too, so a test passes the references that it needs.
const TEST_COMPANY_ID = "00000000-0000-4000-8000-000000000001";
export const TEST_TIME_ZONE = "Europe/Rome";
/** A Wednesday. */
export const TEST_TODAY = "2026-03-11";
export const TEST_NOW = "2026-03-11T10:00:00.000Z";

function buildRecordFields() {
  return { id: randomUUID(), companyId: TEST_COMPANY_ID, version: 1 };
}

export function buildCompany(overrides: Partial<Company> = {}): Company {
  return {
    id: TEST_COMPANY_ID,
    name: "Adige Field Services",
    exportFormat: "csv",
    timeZone: TEST_TIME_ZONE,
    createdAt: TEST_NOW,
    ...overrides,
  };
}

/** An active technician in no crew. */
export function buildUser(overrides: Partial<User> = {}): User {
  const fields = buildRecordFields();
  return {
    ...fields,
    authSubject: overrides.id ?? fields.id,
    displayName: "Marco Rossi",
    email: `user-${fields.id}@example.com`,
    role: "technician",
    active: true,
    crewIds: [],
    hasTemporaryPassword: false,
    ...overrides,
  };
}

export function buildCrew(overrides: Partial<Crew> = {}): Crew {
  return { ...buildRecordFields(), name: "North crew", memberIds: [], ...overrides };
}

export function buildContract(overrides: Partial<Contract> = {}): Contract {
  return {
    ...buildRecordFields(),
    clientName: "Acque del Garda",
    code: "ADG-26",
    startDate: "2026-01-01",
    endDate: null,
    status: "open",
    ...overrides,
  };
}

export function buildReading(overrides: Partial<Reading> = {}): Reading {
  return { register: "", value: 5000, unit: "m³", ...overrides };
}

/** An approximate site with no serial and no readings. `lastReading` follows `lastReadings`. */
export function buildSite(overrides: Partial<Site> = {}): Site {
  return {
    ...buildRecordFields(),
    address: "Via Roma 12, Verona",
    lat: 45.4384,
    lng: 10.9916,
    precision: "approximate",
    meterSerial: null,
    lastReadings: [],
    lastReading: overrides.lastReadings?.[0]?.value ?? null,
    lastReadingAt: null,
    supplyPointId: null,
    accessNotes: null,
    contactPhone: null,
    lastVisit: null,
    meterRollback: null,
    updatedBy: randomUUID(),
    updatedAt: TEST_NOW,
    ...overrides,
  };
}

/** A reading job planned for TEST_TODAY. Pass `assigneeId` or `crewId` to put it in a technician's scope. */
export function buildJob(overrides: Partial<Job> = {}): Job {
  return {
    ...buildRecordFields(),
    contractId: randomUUID(),
    siteId: randomUUID(),
    type: "reading",
    plannedDate: TEST_TODAY,
    crewId: null,
    assigneeId: null,
    order: 0,
    instructions: "",
    clientReference: null,
    status: "planned",
    visitNumber: 1,
    reopenNote: null,
    reportId: null,
    deletedAt: null,
    updatedAt: TEST_NOW,
    ...overrides,
  };
}

/** An unflagged `done` report with a matching serial and one reading. */
export function buildReport(overrides: Partial<Report> = {}): Report {
  return {
    ...buildRecordFields(),
    jobId: randomUUID(),
    authorId: randomUUID(),
    visitNumber: 1,
    outcome: "done",
    scannedSerial: "46260789",
    expectedSerial: "46260789",
    serialMatch: true,
    readings: [buildReading({ value: 5042 })],
    previousReadings: [],
    installedMeter: null,
    noAccessReason: null,
    accessHint: null,
    notes: "",
    photoIds: [],
    attachmentIds: [],
    lat: 45.4384,
    lng: 10.9916,
    accuracyM: 8,
    distanceFromMeterM: null,
    reviewFlags: [],
    startedAt: "2026-03-11T09:55:00.000Z",
    closedAt: TEST_NOW,
    receivedAt: TEST_NOW,
    ...overrides,
  };
}

export function buildMedia(overrides: Partial<Media> = {}): Media {
  const id = overrides.id ?? randomUUID();
  return {
    id,
    reportId: randomUUID(),
    kind: "photo",
    name: "meter.jpg",
    mime: "image/jpeg",
    bytes: 240_000,
    remotePath: getMediaRemotePath(id),
    ...overrides,
  };
}

export function buildConflict(overrides: Partial<Conflict> = {}): Conflict {
  return {
    id: randomUUID(),
    kind: "job_reassigned",
    entity: "job",
    entityId: randomUUID(),
    field: null,
    keptValue: null,
    discardedValue: null,
    userId: randomUUID(),
    subject: "Via Roma 12, Verona",
    createdAt: TEST_NOW,
    ...overrides,
  };
}

export function buildDraftReading(overrides: Partial<DraftReading> = {}): DraftReading {
  return { register: "", valueText: "5042", unit: "m³", ...overrides };
}

export function buildDraftMedia(overrides: Partial<DraftMedia> = {}): DraftMedia {
  const { reportId, remotePath, ...fields } = buildMedia(overrides);
  return { localUri: `media/${fields.id}.jpg`, ...fields };
}

/** A draft that can be closed: outcome `done`, a serial and one reading. */
export function buildDraft(overrides: Partial<ReportDraft> = {}): ReportDraft {
  return {
    id: randomUUID(),
    jobId: randomUUID(),
    visitNumber: 1,
    startedAt: TEST_NOW,
    expectedSerial: null,
    previousReadings: [],
    outcome: "done",
    noAccessReason: null,
    scannedSerial: "46260789",
    readings: [buildDraftReading()],
    installedSerial: "",
    installedReadings: [],
    notes: "",
    accessHint: "",
    media: [],
    ...overrides,
  };
}

/** In-memory records, and a `push` that parses, applies and stores a mutation as the server does. */
export function buildMutationRunner(actor: User, recordLists: RecordLists = {}) {
  const records = new RecordSet(recordLists);
  records.putRecord("user", actor);

  function push(input: object, overrides: Partial<MutationContext> = {}) {
    const effects = applyMutation(parseMutation({ op: "upsert", ...input }), {
      actor,
      now: TEST_NOW,
      today: TEST_TODAY,
      records,
      wasAssignedToActor: () => true,
      isEmailUsedByOtherCompany: () => false,
      ...overrides,
    });
    records.putRecords(effects.changes);
    return effects;
  }

  return {
    push,
    getRecord: <Entity extends EntityName>(entity: Entity, id: string) =>
      records.getRecord(entity, id),
  };
}
