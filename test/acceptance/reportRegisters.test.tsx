import { fireEventAsync, screen } from "@testing-library/react-native";
import {
  closeReport,
  fillMeter,
  getFocusedFieldLabel,
  setUpReport,
  waitUntilClosed,
} from "../support/app/reportActions";
import { fillField, pressButton } from "../support/app/userActions";
import { TEST_SERIAL } from "../support/server/testCompany";
import { setUpTestServer } from "../support/server/testServer";

const server = setUpTestServer();

const TWO_REGISTER_JOB = {
  site: {
    lastReadings: [
      { register: "F1", value: 1200, unit: "kWh" },
      { register: "F2", value: 800, unit: "kWh" },
    ],
  },
};

async function enterReading(reading: string) {
  await fillMeter({ reading });
  await fireEventAsync(screen.getByLabelText("Total reading"), "endEditing");
}

it("prefills the site's register names and units, but no values", async () => {
  await setUpReport(server, TWO_REGISTER_JOB);

  expect(screen.getByLabelText("F1 reading")).toHaveDisplayValue("");
  expect(screen.getByLabelText("F2 reading")).toHaveDisplayValue("");
  expect(screen.getAllByText("kWh")).toHaveLength(2);
});

it("moves to the next register with the return key", async () => {
  await setUpReport(server, TWO_REGISTER_JOB);

  await fireEventAsync(screen.getByLabelText("F1 reading"), "submitEditing");

  expect(getFocusedFieldLabel()).toBe("F2 reading");
});

it("shows the consumption as the user types", async () => {
  await setUpReport(server);

  await fillField("Total reading", "5042");

  expect(screen.getByText("+42 m³")).toBeVisible();
});

it("acceptance check 8: entering 4000 after a last reading of 5000 asks for confirmation", async () => {
  await setUpReport(server);

  await enterReading("4000");

  expect(screen.getByText("Lower than the last reading")).toBeVisible();
});

it("does not ask again on Close about a value that was kept", async () => {
  const { getOfficeView } = await setUpReport(server);
  await enterReading("4000");
  await pressButton("Keep 4000");

  await closeReport();

  expect((await getOfficeView()).reports).toMatchObject([{ reviewFlags: ["lower_reading"] }]);
});

it("returns to the reading when the user chooses to correct it", async () => {
  await setUpReport(server, TWO_REGISTER_JOB);
  await fillField("Serial", TEST_SERIAL);
  await fillField("F2 reading", "700");
  await pressButton("Close");

  await pressButton("Correct it");

  expect(getFocusedFieldLabel()).toBe("F2 reading");
});

it("asks about each lower or implausibly high register before closing", async () => {
  const { getOfficeView } = await setUpReport(server, TWO_REGISTER_JOB);
  await fillField("Serial", TEST_SERIAL);
  await fillField("F1 reading", "12500");
  await fillField("F2 reading", "700");

  await pressButton("Close");
  await pressButton("Keep 12500");
  await pressButton("Keep 700");
  await waitUntilClosed();

  const [report] = (await getOfficeView()).reports;
  expect(report.reviewFlags.sort()).toEqual(["high_reading", "lower_reading"]);
});

it.each([
  ["1000000001", "Enter a value from 0 to 1,000,000,000."],
  ["50.4.2", "Enter a number such as 5042 or 5042.5."],
])("refuses the reading %s", async (reading, message) => {
  await setUpReport(server);
  await fillMeter({ reading });

  await pressButton("Close");

  expect(screen.getByRole("alert")).toHaveTextContent(message);
});

it("sends an added register", async () => {
  const { getOfficeView } = await setUpReport(server);
  await fillMeter();

  await pressButton("Add register");
  await fillField("Name", "Garden");
  await pressButton("Save");
  await fillField("Garden reading", "17");
  await closeReport();

  const [report] = (await getOfficeView()).reports;
  expect(report.readings[1]).toEqual({ register: "Garden", value: 17, unit: "m³" });
});

it("keeps the value of a renamed register", async () => {
  await setUpReport(server);
  await fillField("Total reading", "5042");

  await pressButton("Edit register Total");
  await fillField("Name", "Cold");
  await pressButton("Save");

  expect(screen.getByLabelText("Cold reading")).toHaveDisplayValue("5042");
});

it("refuses a register name that is taken", async () => {
  await setUpReport(server, TWO_REGISTER_JOB);

  await pressButton("Edit register F2");
  await fillField("Name", " f1");
  await pressButton("Save");

  expect(screen.getByRole("alert")).toHaveTextContent("Give each register its own name.");
});

it("removes a register", async () => {
  await setUpReport(server, TWO_REGISTER_JOB);

  await pressButton("Edit register F1");
  await pressButton("Remove register");

  expect(screen.getByLabelText(/^F\d reading$/)).toHaveAccessibleName("F2 reading");
});
