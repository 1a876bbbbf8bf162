import { buildPullReply, buildPushReply } from "../../../../dev/standins/fakeApi";
import {
  buildConflict,
  buildDraft,
  buildMedia,
  buildReport,
  buildSite,
} from "../../../../test/support/builders";
import {
  createFakePhone,
  DAY_MS,
  FULL_SYNC,
  PHOTO,
  PULL,
  PUSH,
  UPLOAD,
} from "../../../../test/support/sync/fakePhone";
import {
  selectConflicts,
  selectCurrentUser,
  selectJobById,
  selectJobs,
  selectSiteById,
  selectSites,
} from "../store";

it("keeps unsent work on top of a pulled change", async () => {
  const { phone, api, job, pullPages } = await createFakePhone();
  api.setReply(PUSH, "offline");
  await phone.startJob(job);
  await pullPages({ jobs: [{ ...job, version: 2, instructions: "Ring twice" }] });
  expect(selectJobById(phone.state, job.id)).toMatchObject({
    status: "in_progress",
    instructions: "Ring twice",
  });
});

it("ignores a cached record that is older than the pulled one", async () => {
  const { phone, job, pullPages } = await createFakePhone();
  await pullPages({ jobs: [{ ...job, version: 3 }] });
  await phone.commands.cacheRecords({ jobs: [{ ...job, version: 2 }] });
  expect(selectJobById(phone.state, job.id).version).toBe(3);
});

it("takes the user's new role from a pull", async () => {
  const { phone, user, pullPages } = await createFakePhone();
  await pullPages({ users: [{ ...user, role: "coordinator", version: 2 }] });
  expect(selectCurrentUser(phone.state).role).toBe("coordinator");
});

it("removes a job together with its site", async () => {
  const { phone, job, pullPages } = await createFakePhone();
  await pullPages({ removedJobIds: [job.id] });
  expect([...selectJobs(phone.state), ...selectSites(phone.state)]).toEqual([]);
});

it("removes a job's reports and media records with it", async () => {
  const { phone, job, pullPages } = await createFakePhone();
  const report = buildReport({ jobId: job.id });
  await pullPages({ reports: [report], media: [buildMedia({ reportId: report.id })] });
  await pullPages({ removedJobIds: [job.id] });
  expect([...phone.state.tables.report, ...phone.state.tables.media]).toEqual([]);
});

it("removes a job that the push reply lists as removed", async () => {
  const { phone, api, job } = await createFakePhone();
  api.setReply(PUSH, (request) => buildPushReply(request, { removedJobIds: [job.id] }));
  await phone.startJob(job);
  await phone.sync();
  expect(selectJobs(phone.state)).toEqual([]);
});

it("keeps a cached site that has no job yet", async () => {
  const { phone } = await createFakePhone({ role: "coordinator" });
  const site = buildSite();
  await phone.commands.cacheRecords({ sites: [site] });
  await phone.sync();
  expect(selectSiteById(phone.state, site.id)).toEqual(site);
});

it("removes conflicts after 30 days", async () => {
  const { phone, pullPages } = await createFakePhone();
  await pullPages({ conflicts: [buildConflict()] });
  expect(selectConflicts(phone.state)).toHaveLength(1);
  jest.advanceTimersByTime(31 * DAY_MS);
  await phone.sync();
  expect(selectConflicts(phone.state)).toEqual([]);
});

describe("a full sync", () => {
  it("removes the jobs that no page listed", async () => {
    const { phone, jobs, pullPages } = await createFakePhone({ jobCount: 3 });
    await pullPages(
      { ...FULL_SYNC, jobs: [jobs[0]], hasMore: true },
      { isFullSync: true, jobs: [jobs[1]] },
    );
    expect(selectJobs(phone.state)).toEqual(jobs.slice(0, 2));
  });

  it("deletes a file whose row was never written", async () => {
    const { phone, job, storage, files, pullPages } = await createFakePhone();
    storage.failNthWrite(1);
    await expect(phone.closeJob(job, [PHOTO])).rejects.toThrow();
    await pullPages(FULL_SYNC);
    expect(files.bytesByUri.size).toBe(0);
  });

  it("removes nothing before its last page", async () => {
    const { phone, api, jobs } = await createFakePhone();
    api.queueReplies(PULL, buildPullReply({ ...FULL_SYNC, hasMore: true }), "offline");
    await phone.sync();
    expect(selectJobs(phone.state)).toEqual(jobs);
  });

  it("starts again if the app restarts between its pages", async () => {
    const { phone, api } = await createFakePhone();
    api.queueReplies(PULL, buildPullReply({ ...FULL_SYNC, hasMore: true }), "offline");
    await phone.sync();
    await phone.restartApp();
    await phone.sync();
    expect(api.listRequests(PULL).at(-1).query).toEqual({ since: null });
  });

  it("keeps an unlisted job that has a draft", async () => {
    const { phone, job, pullPages } = await createFakePhone();
    await phone.commands.saveDraft(buildDraft({ jobId: job.id }));
    await pullPages(FULL_SYNC);
    expect(selectJobs(phone.state)).toEqual([job]);
  });

  it("drops that job once its report is acknowledged", async () => {
    const { phone, job, pullPages } = await createFakePhone();
    const draft = buildDraft({ jobId: job.id });
    await phone.commands.saveDraft(draft);
    await pullPages(FULL_SYNC);
    await phone.closeDraft(draft, job);
    await phone.sync();
    expect(selectJobs(phone.state)).toEqual([]);
  });
});

describe("a new syncEpoch", () => {
  const RESTORED = { ...FULL_SYNC, syncEpoch: "epoch-2" };

  it("replaces a record by its older version", async () => {
    const { phone, job, pullPages } = await createFakePhone();
    await pullPages({ jobs: [{ ...job, version: 3 }] });
    await pullPages({ ...RESTORED, jobs: [job] });
    expect(selectJobById(phone.state, job.id).version).toBe(1);
  });

  it("takes an older version of a job that returns later", async () => {
    const { phone, job, pullPages } = await createFakePhone();
    await pullPages({ jobs: [{ ...job, version: 3 }] });
    await phone.commands.saveDraft(buildDraft({ jobId: job.id }));
    await pullPages(RESTORED);
    await pullPages({ syncEpoch: RESTORED.syncEpoch, jobs: [job] });
    expect(selectJobById(phone.state, job.id)).toEqual(job);
  });

  it("sends an acknowledged report and its photo again", async () => {
    const { phone, api, job, pullPages } = await createFakePhone();
    await phone.closeJob(job, [PHOTO]);
    await phone.sync();
    await pullPages({ ...RESTORED, jobs: [job] });
    const [first, second] = api.listRequests(PUSH);
    expect(second.body).toEqual(first.body);
    expect(api.listRequests(UPLOAD)).toHaveLength(2);
  });
});
