import { CodedError } from "@meterway/domain";
import type { PushResponse, User } from "@meterway/domain";
import type { Caller } from "../auth/sessionQueries";
import type { ServerContext } from "../context";
import { endShift } from "../positions/shifts";
import { insertAssignments, insertMemberships } from "../records/assignmentHistory";
import { runCompanyWrite } from "../records/runCompanyWrite";
import type { CompanyWrite } from "../records/runCompanyWrite";
import { saveRecords } from "../records/saveRecords";
import { conflictsTable } from "../records/tables";
import { decideItems, parseItem } from "./decideItems";
import type { PushDecision } from "./decideItems";
import { loadMutationContext } from "./loadMutationContext";
import { insertAcknowledgements, selectAcknowledgements } from "./processedItems";
import { buildPushReply } from "./pushReply";

async function saveDecision(
  write: CompanyWrite,
  userId: string,
  decision: PushDecision,
): Promise<void> {
  const { changes } = decision;
  await Promise.all([
    saveRecords(write, {
      user: changes.listRecords("user"),
      crew: changes.listRecords("crew"),
      contract: changes.listRecords("contract"),
      site: changes.listRecords("site"),
      job: changes.listRecords("job"),
      report: changes.listRecords("report"),
    }),
    insertAssignments(write, decision.reassignedJobs),
    insertMemberships(write, decision.editedCrews),
    conflictsTable.upsertRows(write, decision.conflicts),
    insertAcknowledgements(write, userId, [...decision.newAcknowledgements.values()]),
  ]);
}

/** Ends the sockets and the shift to which an edited user is no longer entitled. */
async function revokeLostAccess(context: ServerContext, user: User): Promise<void> {
  await context.realtime.revalidateSockets(user.id);
  if (!user.active || user.role !== "technician") {
    await endShift(context, user);
  }
}

/** Applies `rawItems` in one transaction, and returns the encoded reply after the commit. */
export async function pushItems<Body>(
  context: ServerContext,
  caller: Caller,
  rawItems: { id: string }[],
  encodeReply: (reply: PushResponse) => Promise<Body>,
): Promise<Body> {
  const { id: userId, companyId } = caller.user;
  const items = rawItems.map(parseItem);
  const itemIds = items.map(({ id }) => id);
  const mutations = items.flatMap(({ mutation }) =>
    mutation instanceof CodedError ? [] : mutation,
  );

  const { changes, body } = await runCompanyWrite(context, companyId, async (write) => {
    const [mutationContext, acknowledgements] = await Promise.all([
      loadMutationContext(write, caller, mutations),
      selectAcknowledgements(write, userId, itemIds),
    ]);
    const decision = decideItems(items, mutationContext, acknowledgements);
    const reply = buildPushReply(decision, mutationContext);
    const saving = saveDecision(write, userId, decision);
    // The reply is encoded while PostgreSQL writes.
    const body = encodeReply(reply);
    await saving;
    return { changes: decision.changes, body };
  });

  for (const user of changes.listRecords("user")) {
    await revokeLostAccess(context, user);
  }
  return body;
}
