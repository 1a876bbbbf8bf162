import { CodedError } from "../protocol/errors";
import { isOfficeRole } from "../rules/scope";
import type { MutationContext } from "./context";
import { upsertContract } from "./contractMutations";
import { upsertCrew } from "./crewMutations";
import { buildConflict } from "./effects";
import type { MutationEffects } from "./effects";
import { deleteJob, upsertJob } from "./jobMutations";
import type { Mutation } from "./mutation";
import { assertMutationAllowed } from "./permissions";
import { upsertReport } from "./reportMutations";
import { upsertSite } from "./siteMutations";
import { updateUser } from "./userMutations";

/**
 * Decides one parsed mutation without side effects. The server stores the result; a phone shows it
 * until the server has answered. Throws a `CodedError` if the mutation is rejected.
 */
export function applyMutation(mutation: Mutation, context: MutationContext): MutationEffects {
  assertMutationAllowed(mutation, context);
  if (mutation.op === "delete" && mutation.entity !== "job") {
    throw new CodedError("invalid_request", `Entity ${mutation.entity} does not support delete`);
  }
  if (!context.actor.active && isOfficeRole(context.actor.role)) {
    const conflict = buildConflict("account_disabled", mutation);
    return { changes: {}, conflicts: [{ ...conflict, discardedValue: mutation.payload }] };
  }

  switch (mutation.entity) {
    case "user":
      return updateUser(mutation, context);
    case "crew":
      return upsertCrew(mutation, context);
    case "contract":
      return upsertContract(mutation, context);
    case "site":
      return upsertSite(mutation, context);
    case "job":
      return mutation.op === "delete" ? deleteJob(mutation, context) : upsertJob(mutation, context);
    case "report":
      return upsertReport(mutation, context);
  }
}
