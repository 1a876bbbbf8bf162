import { createJobMatcher, createSiteMatcher, normalizeSearchText } from "./search";

const job = { clientReference: "WO-0042" };
const site = {
  address: "Müllerstraße 12/A, Köln",
  meterSerial: "WM-77 31",
  supplyPointId: "DE9001",
};

describe("search", () => {
  it("removes case, accents and ligatures", () => {
    expect(normalizeSearchText("Cœur ÉGLISE Straße")).toBe("coeur eglise strasse");
  });

  it.each(["", "MULLERSTRASSE", "köln, müller", "12a", "wo-0042", "wm7731", "de9001", "koln 0042"])(
    "matches a job by %j",
    (query) => {
      expect(createJobMatcher(query)(job, site)).toBe(true);
    },
  );

  it("requires every word", () => {
    expect(createJobMatcher("müller berlin")(job, site)).toBe(false);
  });

  it("does not match across two fields", () => {
    expect(createSiteMatcher("31de")(site)).toBe(false);
  });

  it("does not match an absent field as text", () => {
    expect(createSiteMatcher("null")({ ...site, meterSerial: null })).toBe(false);
  });

  it("matches the new address of an edited site", () => {
    const sites = [site, { ...site, address: "Via Roma 1" }];
    expect(sites.map(createSiteMatcher("roma"))).toEqual([false, true]);
  });
});
