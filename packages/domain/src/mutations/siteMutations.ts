import { CodedError } from "../protocol/errors";
import type { Reading } from "../records/reading";
import type { Site, SiteFields } from "../records/site";
import { mergeFields } from "../rules/fieldConflicts";
import type { PreviousValues } from "../rules/fieldConflicts";
import { validateReadings } from "../rules/reportValidation";
import { hasCoordinates } from "../values/coordinates";
import { getRequiredField } from "./context";
import type { MutationContext } from "./context";
import { buildFieldConflicts, reviseSite } from "./effects";
import type { MutationEffects } from "./effects";
import type { MutationOf } from "./mutation";

export function buildNewSite(
  id: string,
  fields: Pick<SiteFields, "address"> & Partial<SiteFields>,
  context: Pick<MutationContext, "actor" | "now">,
): Site {
  return {
    id,
    companyId: context.actor.companyId,
    version: 1,
    lat: null,
    lng: null,
    precision: "approximate",
    meterSerial: null,
    lastReadings: [],
    supplyPointId: null,
    accessNotes: null,
    contactPhone: null,
    ...fields,
    lastReading: fields.lastReadings?.[0]?.value ?? null,
    lastReadingAt: null,
    lastVisit: null,
    meterRollback: null,
    updatedBy: context.actor.id,
    updatedAt: context.now,
  };
}

function replaceFirstValue(readings: Reading[], value: number | null): Reading[] {
  const [firstReading = { register: "", unit: "" }, ...otherReadings] = readings;
  return value === null ? [] : [{ ...firstReading, value }, ...otherReadings];
}

/** Expands the payload's shorthands: `lastReading`, and coordinates without a `precision`. */
function getChangedFields(
  { entityId, payload }: MutationOf<"site">,
  context: MutationContext,
): Partial<SiteFields> {
  const { lastReading, ...fields } = payload;
  if (typeof fields.lat !== typeof fields.lng) {
    throw new CodedError("invalid_request", "lat and lng must be set together");
  }
  if (fields.lat !== undefined) {
    fields.precision ??= context.actor.role === "technician" ? "exact" : "approximate";
  }
  if (lastReading !== undefined) {
    const readings = context.records.getRecord("site", entityId)?.lastReadings ?? [];
    fields.lastReadings ??= replaceFirstValue(readings, lastReading);
  }
  return fields;
}

/** Returns the values that `site` must still hold for `fields` to apply. */
function getPreviousValues(
  mutation: MutationOf<"site">,
  fields: Partial<SiteFields>,
  site: Site,
): PreviousValues {
  const { lastReading, ...previousValues } = mutation.previousValues ?? {};
  if (typeof lastReading === "number" || lastReading === null) {
    previousValues.lastReadings ??= replaceFirstValue(site.lastReadings, lastReading);
  }
  // "Meter is here" replaces any approximate pin, also one that its author has not seen.
  return fields.precision === "exact" && site.precision === "approximate"
    ? { ...previousValues, lat: site.lat, lng: site.lng, precision: site.precision }
    : previousValues;
}

function assertFieldsValid(fields: Partial<SiteFields>): void {
  const { lat = null, lng = null, precision, lastReadings = [] } = fields;
  if (precision === "exact" && !hasCoordinates({ lat, lng })) {
    throw new CodedError("invalid_request", "precision exact requires lat and lng");
  }
  if (validateReadings(lastReadings, "readings").length > 0) {
    throw new CodedError("invalid_request", "lastReadings names a register twice");
  }
}

export function upsertSite(
  mutation: MutationOf<"site">,
  context: MutationContext,
): MutationEffects {
  const fields = getChangedFields(mutation, context);
  assertFieldsValid(fields);

  const site = context.records.getRecord("site", mutation.entityId);
  if (!site) {
    const address = getRequiredField(mutation, "address");
    const newSite = buildNewSite(mutation.entityId, { ...fields, address }, context);
    return { changes: { site: [newSite] }, conflicts: [] };
  }

  const previousValues = getPreviousValues(mutation, fields, site);
  const { acceptedFields, fieldConflicts } = mergeFields<SiteFields>(site, fields, previousValues);

  const updatedSite = { ...site, ...acceptedFields };
  if ("lastReadings" in acceptedFields) {
    updatedSite.lastReadingAt = context.now;
  }
  if ("lastReadings" in acceptedFields || "meterSerial" in acceptedFields) {
    updatedSite.meterRollback = null;
  }
  return {
    changes: { site: reviseSite(site, updatedSite, context) },
    conflicts: buildFieldConflicts(mutation, fieldConflicts),
  };
}
