import isEqual from "fast-deep-equal";

/** The values that an edit's author saw, by field name. */
export type PreviousValues = Record<string, unknown>;

export interface FieldConflict {
  field: string;
  keptValue: unknown;
  discardedValue: unknown;
}

interface FieldMerge<Fields> {
  acceptedFields: Partial<Fields>;
  fieldConflicts: FieldConflict[];
}

export interface Edit<Fields> {
  payload: Partial<Fields>;
  previousValues: PreviousValues;
}

/** Fields that only make sense together, and so conflict together under the group's name. */
const FIELD_GROUPS: Record<string, string[]> = {
  assignment: ["crewId", "assigneeId"],
  position: ["lat", "lng", "precision"],
};

function getGroupName(field: string): string {
  return Object.keys(FIELD_GROUPS).find((name) => FIELD_GROUPS[name]?.includes(field)) ?? field;
}

function pickGroup<Fields extends object>(values: Fields, groupName: string): Partial<Fields> {
  const fields = FIELD_GROUPS[groupName] ?? [groupName];
  return Object.fromEntries(
    fields
      .filter((field) => field in values)
      .map((field) => [field, values[field as keyof Fields]]),
  ) as Partial<Fields>;
}

function listGroupNames(values: object): string[] {
  return [...new Set(Object.keys(values).map(getGroupName))];
}

/** Whether `record` already holds every one of `values`. */
export function hasValues(record: object, values: object): boolean {
  return Object.entries(values).every(([field, value]) =>
    isEqual(record[field as keyof typeof record], value),
  );
}

function getLoggedValue(values: object, groupName: string): unknown {
  return groupName in FIELD_GROUPS
    ? pickGroup(values, groupName)
    : values[groupName as keyof typeof values];
}

/** Reduces `changes` to the fields that differ from `record`, with the values that they replace. */
export function buildEdit<Fields extends object>(
  record: Fields,
  changes: Partial<Fields>,
): Edit<Fields> {
  const edit: Edit<Fields> = { payload: {}, previousValues: {} };
  for (const groupName of listGroupNames(changes)) {
    const changedValues = pickGroup(changes, groupName);
    if (!hasValues(record, changedValues)) {
      const currentValues = pickGroup(record, groupName);
      Object.assign(edit.payload, currentValues, changedValues);
      Object.assign(edit.previousValues, currentValues);
    }
  }
  return edit;
}

/** A field conflicts only if `record` holds neither its previous nor its new value; then `record` wins. */
export function mergeFields<Fields extends object>(
  record: Fields,
  changes: Partial<Fields>,
  previousValues: PreviousValues = {},
): FieldMerge<Fields> {
  const merge: FieldMerge<Fields> = { acceptedFields: {}, fieldConflicts: [] };
  for (const groupName of listGroupNames(changes)) {
    const changedValues = pickGroup(changes, groupName);
    if (hasValues(record, changedValues)) {
      continue;
    }
    if (hasValues(record, pickGroup(previousValues, groupName))) {
      Object.assign(merge.acceptedFields, changedValues);
    } else {
      merge.fieldConflicts.push({
        field: groupName,
        keptValue: getLoggedValue(record, groupName),
        discardedValue: getLoggedValue(changes, groupName),
      });
    }
  }
  return merge;
}
