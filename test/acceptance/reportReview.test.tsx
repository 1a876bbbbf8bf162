import { randomUUID } from "node:crypto";
import { fireEventAsync, screen, waitFor, within } from "@testing-library/react-native";
import supertest from "supertest";
import { DECISION_COOLDOWN_MS } from "../../apps/mobile/src/features/coordinator/hooks/review/useReviewQueue";
import { launchMyDay, openJobDetail } from "../support/app/myDayActions";
import {
  NO_ACCESS_REPORT,
  addClosedJob,
  buildReadings,
  getServerJob,
  launchReportReview,
  launchReviewTab,
} from "../support/app/reviewActions";
import { signOut } from "../support/app/signOut";
import { fillField, pressButton } from "../support/app/userActions";
import { addPendingMedia, buildJobEdit } from "../support/server/testActions";
import { TEST_SERIAL, buildReportItem, createTestCompany } from "../support/server/testCompany";
import type { TestCompany } from "../support/server/testCompany";
import { setUpTestServer } from "../support/server/testServer";

const server = setUpTestServer();
let company: TestCompany;

beforeEach(async () => {
  company = await createTestCompany(server);
});

afterEach(() => jest.restoreAllMocks());

/** Keeps a second tap inside the cooldown, however slowly the machine renders. */
function extendDecisionCooldown() {
  const startTimer = setTimeout;
  jest
    .spyOn(globalThis, "setTimeout")
    .mockImplementation((callback, delayMs, ...args) =>
      startTimer(callback, delayMs === DECISION_COOLDOWN_MS ? 60_000 : delayMs, ...args),
    );
}

async function addReportWithPhotos(photoCount: number, uploadCount: number) {
  const photoIds = Array.from({ length: photoCount }, () => randomUUID());
  const { reportId } = await addClosedJob(company, "2 Mill Lane", { photoIds });
  for (const id of photoIds.slice(0, uploadCount)) {
    await company.technician.uploadMedia({ id, reportId, content: Buffer.from(id) });
  }
  return photoIds;
}

/** Downloads the image of the button named `name`, as the native image view would. */
async function downloadImage(name: string) {
  const button = await screen.findByRole("button", { name });
  const image = await waitFor(() => button.find(({ props }) => Boolean(props.source?.uri)));
  const { uri, headers } = image.props.source;
  return (await supertest(uri).get("").set(headers).responseType("blob")).body.toString();
}

it("acceptance check 12: a reopened job reaches the technician with the note", async () => {
  await addClosedJob(company, "2 Mill Lane");
  const coordinatorPhone = await launchReportReview(company, "2 Mill Lane");

  await pressButton("Reopen with note");
  await fillField("Note for the technician", "The photo is blurred");
  await pressButton("Reopen job");
  await screen.findByText("Nothing to review");
  await coordinatorPhone.syncNow();
  await launchMyDay(company);
  await openJobDetail("2 Mill Lane");

  expect(await screen.findByText("Reopened")).toBeVisible();
  expect(screen.getByText(/The photo is blurred/)).toBeVisible();
});

it("acceptance check 4: the coordinator sees the uploaded photos", async () => {
  const photoIds = await addReportWithPhotos(2, 2);

  await launchReportReview(company, "2 Mill Lane");

  expect(await downloadImage("Open photo 1 of 2")).toBe(photoIds[0]);
  expect(await downloadImage("Open photo 2 of 2")).toBe(photoIds[1]);
});

it("counts the photos that have not arrived", async () => {
  await addReportWithPhotos(3, 1);

  await launchReportReview(company, "2 Mill Lane");

  expect(await screen.findByText("2 photos have not arrived yet.")).toBeVisible();
});

describe("an attachment", () => {
  async function openAttachment() {
    const media = await addPendingMedia(company, { kind: "file" });
    await company.technician.uploadMedia({
      ...media,
      name: "Permit.pdf",
      content: Buffer.from("permit"),
    });
    const { files, shareSheet } = (await launchReportReview(company, "18 Alder Street")).services;
    await pressButton(/Permit\.pdf/);
    await waitFor(() => expect(shareSheet.sharedFiles).toHaveLength(1));
    return { files, uri: shareSheet.sharedFiles[0].uri };
  }

  it("opens in the share sheet", async () => {
    const { files, uri } = await openAttachment();

    expect(Buffer.from(files.readBytes(uri)).toString()).toBe("permit");
  });

  it("is deleted at sign-out", async () => {
    const { files, uri } = await openAttachment();
    await pressButton("Back");

    await signOut();

    expect(await files.getByteCount(uri)).toBeNull();
  });
});

