import { readFile } from "node:fs/promises";
import Papa from "papaparse";
import { dragTo } from "../support/browser/dragTo";
import { pickFile, readSharedFile } from "../support/browser/fileActions";
import {
  expect,
  fillField,
  getLogin,
  pressButton,
  pressTab,
  signIn,
  test,
} from "../support/browser/fixtures";
import {
  closeReport,
  getStopRows,
  recordMeter,
  startNextStop,
  takePhotos,
} from "../support/browser/technicianActions";

const ADDRESS = "7 Dock Street";
const SERIAL = "21WM408817";
const REOPEN_NOTE = "The last digit is wrong.";
const ATTACHMENT_PATH = "dev/demo/test-certificate.pdf";

test("a job goes from creation through a reopened visit to the client's export", async ({
  page: coordinator,
  secondPage: technician,
  company,
  request,
}) => {
  test.slow();
  const stopRow = getStopRows(technician);
  await signIn(coordinator, getLogin(company.coordinator));
  await signIn(technician, getLogin(company.technician));
  await expect(technician.getByText("No jobs planned for today")).toBeVisible();

  await test.step("create the job", async () => {
    await pressButton(coordinator, "New job");
    await pressButton(coordinator, /^Site:/);
    await coordinator.getByRole("searchbox").fill(ADDRESS);
    await pressButton(coordinator, "New site");
    await fillField(coordinator, "Serial", SERIAL);
    await fillField(coordinator, "Client reference", "WO-17");
    await pressButton(coordinator, "Create job");
  });

  await test.step("drag it to the crew", async () => {
    await dragTo(
      coordinator,
      coordinator.getByRole("button", { name: `${ADDRESS} · Reading · Unassigned` }),
      coordinator.getByRole("group", { name: company.crew.name, exact: true }),
    );

    await expect(stopRow).toHaveAccessibleName(`Stop 1 · ${ADDRESS} · Reading · Planned · Synced`);
  });

  await test.step("close the first visit", async () => {
    await startNextStop(technician);
    await recordMeter(technician, "5042");
    await takePhotos(technician, 1);
    await pickFile(technician, "Attach a file", ATTACHMENT_PATH);
    await expect(technician.getByText("test-certificate.pdf")).toBeVisible();
    await closeReport(technician);

    await expect(stopRow).toHaveAccessibleName(/Completed · Synced/);
  });

  await test.step("review the photo", async () => {
    await pressTab(coordinator, "Review");
    await pressButton(coordinator, new RegExp(ADDRESS));
    const photo = coordinator.getByRole("button", { name: "Open photo 1 of 1" });
    await expect(photo.locator("img")).toHaveJSProperty("naturalWidth", 1600);

    await photo.click();
    const viewerImage = coordinator.locator("img").filter({ visible: true });
    await expect(coordinator.getByText("Photo 1 of 1")).toBeVisible();
    await expect(async () => {
      await viewerImage.dblclick();
      await expect(viewerImage).not.toBeInViewport({ ratio: 0.5, timeout: 5000 });
    }, "a double tap enlarges the photo beyond the screen").toPass();
    await pressButton(coordinator, "Close");
  });

  await test.step("open the attachment", async () => {
    const attachment = await readSharedFile(coordinator, /test-certificate\.pdf/);

    expect(attachment).toEqual(await readFile(ATTACHMENT_PATH));
  });

  await test.step("reopen the job", async () => {
    await pressButton(coordinator, "Reopen with note");
    await fillField(coordinator, "Note for the technician", REOPEN_NOTE);
    await pressButton(coordinator, "Reopen job");

    await expect(stopRow).toHaveAccessibleName(/Reopened/);
  });

  await test.step("close the second visit", async () => {
    await startNextStop(technician);
    await expect(technician.getByText(REOPEN_NOTE)).toBeVisible();
    await recordMeter(technician, "5047");
    await takePhotos(technician, 1);
    await closeReport(technician);

    await expect(stopRow).toHaveAccessibleName(/Completed · Synced/);
  });

  await test.step("approve the job", async () => {
    await pressButton(coordinator, new RegExp(ADDRESS));
    await pressButton(coordinator, "Approve");

    await expect(stopRow).toHaveAccessibleName(/Approved/);
  });

  await test.step("export the contract", async () => {
    await pressTab(coordinator, "Contracts");
    await pressButton(coordinator, new RegExp(company.contract.code));
    await pressButton(coordinator, "Export");
    const csv = await readSharedFile(coordinator, "Export CSV");
    const { data: rows } = Papa.parse(csv.toString(), { header: true, skipEmptyLines: true });

    expect(rows).toMatchObject([
      {
        "Client reference": "WO-17",
        Address: ADDRESS,
        Status: "approved",
        Technician: company.technician.user.displayName,
        "Scanned serial": SERIAL,
        "Reading 1": "5047",
      },
    ]);
    // `request` has no session, like the client who receives the file.
    const photoResponse = await request.get(rows[0]["Photo link 1"]);
    await expect(photoResponse).toBeOK();
    expect(photoResponse.headers()["content-type"]).toBe("image/jpeg");
  });
});
