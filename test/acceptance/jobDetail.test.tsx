import { randomUUID } from "node:crypto";
import { act, screen, waitFor } from "@testing-library/react-native";
import { METER_FIX_TIMEOUT_MS } from "../../apps/mobile/src/features/technician/hooks/job/useMeterPosition";
import { launchMyDay, openJobDetail } from "../support/app/myDayActions";
import { pressButton } from "../support/app/userActions";
import { addPendingMedia, buildJobEdit } from "../support/server/testActions";
import { buildReportItem, createTestCompany } from "../support/server/testCompany";
import type { TestCompany } from "../support/server/testCompany";
import { setUpTestServer } from "../support/server/testServer";

const METER_COORDINATES = { lat: 45.4644, lng: 9.1903 };

const server = setUpTestServer();
let company: TestCompany;

beforeEach(async () => {
  company = await createTestCompany(server);
});
afterEach(() => jest.useRealTimers());

async function openJobOffline() {
  const phone = await launchMyDay(company);
  await phone.setAirplaneMode(true);
  await openJobDetail();
  return phone.services;
}

it.each([
  ["approximate", "geo:0,0?q=18%20Alder%20Street"],
  ["exact", "geo:0,0?q=45.464200,9.190000"],
])("acceptance check 7: Navigate to an %s site opens %s", async (precision, expectedUrl) => {
  await company.addJob({ site: { precision } });
  const { links } = await openJobOffline();

  await pressButton("Navigate");

  expect(links.openedUrls).toEqual([expectedUrl]);
});

describe("Meter is here", () => {
  async function locateMeterWith(fix: object) {
    await company.addJob();
    const { location } = await openJobOffline();
    location.currentFix = { ...METER_COORDINATES, accuracyM: 5, ...fix };
    jest.useFakeTimers({ doNotFake: ["nextTick", "setImmediate", "queueMicrotask"] });
    await pressButton("Meter is here");
    await screen.findByText("Finding your position");
    return location;
  }

  const buildStaleFix = () => ({ timestampMs: Date.now() - 10 * 60_000 });

  it("acceptance check 6: a good fix makes the pin solid and the server's site exact", async () => {
    const job = await company.addJob();
    const phone = await launchMyDay(company);
    phone.services.location.currentFix = { ...METER_COORDINATES, accuracyM: 5 };
    await openJobDetail();
    expect(screen.getByTestId("approximate-pin")).toBeVisible();

    await pressButton("Meter is here");

    expect(await screen.findByTestId("exact-pin")).toBeVisible();
    await waitFor(async () => {
      const { site } = await company.getJobView(job.id);
      expect(site).toMatchObject({ ...METER_COORDINATES, precision: "exact" });
    });
  });

  it("warns instead of saving a fix that is less accurate than 30 m", async () => {
    await locateMeterWith({ accuracyM: 31 });

    await act(() => jest.advanceTimersByTimeAsync(METER_FIX_TIMEOUT_MS));

    expect(screen.getByText(/may be more than 30 m from the meter/)).toBeVisible();
    await pressButton("Cancel");
    expect(screen.getByText("Approximate position")).toBeVisible();
  });

  it("saves a poor fix after the confirmation", async () => {
    await locateMeterWith({ accuracyM: 65 });

    await pressButton("Use this position");
    await pressButton("Save anyway");

    expect(await screen.findByText("Exact position")).toBeVisible();
  });

  it("leaves the site unchanged when only a stale fix arrives before the timeout", async () => {
    await locateMeterWith(buildStaleFix());

    await act(() => jest.advanceTimersByTimeAsync(METER_FIX_TIMEOUT_MS));

    expect(screen.getByText("No position found")).toBeVisible();
    await pressButton("Cancel");
    expect(screen.getByText("Approximate position")).toBeVisible();
  });

  it("saves the fresh fix that follows a stale one", async () => {
    const location = await locateMeterWith(buildStaleFix());

    await act(async () => location.emitFix({ ...METER_COORDINATES, accuracyM: 8 }));

    expect(await screen.findByText("Exact position")).toBeVisible();
  });

  it("ignores a fix that arrives after Cancel", async () => {
    const location = await locateMeterWith({ accuracyM: 65 });

    await pressButton("Cancel");
    await act(async () => location.emitFix({ ...METER_COORDINATES, accuracyM: 8 }));

    expect(screen.getByText("Approximate position")).toBeVisible();
  });

  it.each(["denied", "reduced"] as const)(
    "links to the settings when the permission is %s",
    async (permission) => {
      await company.addJob();
      const { location, links } = await openJobOffline();
      location.permissionAnswer = permission;

      await pressButton("Meter is here");
      await pressButton("Open settings");

      expect(links.settingsOpenCount).toBe(1);
    },
  );
});

