import Papa from "papaparse";
import { pickFile } from "../support/browser/fileActions";
import { expect, getLogin, pressButton, signIn, test } from "../support/browser/fixtures";
import { getStopRows } from "../support/browser/technicianActions";

/** The sites lie on one meridian, in neither the file's order nor that of their addresses. */
const CLIENT_ROWS = [
  { Address: "4 Alder Street", Latitude: 45.463, Longitude: 9.19 },
  { Address: "9 Quay Road", Latitude: 45.465, Longitude: 9.19 },
  { Address: "2 Mill Lane", Latitude: 45.461, Longitude: 9.19 },
  { Address: "7 Dock Street", Latitude: 45.464, Longitude: 9.19 },
  { Address: "3 Linden Avenue", Latitude: 45.462, Longitude: 9.19 },
];
const SOUTH_TO_NORTH = CLIENT_ROWS.toSorted(
  (first, second) => first.Latitude - second.Latitude,
).map((row) => row.Address);

test("an imported list becomes a technician's day, in the order of the shortest route", async ({
  page: coordinator,
  secondPage: technician,
  company,
}) => {
  await test.step("import the list", async () => {
    const buffer = Buffer.from(Papa.unparse(CLIENT_ROWS));
    await signIn(coordinator, getLogin(company.coordinator));
    await pressButton(coordinator, "Import jobs");
    await pickFile(coordinator, "Choose a file", {
      name: "route.csv",
      mimeType: "text/csv",
      buffer,
    });
    await pressButton(coordinator, "Import 5 jobs");

    await expect(coordinator.getByText("5 jobs imported")).toBeVisible();
  });

  await test.step("plan it automatically", async () => {
    await pressButton(coordinator, "Plan automatically");
    // With the weekend included, the plan starts today on any day of the week.
    await pressButton(coordinator, "Sat");
    await pressButton(coordinator, "Sun");
    await pressButton(coordinator, "Preview plan");
    await pressButton(coordinator, "Apply plan");

    await expect(coordinator.getByText("Every job is assigned")).toBeVisible();
  });

  await test.step("open the technician's day", async () => {
    await signIn(technician, getLogin(company.technician));
    await expect(getStopRows(technician)).toHaveCount(5);

    const addresses = await getStopRows(technician)
      .getByText(new RegExp(SOUTH_TO_NORTH.join("|")))
      .allTextContents();
    expect([SOUTH_TO_NORTH, SOUTH_TO_NORTH.toReversed()]).toContainEqual(addresses);
  });
});
