import { createI18n } from "../../../../shared/i18n/createI18n";
import { BLANK_READING, BLANK_SITE, createSiteSchema } from "./siteFormSchema";

const schema = createSiteSchema(createI18n("en").getFixedT("en", "jobs"));

function parseSite(values: object) {
  return schema.safeParse({ ...BLANK_SITE, address: "7 Dock Street", ...values });
}

function buildReadings(...values: string[]) {
  return { lastReadings: values.map((value) => ({ ...BLANK_READING, value })) };
}

it("needs only an address", () => {
  expect(parseSite({}).data).toMatchObject({ lat: null, lng: null, meterSerial: null });
});

it.each([
  ["address", { address: " " }],
  ["coordinates", { coordinates: "45,46" }],
  ["lastReadings.0.value", buildReadings("")],
  ["lastReadings.0.value", buildReadings("12 m3")],
  ["lastReadings.0.value", buildReadings("-1")],
  ["lastReadings.1.register", buildReadings("1", "2")],
])("reports an error at %s for %j", (expectedPath, values) => {
  expect(parseSite(values).error?.issues.map(({ path }) => path.join("."))).toEqual([expectedPath]);
});