describe("the job's details", () => {
  it("shows the last visit's outcome, reason and hint offline", async () => {
    const job = await company.addJob();
    const visit = { outcome: "not_accessible", noAccessReason: "dog", accessHint: "Side gate" };
    await company.technician.applyItems(buildReportItem(job, visit));
    await company.coordinator.applyItems(
      buildJobEdit(job, { status: "reopened", visitNumber: 1, reopenNote: "Owner home after 2" }),
    );

    await openJobOffline();

    expect(screen.getByText(/Not accessible · Dog$/)).toBeVisible();
    expect(screen.getByText("Side gate")).toBeVisible();
  });

  it("shows the last reading of each register", async () => {
    const lastReadings = [
      { register: "Day", value: 1200, unit: "kWh" },
      { register: "Night", value: 340.5, unit: "kWh" },
    ];
    await company.addJob({ site: { lastReadings } });

    await openJobOffline();

    expect(screen.getByText("1200 kWh")).toBeVisible();
    expect(screen.getByText("340.5 kWh")).toBeVisible();
  });

  it("calls the site's contact", async () => {
    await company.addJob({ site: { contactPhone: "+39 02 1234 5678" } });
    const { links } = await openJobOffline();

    await pressButton("Call");

    expect(links.openedUrls).toEqual(["tel:+390212345678"]);
  });

  it("says so when the office takes the open job away", async () => {
    const job = await company.addJob();
    await launchMyDay(company);
    await openJobDetail();

    await act(() => company.coordinator.applyItems(buildJobEdit(job, { crewId: null })));

    expect(await screen.findByText("The office took this job off your day")).toBeVisible();
  });
});

describe("a closed job", () => {
  it("has the No position mark when its report has no coordinates", async () => {
    const fields = { lat: null, lng: null, accuracyM: null };
    await company.technician.applyItems(buildReportItem(await company.addJob(), fields));

    await openJobOffline();

    expect(screen.getByText("No position")).toBeVisible();
  });

  it("shares a downloaded attachment under its own name", async () => {
    const media = await addPendingMedia(company, { kind: "file" });
    await company.technician.uploadMedia({ ...media, name: "Permit.pdf" });
    const { services } = await launchMyDay(company);
    await openJobDetail();

    await pressButton("View report");
    await pressButton(/Permit\.pdf/);

    await waitFor(() => expect(services.shareSheet.sharedFiles[0].uri).toMatch(/\/Permit\.pdf$/));
  });

  it("steps through the report's photos in the viewer", async () => {
    const photoIds = [randomUUID(), randomUUID()];
    const item = buildReportItem(await company.addJob(), { photoIds });
    await company.technician.applyItems(item);
    for (const id of photoIds) {
      await company.technician.uploadMedia({ id, reportId: item.entityId });
    }
    await openJobOffline();
    await pressButton("View report");

    await pressButton(/photo 1 of 2/i);
    await pressButton("Next photo");

    expect(screen.getByText("Photo 2 of 2")).toBeVisible();
  });
});
