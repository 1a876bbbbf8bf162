import type { JobScenario } from "./JobScenario";
import { buildNoAccessVisit } from "./visits";

type Stop = Pick<JobScenario, "street" | "houseNumber"> & Partial<JobScenario>;

const LONG_ADDRESS =
  "47 Quay Road, The Old Granary and Bonded Warehouse Apartments, " +
  "Staircase C, Fourth Floor, Flat 27 (entry from the quays)";

const CELLAR_STOPS = ["Flat 1", "Flat 2", "Flat 3"].map((flatName): Stop => ({
  street: "Quay Road",
  houseNumber: 33,
  site: { precision: "exact", accessNotes: "Cellar, second door on the left. Key at the bakery." },
  job: { instructions: `The meter is tagged ${flatName}.` },
  hasEarlierVisits: true,
}));

const TODAY_STOPS: Stop[] = [
  { street: "Linden Avenue", houseNumber: 3, visit: {} },
  { street: "Linden Avenue", houseNumber: 10, utility: "power", visit: {} },
  {
    street: "Linden Avenue",
    houseNumber: 17,
    visit: buildNoAccessVisit("nobody_home", "The neighbour says they are home after 16:00."),
  },
  {
    street: "Linden Avenue",
    houseNumber: 24,
    site: { precision: "exact" },
    hasEarlierVisits: true,
    visit: { consumption: -958, report: { notes: "Glass was fogged." } },
  },
  { street: "Linden Avenue", houseNumber: 31, visit: {} },
  { street: "Alder Street", houseNumber: 4, hasEarlierVisits: true, visit: {} },
  {
    street: "Alder Street",
    houseNumber: 18,
    site: {
      precision: "approximate",
      meterSerial: "21WM408817",
      accessNotes: "Pit behind the side gate. Ring first: dog.",
    },
    job: { clientReference: "WO-004182", instructions: "Photograph the seal as well as the dial." },
    lastReading: 5000,
    hasEarlierVisits: true,
  },
  {
    street: "Mill Lane",
    houseNumber: 2,
    utility: "gas",
    dayOffset: -2,
    site: { contactPhone: "+39 02 5550 0142" },
    job: { type: "replacement" },
    visit: buildNoAccessVisit("locked", "The meter box is padlocked. The owner has the key."),
    reopenNote: "The owner is home all day and will unlock the box.",
  },
  {
    street: "Quay Road",
    houseNumber: 31,
    utility: "power",
    job: { type: "inspection", instructions: "Check the terminal cover and both seals." },
    conflictingInstructions: "Check the seals only.",
    hasEarlierVisits: true,
  },
  ...CELLAR_STOPS,
  { street: "Quay Road", houseNumber: 47, site: { address: LONG_ADDRESS } },
  {
    street: "Quay Road",
    houseNumber: 52,
    site: { lat: null, lng: null, precision: "approximate" },
  },
];

const LEFTOVER_STOPS: Stop[] = [
  { street: "Mill Lane", houseNumber: 15, dayOffset: -1 },
  { street: "Mill Lane", houseNumber: 22, dayOffset: -1, job: { type: "repair" } },
];

/** The demo technician's day, and what she has left from yesterday. */
export const NORTH_CREW_JOBS = [...TODAY_STOPS, ...LEFTOVER_STOPS].map(
  (stop, stopIndex): JobScenario => ({
    utility: "water",
    dayOffset: 0,
    crewName: "North",
    stopIndex,
    ...stop,
  }),
);
