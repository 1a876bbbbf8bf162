import { createHash } from "node:crypto";
import { millisecondsInDay } from "date-fns/constants";
import { selectOutboxItems, selectUnsentUploads } from "../../apps/mobile/src/store";
import { SENT_ITEM_RETENTION_MS } from "../../apps/mobile/src/store/pruning";
import { expectConverged, indexById, readServerRecords } from "../support/sync/convergence";
import type { Simulation } from "./createSimulation";
import type { SimulatedPhone } from "./SimulatedPhone";

const hashBytes = (bytes: Buffer) => createHash("sha256").update(bytes).digest("hex");

/** Also run between other operations, because the next full sync would hide a missed change. */
export async function reconnectAndVerify(phone: SimulatedPhone, { server }: Simulation) {
  await phone.reconnect();
  if (phone.isSignedIn) {
    expect([...selectOutboxItems(phone.state), ...selectUnsentUploads(phone.state)]).toEqual([]);
    await expectConverged(phone.state, server.context);
  }
}

export async function expectReportsStoredOnce({ server, company, technicians }: Simulation) {
  const { reports, media } = await readServerRecords(server.context, company.id);
  const hashPhoto = async (id) =>
    hashBytes((await company.admin.downloadMedia(id).expect(200)).body);
  const storedReports = [];
  for (const { id, jobId, authorId, version, readings, photoIds } of reports) {
    const photos = await Promise.all(photoIds.map(hashPhoto));
    storedReports.push({ id, jobId, authorId, version, readingValue: readings[0].value, photos });
  }
  const expectedReports = technicians.flatMap(({ client, closedReports }) =>
    closedReports.map((report) => ({
      ...report,
      authorId: client.user.id,
      version: 1,
      photos: report.photos.map(hashBytes),
    })),
  );
  expect(indexById(storedReports)).toEqual(indexById(expectedReports));
  expect(media).toHaveLength(expectedReports.flatMap(({ photos }) => photos).length);
}

/** Each submitted item was acknowledged under one id, and each repetition returned its first result. */
export function expectItemsAppliedOnce({ network, submittedItemCount }: SimulatedPhone) {
  const distinctResults = new Set(
    network
      .listReplyBodies("/sync/push")
      .flatMap(({ results }) => results)
      .filter(({ status }) => status !== "rejected")
      .map(({ id, status, version }) => `${id} ${status} ${version}`),
  );
  expect({ appliedItemCount: distinctResults.size }).toEqual({
    appliedItemCount: submittedItemCount,
  });
}

export async function expectSentWorkPruned(simulation: Simulation) {
  await simulation.advanceTime(SENT_ITEM_RETENTION_MS + millisecondsInDay);
  for (const phone of simulation.phones) {
    await reconnectAndVerify(phone, simulation);
    const { sentItem, site, job } = phone.state.tables;
    expect({
      files: await phone.services.files.listDocuments("media"),
      sentItemCount: sentItem.size,
      siteCount: site.size,
    }).toEqual({ files: [], sentItemCount: 0, siteCount: job.size });
  }
}
