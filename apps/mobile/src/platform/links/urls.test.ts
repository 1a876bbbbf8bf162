import { buildNavigationUrl, buildPhoneUrl } from "./urls";

const SITE = { address: "Via Cantù 3 & 5", lat: 45.4642, lng: -9.19 };

describe("buildNavigationUrl", () => {
  it.each([
    ["exact", "android", "geo:0,0?q=45.464200,-9.190000"],
    ["exact", "ios", "https://maps.apple.com/?daddr=45.464200,-9.190000"],
    ["approximate", "android", "geo:0,0?q=Via%20Cant%C3%B9%203%20%26%205"],
    ["approximate", "ios", "https://maps.apple.com/?q=Via%20Cant%C3%B9%203%20%26%205"],
  ] as const)("targets an %s site on %s", (precision, operatingSystem, expectedUrl) => {
    expect(buildNavigationUrl({ ...SITE, precision }, operatingSystem)).toBe(expectedUrl);
  });

  it("searches by address when the site has no coordinates", () => {
    const site = { address: "Quay", lat: null, lng: null, precision: "exact" } as const;

    expect(buildNavigationUrl(site, "android")).toBe("geo:0,0?q=Quay");
  });
});

describe("buildPhoneUrl", () => {
  it.each([
    ["+39 02 1234 5678", "tel:+390212345678"],
    ["+49 (0)30 123456", "tel:+4930123456"],
    ["(030) 12-34/56", "tel:030123456"],
    ["02 123456 ext. 12", "tel:02123456"],
    ["Flat 2: 333.1234567", "tel:3331234567"],
    ["ask the porter", null],
  ])("converts %s to %s", (contactPhone, expectedUrl) => {
    expect(buildPhoneUrl(contactPhone)).toBe(expectedUrl);
  });
});
