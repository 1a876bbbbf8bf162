import { CodedError } from "@meterway/domain";
import type { PushResponse, User } from "@meterway/domain";
import type { Caller } from "../auth/sessionQueries";
import type { ServerContext } from "../context";
import { endShift } from "../positions/shifts";
import { runCompanyWrite } from "../records/runCompanyWrite";
import type { CompanyWrite } from "../records/runCompanyWrite";
import { saveRecords } from "../records/saveRecords";
import { conflictsTable } from "../records/tables";
import { getUser } from "../users/userQueries";
import { decideItems, parseItem } from "./decideItems";
import type { PushDecision } from "./decideItems";
import { loadMutationContext } from "./loadMutationContext";
import { insertAcknowledgements, selectAcknowledgements } from "./processedItems";
import { buildRecordChanges } from "./pushReply";
import { insertSupersededAssignments } from "./supersededAssignments";

async function saveDecision(
  write: CompanyWrite,
  userId: string,
  { changes, superseded, conflicts, newAcknowledgements }: PushDecision,
): Promise<void> {
  await saveRecords(write, {
    user: changes.listRecords("user"),
    crew: changes.listRecords("crew"),
    contract: changes.listRecords("contract"),
    site: changes.listRecords("site"),
    job: changes.listRecords("job"),
    report: changes.listRecords("report"),
  });
  await insertSupersededAssignments(write, superseded);
  await conflictsTable.upsertRows(write, conflicts);
  await insertAcknowledgements(write, userId, [...newAcknowledgements.values()]);
}

/** Ends the sockets and the shift to which an edited user is no longer entitled. */
async function revokeLostAccess(context: ServerContext, user: User): Promise<void> {
  await context.realtime.revalidateSockets(user.id);
  if (!user.active || user.role !== "technician") {
    await endShift(context, user);
  }
}

/** Applies `rawItems` in one transaction, and answers each with its own result. */
export async function pushItems(
  context: ServerContext,
  caller: Caller,
  rawItems: { id: string }[],
): Promise<PushResponse> {
  const { id: userId, companyId } = caller.user;
  const items = rawItems.map(parseItem);
  const itemIds = items.map(({ id }) => id);
  const mutations = items.flatMap(({ mutation }) =>
    mutation instanceof CodedError ? [] : mutation,
  );

  const { decision, mutationContext } = await runCompanyWrite(context, companyId, async (write) => {
    const [acknowledgements, user] = await Promise.all([
      selectAcknowledgements(write, userId, itemIds),
      // The user can have been disabled or demoted while the body arrived or the lock was held.
      getUser(write.client, companyId, userId),
    ]);
    const mutationContext = await loadMutationContext(write, { ...caller, user }, mutations);
    const decision = decideItems(items, mutationContext, acknowledgements);
    await saveDecision(write, userId, decision);
    return { decision, mutationContext };
  });

  for (const user of decision.changes.listRecords("user")) {
    await revokeLostAccess(context, user);
  }
  return {
    results: decision.results,
    serverTime: mutationContext.now,
    ...buildRecordChanges(decision.acknowledgedMutations, mutationContext),
  };
}
