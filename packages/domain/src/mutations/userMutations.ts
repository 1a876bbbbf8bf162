import { CodedError } from "../protocol/errors";
import type { User, UserFields } from "../records/user";
import { mergeFields } from "../rules/fieldConflicts";
import type { MutationContext } from "./context";
import { buildFieldConflicts, reviseRecord } from "./effects";
import type { MutationEffects } from "./effects";
import type { MutationOf } from "./mutation";

function isActiveAdmin(user: User): boolean {
  return user.active && user.role === "admin";
}

/** Users are created online by `POST /users`, because creation issues a password. */
export function updateUser(
  mutation: MutationOf<"user">,
  context: MutationContext,
): MutationEffects {
  const user = context.records.getRecord("user", mutation.entityId);
  if (!user) {
    throw new CodedError("not_found", `No user with id ${mutation.entityId} exists in the company`);
  }
  const merge = mergeFields<UserFields>(user, mutation.payload, mutation.previousValues);
  const updatedUser = { ...user, ...merge.acceptedFields };
  const otherUsers = context.records.listRecords("user").filter(({ id }) => id !== user.id);

  if (isActiveAdmin(user) && !isActiveAdmin(updatedUser) && !otherUsers.some(isActiveAdmin)) {
    throw new CodedError("last_admin", `User ${user.id} is the company's last active admin`);
  }
  if (
    otherUsers.some(({ email }) => email === updatedUser.email) ||
    context.isEmailUsedByOtherCompany(updatedUser.email)
  ) {
    throw new CodedError("duplicate_email", `Email ${updatedUser.email} is already in use`);
  }
  return {
    changes: { user: reviseRecord(user, updatedUser) },
    conflicts: buildFieldConflicts(mutation, merge.fieldConflicts),
  };
}
