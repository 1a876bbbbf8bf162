import { addCalendarDays } from "@meterway/domain";
import { buildJobEdit } from "../support/server/testActions";
import { buildReportItem, createTestCompany } from "../support/server/testCompany";
import type { TestCompany } from "../support/server/testCompany";
import { setUpTestServer } from "../support/server/testServer";

const server = setUpTestServer();
let company: TestCompany;

beforeEach(async () => {
  company = await createTestCompany(server);
});

async function pullAfterItem(item: object) {
  const { cursor } = await company.coordinator.pullChanges();
  await company.admin.applyItems(item);
  return company.coordinator.pullChanges(cursor);
}

describe("contract progress", () => {
  async function getProgress({ id } = company.contract) {
    const { contractProgress } = await company.coordinator.pullChanges();
    return contractProgress.find(({ contractId }) => contractId === id);
  }

  it("counts an approved job outside the scope as completed", async () => {
    const job = await company.addJob({ plannedDate: addCalendarDays(company.getToday(), -30) });

    await company.coordinator.applyItems(
      buildReportItem(job),
      buildJobEdit(job, { status: "approved" }),
    );

    expect(await getProgress()).toMatchObject({ totalCount: 1, completedCount: 1, failedCount: 0 });
  });

  it("counts a failed job until it is reopened", async () => {
    const job = await company.addJob();
    await company.technician.applyItems(
      buildReportItem(job, { outcome: "other", notes: "Flooded" }),
    );
    const failedProgress = await getProgress();

    await company.coordinator.applyItems(
      buildJobEdit(job, { status: "reopened", reopenNote: "Retry" }),
    );

    expect(failedProgress).toMatchObject({ totalCount: 1, failedCount: 1 });
    expect(await getProgress()).toMatchObject({ totalCount: 1, failedCount: 0 });
  });

  it("leaves out a deleted job", async () => {
    const job = await company.addJob();

    const page = await pullAfterItem({
      entity: "job",
      entityId: job.id,
      op: "delete",
    });

    expect(page.contractProgress).toMatchObject([{ totalCount: 0 }]);
  });

  it("sends both totals when a job moves to another contract", async () => {
    const job = await company.addJob();
    const { id: contractId } = await company.addContract({ code: "RW-Q2" });

    const { contractProgress } = await pullAfterItem(buildJobEdit(job, { contractId }));

    expect(
      contractProgress.sort((first, second) => first.totalCount - second.totalCount),
    ).toMatchObject([
      { contractId: company.contract.id, totalCount: 0 },
      { contractId, totalCount: 1 },
    ]);
  });
});
