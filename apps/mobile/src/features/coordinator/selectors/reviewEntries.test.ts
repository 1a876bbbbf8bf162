import {
  buildJob,
  buildMedia,
  buildReport,
  buildSite,
  buildUser,
} from "../../../../../../test/support/builders";
import { createFakePhone } from "../../../../../../test/support/sync/fakePhone";
import { selectFilteredReviewEntries, selectReviewTagCounts } from "./reviewEntries";

const DEFAULT_FILTER = { status: "completed", tag: null, query: "" };
const earlierReport = buildReport({ closedAt: "2026-03-10T08:00:00.000Z" });
const laterReport = buildReport({ closedAt: "2026-03-11T08:00:00.000Z" });

/** A coordinator's phone with one job of `status` for each of `reports`. */
async function setUpReports(reports, status = "completed") {
  const { phone, pullPages } = await createFakePhone({ role: "coordinator" });
  const site = buildSite();
  const jobs = reports.map(({ id, jobId }) =>
    buildJob({ id: jobId, siteId: site.id, reportId: id, status }),
  );
  await pullPages({ sites: [site], jobs, reports });
  const buildFilter = (fields) => ({ ...DEFAULT_FILTER, status, ...fields });
  return {
    pullPages,
    listReports: (fields = {}) =>
      selectFilteredReviewEntries(phone.state, buildFilter(fields)).map(({ report }) => report),
    listTagCounts: (fields = {}) => selectReviewTagCounts(phone.state, buildFilter(fields)),
  };
}

it("lists the oldest undecided report first", async () => {
  const { listReports } = await setUpReports([laterReport, earlierReport]);
  expect(listReports()).toEqual([earlierReport, laterReport]);
});

it("lists the newest approved report first", async () => {
  const { listReports } = await setUpReports([earlierReport, laterReport], "approved");
  expect(listReports()).toEqual([laterReport, earlierReport]);
});

it("finds reports by their author's name", async () => {
  const author = buildUser({ displayName: "Jürgen Weiß" });
  const report = buildReport({ authorId: author.id });
  const { listReports, pullPages } = await setUpReports([report, earlierReport]);
  await pullPages({ users: [author] });
  expect(listReports({ query: "jurgen" })).toEqual([report]);
});

it("clears photos_missing when the photo arrives", async () => {
  const media = buildMedia();
  const report = buildReport({ id: media.reportId, photoIds: [media.id] });
  const { listTagCounts, pullPages } = await setUpReports([report]);
  await pullPages({ media: [media] });
  expect(listTagCounts()).toEqual([]);
});

it("flags a report whose visit has a second report", async () => {
  const { listReports, pullPages } = await setUpReports([earlierReport, laterReport]);
  await pullPages({ reports: [buildReport({ jobId: laterReport.jobId })] });
  expect(listReports({ tag: "flagged" })).toEqual([laterReport]);
});

it("does not flag a report for the report of an earlier visit", async () => {
  const report = buildReport({ visitNumber: 2 });
  const { listReports, pullPages } = await setUpReports([report]);
  await pullPages({ reports: [buildReport({ jobId: report.jobId, visitNumber: 1 })] });
  expect(listReports({ tag: "flagged" })).toEqual([]);
});

it("counts failed jobs by their cause", async () => {
  const reports = [
    buildReport({ outcome: "not_accessible", noAccessReason: "dog" }),
    buildReport({ outcome: "meter_missing" }),
  ];
  const { listTagCounts } = await setUpReports(reports, "failed");
  expect(listTagCounts()).toEqual([
    { tag: "dog", entryCount: 1 },
    { tag: "meter_missing", entryCount: 1 },
  ]);
});

it("keeps the filter's tag when no report has it", async () => {
  const { listTagCounts } = await setUpReports([earlierReport]);
  expect(listTagCounts({ tag: "no_position" })).toEqual([{ tag: "no_position", entryCount: 0 }]);
});
