import { buildJob, buildSite } from "../../../../../../test/support/builders";
import { listAddresses } from "../../../../../../test/support/planningBuilders";
import { createAddressSorter } from "./planningSort";

const sites = [10, 2, 30, 1, 9].map((number) => buildSite({ address: `${number} Dock Street` }));
const sitesById = new Map(sites.map((site) => [site.id, site]));
const jobs = sites.map((site) => buildJob({ siteId: site.id }));
const [first, second, third, fourth] = jobs;

it("sorts by natural house number", () => {
  const entries = createAddressSorter()([first, second, third], sitesById);

  expect(listAddresses(entries)).toEqual(["2 Dock Street", "10 Dock Street", "30 Dock Street"]);
});

it.each([
  ["no change", [first, second, third]],
  ["additions", jobs],
  ["an insertion", [first, fourth, second, third]],
  ["a removal", [first, third]],
  ["an edit", [first, { ...second, order: 7 }, third]],
  ["a reversal", [third, second, first]],
  ["the removal of every job", []],
])("equals a fresh sort after %s", (_name, nextJobs) => {
  const sortJobs = createAddressSorter();
  sortJobs([first, second, third], sitesById);

  expect(sortJobs(nextJobs, sitesById)).toEqual(createAddressSorter()(nextJobs, sitesById));
});

it("moves a job whose site has a new address", () => {
  const sortJobs = createAddressSorter();
  sortJobs([first, second], sitesById);
  const editedSites = new Map(sitesById).set(first.siteId, {
    ...sites[0],
    address: "5 Alder Street",
  });

  expect(listAddresses(sortJobs([first, second], editedSites))).toEqual([
    "5 Alder Street",
    "2 Dock Street",
  ]);
});
