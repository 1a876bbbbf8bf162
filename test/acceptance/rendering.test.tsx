import { buildApproveMutation, buildStartMutation, buildUnassignChange } from "@meterway/domain";
import type { Mutation } from "@meterway/domain";
import { act, screen } from "@testing-library/react-native";
import { selectUnassignedEntries } from "../../apps/mobile/src/features/coordinator/selectors/planningEntries";
import { findBoardGroup } from "../support/app/planningActions";
import { createTestPhone } from "../support/app/testPhone";
import type { TestPhone } from "../support/app/testPhone";
import { pressButton, pressControl } from "../support/app/userActions";
import { buildReportItem, createTestCompany } from "../support/server/testCompany";
import type { TestCompany } from "../support/server/testCompany";
import { setUpTestServer } from "../support/server/testServer";

const OTHER_ADDRESS = "3 Dock Street";
const server = setUpTestServer();
let company: TestCompany;
let phone: TestPhone;

beforeEach(async () => {
  company = await createTestCompany(server);
  phone = createTestPhone(server.url);
});

/** The last of the three jobs is at OTHER_ADDRESS. */
function addJobs(fields = {}) {
  return Promise.all(
    [1, 2, 3].map((order) =>
      company.addJob({ site: { address: `${order} Dock Street` }, order, ...fields }),
    ),
  );
}

async function submitAndSync(mutations: Mutation[]) {
  await act(() => phone.getWorkspace().commands.submitMutations(mutations));
  await phone.syncNow();
}

describe("a change to one job", () => {
  /** Each render of a row gives its text a new props object. */
  async function isRowRenderedBy(address: string, mutations: Mutation[]) {
    const { props } = await screen.findByText(address);
    await submitAndSync(mutations);
    return screen.getByText(address).props !== props;
  }

  it("re-renders its row of My Day", async () => {
    const [firstJob, secondJob] = await addJobs();
    await phone.launchSignedIn(company.technician);
    await submitAndSync([buildStartMutation(firstJob)]);

    expect(await isRowRenderedBy("2 Dock Street", [buildStartMutation(secondJob)])).toBe(true);
  });

  it("re-renders no other row of My Day", async () => {
    const [job] = await addJobs();
    await phone.launchSignedIn(company.technician);

    expect(await isRowRenderedBy(OTHER_ADDRESS, [buildStartMutation(job)])).toBe(false);
  });

  it("re-renders no other tile of Planning", async () => {
    await addJobs({ crewId: null });
    const job = await company.addJob();
    await phone.launchSignedIn(company.coordinator);

    expect(await isRowRenderedBy(OTHER_ADDRESS, buildUnassignChange([job]).mutations)).toBe(false);
  });

  it("re-renders no other row of the job search", async () => {
    const [job] = await addJobs();
    await phone.launchSignedIn(company.coordinator);
    await pressButton("Search jobs");

    expect(await isRowRenderedBy(OTHER_ADDRESS, buildUnassignChange([job]).mutations)).toBe(false);
  });

  it("re-renders no other row of Review", async () => {
    const jobs = await addJobs();
    await company.technician.applyItems(...jobs.map((job) => buildReportItem(job)));
    await phone.launchSignedIn(company.coordinator);
    await pressControl("tab", "Review");

    expect(await isRowRenderedBy(OTHER_ADDRESS, [buildApproveMutation(jobs[0])])).toBe(false);
  });
});

describe.each([
  ["another tab", () => pressControl("tab", "Review"), () => pressControl("tab", "Planning")],
  ["a covering screen", () => pressButton("Search jobs"), () => pressButton("Back")],
])("Planning, when a job is unassigned on %s,", (_name, leavePlanning, returnToPlanning) => {
  beforeEach(async () => {
    const job = await company.addJob();
    await phone.launchSignedIn(company.coordinator);
    await leavePlanning();
    selectUnassignedEntries.resetRecomputations();
    await submitAndSync(buildUnassignChange([job]).mutations);
  });

  it("recomputes no selector", () => {
    expect(selectUnassignedEntries.recomputations()).toBe(0);
  });

  it("shows the change when it regains focus", async () => {
    await returnToPlanning();

    expect((await findBoardGroup("Unassigned")).getByText("18 Alder Street")).toBeVisible();
  });
});
