import { estimateRegion } from "./estimateRegion";

const SITES = [
  { address: "1 Dock Street", lat: 45, lng: 9 },
  { address: "4 Alder Street", lat: 46, lng: 9 },
];

it("centres on the known sites of the same street", () => {
  expect(estimateRegion("7 Dock Street", SITES).lat).toBe(45);
});

it("centres on all sites for an unknown street", () => {
  expect(estimateRegion("2 Mill Lane", SITES).lat).toBe(45.5);
});
