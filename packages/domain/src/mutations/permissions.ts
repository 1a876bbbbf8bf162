import { CodedError } from "../protocol/errors";
import type { MutationContext } from "./context";
import type { Mutation } from "./mutation";

const TECHNICIAN_JOB_FIELDS = ["status", "visitNumber"];
const TECHNICIAN_SITE_FIELDS = ["lat", "lng", "precision", "meterSerial"];

function hasOnlyFields(payload: object, allowedFields: string[]): boolean {
  return Object.keys(payload).every((field) => allowedFields.includes(field));
}

/** Past assignments count too, so that work done offline is accepted however late it arrives. */
function isAllowedForTechnician(mutation: Mutation, context: MutationContext): boolean {
  if (mutation.op === "delete") {
    return false;
  }
  switch (mutation.entity) {
    case "job":
      return (
        mutation.payload.status === "in_progress" &&
        hasOnlyFields(mutation.payload, TECHNICIAN_JOB_FIELDS) &&
        context.wasAssignedToActor("job", mutation.entityId)
      );
    case "site":
      return (
        mutation.payload.precision !== "approximate" &&
        hasOnlyFields(mutation.payload, TECHNICIAN_SITE_FIELDS) &&
        context.wasAssignedToActor("site", mutation.entityId)
      );
    case "report":
      return context.wasAssignedToActor("job", mutation.payload.jobId);
    default:
      return false;
  }
}

function isAllowed(mutation: Mutation, context: MutationContext): boolean {
  switch (context.actor.role) {
    case "technician":
      return isAllowedForTechnician(mutation, context);
    case "coordinator":
      return mutation.entity !== "user";
    case "admin":
      return true;
  }
}

export function assertMutationAllowed(mutation: Mutation, context: MutationContext): void {
  if (!isAllowed(mutation, context)) {
    const { op, entity, entityId, payload } = mutation;
    const fields = Object.keys(payload).join(", ");
    throw new CodedError(
      "forbidden",
      `This ${context.actor.role} may not ${op} ${entity} ${entityId} with fields [${fields}]`,
    );
  }
}
