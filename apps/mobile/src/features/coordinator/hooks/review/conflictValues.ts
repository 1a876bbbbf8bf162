import {
  calendarDateSchema,
  contractFieldsSchema,
  crewFieldsSchema,
  hasCoordinates,
  jobSchema,
  readingsSchema,
  siteFieldsSchema,
  userFieldsSchema,
} from "@meterway/domain";
import type { Conflict, Contract, Crew, User } from "@meterway/domain";
import type { TFunction } from "i18next";
import { z } from "zod";
import type { Formatters } from "../../../../shared/format";
import { joinDetails } from "../../../../shared/format/text";
import type { en } from "../../../../shared/i18n/locales/review";
import { formatReadings } from "../sites/formatReadings";

/** About one metre. */
const COORDINATE_DECIMAL_COUNT = 5;

interface ValueContext {
  t: TFunction<["review", "common"]>;
  formatters: Formatters;
  users: ReadonlyMap<string, User>;
  crews: ReadonlyMap<string, Crew>;
  contracts: ReadonlyMap<string, Contract>;
}

/** Each is null if the conflict does not record it. */
export interface ConflictValues {
  fieldLabel: string | null;
  keptText: string | null;
  discardedText: string | null;
}

type ConflictField = keyof typeof en.conflicts.field;
type ValueFormatter = (value: unknown, context: ValueContext) => string;

/** Logged values are untyped, so each formatter first parses its value with `schema`. */
function createFormatter<Value>(
  schema: z.ZodType<Value>,
  formatValue: (value: Value, context: ValueContext) => string,
): ValueFormatter {
  return (value, context) => {
    const result = schema.safeParse(value);
    return result.success
      ? formatValue(result.data, context) || context.t("conflicts.value.none")
      : context.t("conflicts.value.unknown");
  };
}

function getUserName(userId: string, { t, users }: ValueContext): string {
  return users.get(userId)?.displayName ?? t("conflicts.value.unknown");
}

const formatText = createFormatter(z.string().nullable(), (text) => text ?? "");

const formatDay = createFormatter(calendarDateSchema.nullable(), (date, { formatters }) =>
  date ? formatters.formatDate(date) : "",
);

const FORMATTERS: Record<ConflictField, ValueFormatter> = {
  status: createFormatter(
    z.union([jobSchema.shape.status, contractFieldsSchema.shape.status]),
    (status, { t }) =>
      status === "open" || status === "closed"
        ? t(`conflicts.value.${status}`)
        : t(`common:jobStatus.${status}`),
  ),
  contractId: createFormatter(
    jobSchema.shape.contractId,
    (contractId, { t, contracts }) =>
      contracts.get(contractId)?.code ?? t("conflicts.value.unknown"),
  ),
  type: createFormatter(jobSchema.shape.type, (type, { t }) => t(`common:jobType.${type}`)),
  plannedDate: formatDay,
  assignment: createFormatter(
    jobSchema.pick({ crewId: true, assigneeId: true }).partial(),
    ({ crewId, assigneeId }, context) =>
      joinDetails(
        crewId && (context.crews.get(crewId)?.name ?? context.t("conflicts.value.unknown")),
        assigneeId && getUserName(assigneeId, context),
      ) || context.t("common:jobStatus.unassigned"),
  ),
  instructions: formatText,
  clientReference: formatText,
  reopenNote: formatText,
  address: formatText,
  position: createFormatter(
    siteFieldsSchema.pick({ lat: true, lng: true, precision: true }).partial(),
    ({ lat = null, lng = null, precision }, { t }) => {
      const position = { lat, lng };
      return joinDetails(
        precision && t(`conflicts.value.${precision}`),
        hasCoordinates(position) &&
          [position.lat, position.lng]
            .map((degrees) => degrees.toFixed(COORDINATE_DECIMAL_COUNT))
            .join(", "),
      );
    },
  ),
  meterSerial: formatText,
  lastReadings: createFormatter(readingsSchema, (readings, { formatters }) =>
    formatReadings(readings, formatters),
  ),
  supplyPointId: formatText,
  accessNotes: formatText,
  contactPhone: formatText,
  clientName: formatText,
  code: formatText,
  startDate: formatDay,
  endDate: formatDay,
  name: formatText,
  memberIds: createFormatter(crewFieldsSchema.shape.memberIds, (memberIds, context) =>
    memberIds
      .map((userId) => getUserName(userId, context))
      .sort()
      .join(", "),
  ),
  displayName: formatText,
  email: formatText,
  role: createFormatter(userFieldsSchema.shape.role, (role, { t }) => t(`common:role.${role}`)),
  active: createFormatter(z.boolean(), (isActive, { t }) =>
    t(isActive ? "conflicts.value.active" : "conflicts.value.disabled"),
  ),
};

/** A payload lists a group's fields separately; a conflict names the group. */
const GROUP_NAMES: Record<string, ConflictField> = {
  crewId: "assignment",
  assigneeId: "assignment",
  lat: "position",
  precision: "position",
};

function isConflictField(field: string): field is ConflictField {
  return Object.hasOwn(FORMATTERS, field);
}

/** Returns one line for each field of a mutation that was not applied. */
function formatPayload(payload: Record<string, unknown>, context: ValueContext): string {
  const lines = Object.entries(payload).flatMap(([key, value]) => {
    const field = GROUP_NAMES[key] ?? key;
    if (!isConflictField(field)) {
      return [];
    }
    const text = FORMATTERS[field](field === key ? value : payload, context);
    return [`${context.t(`conflicts.field.${field}`)}: ${text}`];
  });
  return [...new Set(lines)].join("\n");
}

export function formatConflictValues(
  { field, keptValue, discardedValue }: Conflict,
  context: ValueContext,
): ConflictValues {
  if (field === null) {
    const payload = z.looseObject({}).catch({}).parse(discardedValue);
    return {
      fieldLabel: null,
      keptText: null,
      discardedText: formatPayload(payload, context) || null,
    };
  }
  if (!isConflictField(field)) {
    // A job's `order` is a sort key, whose value tells a user nothing.
    const fieldLabel = context.t(
      field === "order" ? "conflicts.orderField" : "conflicts.otherField",
    );
    return { fieldLabel, keptText: null, discardedText: null };
  }
  return {
    fieldLabel: context.t(`conflicts.field.${field}`),
    keptText: FORMATTERS[field](keptValue, context),
    discardedText: FORMATTERS[field](discardedValue, context),
  };
}
