import { buildReading, buildSite, TEST_NOW } from "../../../../../test/support/builders";
import { mergeSite } from "./mergeSite";

function buildMeter(meterSerial: string, value: number) {
  return { meterSerial, lastReadings: [buildReading({ value })] };
}

it.each([
  ["keeps", "exact", 45],
  ["replaces", "approximate", 46],
] as const)("%s an %s position", (_action, precision, lat) => {
  const site = buildSite({ lat: 45, precision });

  expect(mergeSite(site, buildSite({ lat: 46 }))).toMatchObject({ lat, precision });
});

it("keeps the site's access notes", () => {
  const site = buildSite({ accessNotes: "Gate code 4711" });

  expect(mergeSite(site, buildSite({ accessNotes: "Cellar" })).accessNotes).toBe("Gate code 4711");
});

it("keeps the values that the list leaves empty", () => {
  const site = buildSite({ ...buildMeter("S1", 100), contactPhone: "045 555" });

  expect(mergeSite(site, buildSite({ lat: null, lng: null }))).toEqual(site);
});

it.each([
  ["a lower reading", buildMeter("S2", 90)],
  ["the replaced meter", buildMeter("S1", 9000)],
])("keeps a visit's meter values when the list has %s", (_case, listedMeter) => {
  const site = buildSite({ ...buildMeter("S2", 100), lastReadingAt: TEST_NOW });

  expect(mergeSite(site, buildSite(listedMeter))).toEqual(site);
});

it("takes a higher reading of the visited meter", () => {
  const site = buildSite({ ...buildMeter("S1", 100), lastReadingAt: TEST_NOW });

  expect(mergeSite(site, buildSite(buildMeter("S1", 130)))).toMatchObject(buildMeter("S1", 130));
});

it("replaces the meter values of an earlier list", () => {
  const site = buildSite(buildMeter("S1", 9000));

  expect(mergeSite(site, buildSite(buildMeter("S2", 3)))).toMatchObject(buildMeter("S2", 3));
});
