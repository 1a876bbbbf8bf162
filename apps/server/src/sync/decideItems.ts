import { randomUUID } from "node:crypto";
import { applyMutation, CodedError, parseMutation, RecordSet } from "@meterway/domain";
import type {
  Conflict,
  ConflictDetails,
  Crew,
  Job,
  Mutation,
  MutationContext,
  PushResult,
  RecordReader,
} from "@meterway/domain";
import type { Acknowledgement } from "./processedItems";

export interface ParsedItem {
  id: string;
  mutation: Mutation | CodedError;
}

export interface PushDecision {
  results: PushResult[];
  /** The mutations of the acknowledged items, repeated ones included. */
  acknowledgedMutations: Mutation[];
  newAcknowledgements: Map<string, Acknowledgement>;
  changes: RecordSet;
  /**
   * These two include states that a later item replaced. After a restore, one push repeats days of
   * planning, and technicians have worked on each step of it.
   */
  reassignedJobs: Job[];
  editedCrews: Crew[];
  conflicts: Conflict[];
}

/** Returns a rule's refusal as a value. Any other error is a fault and fails the whole push. */
function catchRefusal<Result>(applyRule: () => Result): Result | CodedError {
  try {
    return applyRule();
  } catch (error) {
    if (error instanceof CodedError) {
      return error;
    }
    throw error;
  }
}

export function parseItem(item: { id: string }): ParsedItem {
  return { id: item.id, mutation: catchRefusal(() => parseMutation(item)) };
}

function findSubject(
  { entity, entityId }: ConflictDetails,
  records: RecordReader,
): string | undefined {
  switch (entity) {
    case "user":
      return records.getRecord("user", entityId)?.displayName;
    case "crew":
      return records.getRecord("crew", entityId)?.name;
    case "contract":
      return records.getRecord("contract", entityId)?.clientName;
    default: {
      const siteId = records.getRecord("job", entityId)?.siteId ?? entityId;
      return records.getRecord("site", siteId)?.address;
    }
  }
}

function buildLogEntry(details: ConflictDetails, context: MutationContext): Conflict {
  return {
    ...details,
    id: randomUUID(),
    userId: context.actor.id,
    subject: findSubject(details, context.records) ?? "",
    createdAt: context.now,
  };
}

function isReassigned(job: Job, records: RecordReader): boolean {
  const previousJob = records.getRecord("job", job.id);
  return job.crewId !== previousJob?.crewId || job.assigneeId !== previousJob.assigneeId;
}

/** Decides `items` in order, in memory. Each sees the effects of those before it in `context.records`. */
export function decideItems(
  items: ParsedItem[],
  context: MutationContext & { records: RecordSet },
  earlierAcknowledgements: Map<string, Acknowledgement>,
): PushDecision {
  const acknowledgedMutations: Mutation[] = [];
  const newAcknowledgements = new Map<string, Acknowledgement>();
  const changes = new RecordSet();
  const reassignedJobs: Job[] = [];
  const editedCrews: Crew[] = [];
  const conflicts: Conflict[] = [];

  function decideItem({ id, mutation }: ParsedItem): PushResult {
    const earlierResult = earlierAcknowledgements.get(id) ?? newAcknowledgements.get(id);
    if (mutation instanceof CodedError) {
      return earlierResult ?? { id, status: "rejected", error: mutation.toDetails() };
    }
    if (earlierResult) {
      acknowledgedMutations.push(mutation);
      return earlierResult;
    }
    const effects = catchRefusal(() => applyMutation(mutation, context));
    if (effects instanceof CodedError) {
      return { id, status: "rejected", error: effects.toDetails() };
    }

    const { job: jobs = [], crew: crews = [] } = effects.changes;
    reassignedJobs.push(...jobs.filter((job) => isReassigned(job, context.records)));
    editedCrews.push(...crews);
    context.records.putRecords(effects.changes);
    changes.putRecords(effects.changes);
    conflicts.push(...effects.conflicts.map((details) => buildLogEntry(details, context)));
    const acknowledgement: Acknowledgement = {
      id,
      status: effects.conflicts.length > 0 ? "conflict" : "applied",
      version: context.records.getRecord(mutation.entity, mutation.entityId)?.version,
    };
    acknowledgedMutations.push(mutation);
    newAcknowledgements.set(id, acknowledgement);
    return acknowledgement;
  }

  const results = items.map(decideItem);
  return {
    results,
    acknowledgedMutations,
    newAcknowledgements,
    changes,
    reassignedJobs,
    editedCrews,
    conflicts,
  };
}