it("shows both meters of a replacement", async () => {
  const installedMeter = { serial: "26WM000123", readings: buildReadings(2) };
  await addClosedJob(company, "2 Mill Lane", { installedMeter }, { type: "replacement" });

  await launchReportReview(company, "2 Mill Lane");

  for (const text of [
    "Removed meter",
    TEST_SERIAL,
    "5042 m³",
    "Installed meter",
    "26WM000123",
    "2 m³",
  ]) {
    expect(await screen.findByText(text)).toBeVisible();
  }
});

it("approves a report", async () => {
  const job = await addClosedJob(company, "2 Mill Lane");
  const phone = await launchReportReview(company, "2 Mill Lane");

  await pressButton("Approve");
  await screen.findByText("Nothing to review");
  await phone.syncNow();

  expect(await getServerJob(company, job)).toMatchObject({ status: "approved" });
});

it("sends an offline approval when the signal returns", async () => {
  const job = await addClosedJob(company, "2 Mill Lane");
  const phone = await launchReportReview(company, "2 Mill Lane");
  await phone.setAirplaneMode(true);

  await pressButton("Approve");
  await screen.findByText("1 unsynced");
  await phone.setAirplaneMode(false);

  await screen.findByText("Synced");
  expect(await getServerJob(company, job)).toMatchObject({ status: "approved" });
});

it("requires a note to reopen", async () => {
  await addClosedJob(company, "2 Mill Lane");
  await launchReportReview(company, "2 Mill Lane");

  await pressButton("Reopen with note");
  await pressButton("Reopen job");

  expect(await screen.findByText("Fill in this field.")).toBeVisible();
});

it("offers a failed job a revisit instead of approval", async () => {
  await addClosedJob(company, "2 Mill Lane", NO_ACCESS_REPORT);
  await launchReviewTab(company);

  await pressButton("1 Failed");
  await pressButton(/2 Mill Lane/);

  expect(await screen.findByRole("button", { name: "Plan a revisit" })).toBeVisible();
  expect(screen.queryByRole("button", { name: "Approve" })).toBeNull();
});

it("opens an earlier visit's report", async () => {
  const job = await addClosedJob(company, "2 Mill Lane", { notes: "Glass was fogged." });
  const reopenItem = buildJobEdit(job, { status: "reopened", reopenNote: "Wipe the glass" });
  const { jobs } = await company.coordinator.applyItems(reopenItem);
  await company.technician.applyItems(buildReportItem(jobs[0]));
  await launchReportReview(company, "2 Mill Lane");

  await pressButton(/visit 1/);

  expect(await screen.findByText("Glass was fogged.")).toBeVisible();
});

it("shows a crew mate's second report with its conflict", async () => {
  const crewMate = await company.addUser("technician", "Luca Moretti");
  const crew = await company.addCrew("Harbour", [company.technician.user.id, crewMate.user.id]);
  const job = await addClosedJob(company, "2 Mill Lane", {}, { crewId: crew.id });
  await crewMate.pushItems(buildReportItem(job));

  await launchReportReview(company, "2 Mill Lane");

  const row = await screen.findByRole("button", { name: /Second report/ });
  expect(within(row).getByText(/Luca Moretti/)).toBeVisible();
  expect(screen.getByText(/Luca Moretti sent a second report/)).toBeVisible();
});

describe("with three reports", () => {
  beforeEach(async () => {
    for (const address of ["2 Mill Lane", "4 Mill Lane", "6 Mill Lane"]) {
      await addClosedJob(company, address);
    }
    await launchReportReview(company, "2 Mill Lane");
  });

  it("steps forward and back", async () => {
    await pressButton("Next report");
    await pressButton("Next report");
    await pressButton("Previous report");

    expect(await screen.findByText("Report 2 of 3")).toBeVisible();
    expect(screen.getByText("4 Mill Lane")).toBeVisible();
  });

  it("advances after each decision", async () => {
    await pressButton("Approve");
    await screen.findByText("Report 2 of 3");
    await pressButton("Reopen with note");
    await fillField("Note for the technician", "Read it again");
    await pressButton("Reopen job");

    expect(await screen.findByText("Report 3 of 3")).toBeVisible();
  });

  it("skips a report that is already decided", async () => {
    await pressButton("Next report");
    await pressButton("Approve");
    await screen.findByText("Report 3 of 3");
    await pressButton("Previous report");
    await pressButton("Previous report");

    await pressButton("Approve");

    expect(await screen.findByText("Report 3 of 3")).toBeVisible();
  });

  it("approves only one report on a double tap", async () => {
    const approveButton = await screen.findByRole("button", { name: "Approve" });
    extendDecisionCooldown();

    await fireEventAsync.press(approveButton);
    await screen.findByText("Report 2 of 3");
    await fireEventAsync.press(screen.getByRole("button", { name: "Approve" }));

    expect(screen.getByText("Report 2 of 3")).toBeVisible();
    expect(screen.getByText("Completed")).toBeVisible();
  });
});
