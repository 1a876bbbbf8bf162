import type { Crew, CrewFields } from "../records/crew";
import type { User } from "../records/user";
import { mergeFields } from "../rules/fieldConflicts";
import { getReferencedRecord, getRequiredField } from "./context";
import type { MutationContext } from "./context";
import { buildFieldConflicts, reviseRecord } from "./effects";
import type { MutationEffects } from "./effects";
import type { MutationOf } from "./mutation";

/** Returns the users whose `crewIds` change because they joined or left `crew`. */
function reviseMembers(crew: Crew, previousMemberIds: string[], context: MutationContext): User[] {
  return [...new Set([...previousMemberIds, ...crew.memberIds])].flatMap((userId) => {
    const user = getReferencedRecord(context, "user", userId);
    const otherCrewIds = user.crewIds.filter((crewId) => crewId !== crew.id);
    const crewIds = crew.memberIds.includes(userId) ? [...otherCrewIds, crew.id] : otherCrewIds;
    return reviseRecord(user, { ...user, crewIds: crewIds.sort() });
  });
}

export function upsertCrew(
  mutation: MutationOf<"crew">,
  context: MutationContext,
): MutationEffects {
  const crew = context.records.getRecord("crew", mutation.entityId);
  if (!crew) {
    const newCrew: Crew = {
      id: mutation.entityId,
      companyId: context.actor.companyId,
      version: 1,
      name: getRequiredField(mutation, "name"),
      memberIds: mutation.payload.memberIds ?? [],
    };
    return {
      changes: { crew: [newCrew], user: reviseMembers(newCrew, [], context) },
      conflicts: [],
    };
  }

  const merge = mergeFields<CrewFields>(crew, mutation.payload, mutation.previousValues);
  const updatedCrew = { ...crew, ...merge.acceptedFields };
  return {
    changes: {
      crew: reviseRecord(crew, updatedCrew),
      user: reviseMembers(updatedCrew, crew.memberIds, context),
    },
    conflicts: buildFieldConflicts(mutation, merge.fieldConflicts),
  };
}
