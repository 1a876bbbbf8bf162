import { randomUUID } from "node:crypto";
import { existsSync } from "node:fs";
import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";
import { millisecondsInDay } from "date-fns/constants";
import {
  CONFLICT_LOG_DAYS,
  deleteExpiredRows,
  PROCESSED_ITEM_DAYS,
} from "../../apps/server/src/housekeeping/expiredRows";
import {
  deleteOrphanedFiles,
  INCOMING_FILE_DAYS,
  ORPHANED_FILE_DAYS,
} from "../../apps/server/src/housekeeping/orphanedFiles";
import {
  FIRST_RUN_DELAY_MS,
  scheduleHousekeeping,
} from "../../apps/server/src/housekeeping/scheduleHousekeeping";
import { getMediaPath } from "../../apps/server/src/media/mediaFiles";
import { addPendingMedia, buildJobEdit, setOnShift } from "../support/server/testActions";
import { buildReportItem, createTestCompany } from "../support/server/testCompany";
import type { TestCompany } from "../support/server/testCompany";
import { setUpTestServer } from "../support/server/testServer";
import { setUpSockets } from "../support/server/testSockets";

const connectSocket = setUpSockets();
const server = setUpTestServer();
let company: TestCompany;

beforeEach(async () => {
  company = await createTestCompany(server);
});

async function runHousekeepingAfter(dayCount: number) {
  server.setClock(Date.now() + dayCount * millisecondsInDay);
  await deleteExpiredRows(server.context);
  await deleteOrphanedFiles(server.context);
}

async function countRows(table: string) {
  return (await server.queryRows(`SELECT count(*) FROM ${table}`))[0].count;
}

async function createMediaFile(relativePath: string) {
  const filePath = path.join(server.context.config.mediaDirectory, relativePath);
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, "bytes");
  return filePath;
}

describe("housekeeping", () => {
  it.each([
    { table: "rate_limits", keptDayCount: 0 },
    { table: "shifts", keptDayCount: 0 },
    { table: "sessions", keptDayCount: 29 },
    { table: "processed_items", keptDayCount: PROCESSED_ITEM_DAYS - 1 },
    { table: "conflicts", keptDayCount: CONFLICT_LOG_DAYS - 1 },
  ])(
    "keeps $table after $keptDayCount days and deletes them two days later",
    async ({ table, keptDayCount }) => {
      await setOnShift(company.technician, true);
      await company.admin.pushItems(
        buildJobEdit(await company.addJob(), { order: 2 }, { order: 1 }),
      );

      await runHousekeepingAfter(keptDayCount);
      const keptRowCount = await countRows(table);
      await runHousekeepingAfter(keptDayCount + 2);

      expect(keptRowCount).toBeGreaterThan(0);
      expect(await countRows(table)).toBe(0);
    },
  );

  it("does not let a report that is repeated later be stored twice", async () => {
    const item = buildReportItem(await company.addJob());
    await company.technician.applyItems(item);
    await runHousekeepingAfter(PROCESSED_ITEM_DAYS + 1);

    await (await company.technician.addSession()).applyItems(item);

    const coordinator = await company.coordinator.addSession();
    expect(await coordinator.pullChanges()).toMatchObject({
      reports: [{ version: 1 }],
      conflicts: [],
    });
  });

  it.each([
    ["a cut upload", INCOMING_FILE_DAYS, () => "incoming/upload"],
    ["a file without a row", ORPHANED_FILE_DAYS, () => getMediaPath("", company.id, randomUUID())],
  ])("deletes %s after %i days", async (_name, dayCount, getPath) => {
    const filePath = await createMediaFile(getPath());

    await runHousekeepingAfter(dayCount - 0.5);
    const wasKept = existsSync(filePath);
    await runHousekeepingAfter(dayCount + 0.5);

    expect(wasKept).toBe(true);
    expect(existsSync(filePath)).toBe(false);
  });

  it("keeps stored media", async () => {
    const media = await addPendingMedia(company);
    await company.technician.uploadMedia(media).expect(200);

    await runHousekeepingAfter(1000);

    expect(
      existsSync(getMediaPath(server.context.config.mediaDirectory, company.id, media.id)),
    ).toBe(true);
  });

  it.each([
    ["of an unknown company", () => getMediaPath("", randomUUID(), randomUUID())],
    ["that an operator left in a company's directory", () => `${company.id}/README`],
  ])("keeps a file %s", async (_name, getPath) => {
    const filePath = await createMediaFile(getPath());

    await runHousekeepingAfter(1000);

    expect(existsSync(filePath)).toBe(true);
  });

  it("first runs FIRST_RUN_DELAY_MS after the start, and announces yesterday's shift as ended", async () => {
    await setOnShift(company.technician, true);
    const socket = await connectSocket(company.coordinator);
    server.advanceClock(millisecondsInDay);

    jest.useFakeTimers({ doNotFake: ["nextTick"] });
    const cancelHousekeeping = scheduleHousekeeping(server.context);
    jest.advanceTimersByTime(FIRST_RUN_DELAY_MS);
    cancelHousekeeping();
    jest.useRealTimers();

    expect(await socket.waitForEvent("position:remove")).toEqual({
      userId: company.technician.user.id,
    });
  });
});
