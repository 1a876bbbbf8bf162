import type { Conflict, Contract, Crew, Job, Report, Site, User } from "@meterway/domain";
import { RecordTable } from "../db/RecordTable";

const RECORD_FIELD_TYPES = { id: "uuid", companyId: "uuid", version: "integer" } as const;

export const usersTable = new RecordTable<User>("users", {
  ...RECORD_FIELD_TYPES,
  authSubject: "text",
  displayName: "text",
  email: "text",
  role: "text",
  active: "boolean",
  crewIds: "uuid[]",
  hasTemporaryPassword: "boolean",
});

export const crewsTable = new RecordTable<Crew>("crews", {
  ...RECORD_FIELD_TYPES,
  name: "text",
  memberIds: "uuid[]",
});

export const contractsTable = new RecordTable<Contract>("contracts", {
  ...RECORD_FIELD_TYPES,
  clientName: "text",
  code: "text",
  startDate: "date",
  endDate: "date",
  status: "text",
});

export const sitesTable = new RecordTable<Site>("sites", {
  ...RECORD_FIELD_TYPES,
  address: "text",
  lat: "float8",
  lng: "float8",
  precision: "text",
  meterSerial: "text",
  lastReading: "float8",
  lastReadings: "json",
  lastReadingAt: "timestamptz",
  lastVisit: "json",
  meterRollback: "json",
  supplyPointId: "text",
  accessNotes: "text",
  contactPhone: "text",
  updatedBy: "uuid",
  updatedAt: "timestamptz",
});

export const jobsTable = new RecordTable<Job>("jobs", {
  ...RECORD_FIELD_TYPES,
  contractId: "uuid",
  siteId: "uuid",
  type: "text",
  plannedDate: "date",
  crewId: "uuid",
  assigneeId: "uuid",
  order: "integer",
  status: "text",
  instructions: "text",
  clientReference: "text",
  visitNumber: "integer",
  reopenNote: "text",
  reportId: "uuid",
  deletedAt: "timestamptz",
  updatedAt: "timestamptz",
});

export const reportsTable = new RecordTable<Report>("reports", {
  ...RECORD_FIELD_TYPES,
  jobId: "uuid",
  authorId: "uuid",
  visitNumber: "integer",
  outcome: "text",
  noAccessReason: "text",
  scannedSerial: "text",
  expectedSerial: "text",
  serialMatch: "boolean",
  readings: "json",
  previousReadings: "json",
  installedMeter: "json",
  notes: "text",
  accessHint: "text",
  photoIds: "uuid[]",
  attachmentIds: "uuid[]",
  lat: "float8",
  lng: "float8",
  accuracyM: "float8",
  distanceFromMeterM: "float8",
  reviewFlags: "text[]",
  startedAt: "timestamptz",
  closedAt: "timestamptz",
  receivedAt: "timestamptz",
});

export const conflictsTable = new RecordTable<Conflict>("conflicts", {
  id: "uuid",
  userId: "uuid",
  kind: "text",
  entity: "text",
  entityId: "uuid",
  subject: "text",
  field: "text",
  keptValue: "json",
  discardedValue: "json",
  createdAt: "timestamptz",
});
