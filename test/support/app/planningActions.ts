import { comparePlannedOrder } from "@meterway/domain";
import { screen, waitFor, within } from "@testing-library/react-native";
import type { TestCompany } from "../server/testCompany";
import { pressButton } from "./userActions";

/** The Unassigned column, or the card of a crew or technician. */
export async function findBoardGroup(name: string) {
  return within(await screen.findByLabelText(name));
}

export function openWorkday(assigneeName: string) {
  return pressButton(new RegExp(`^Show .* · ${assigneeName}$`));
}

/** Chooses a crew or technician in the open assignment picker. */
export function chooseAssignee(name: string) {
  return pressButton(new RegExp(`^${name} · (Crew|Technician)`));
}

/** Waits until the server gives `technician` these addresses for today, in this order. */
export function expectTodayAddresses(
  company: TestCompany,
  expected: string[],
  technician = company.technician,
) {
  return waitFor(async () => {
    const { jobs, sites } = await technician.pullChanges();
    const addresses = jobs
      .filter((job) => job.plannedDate === company.getToday())
      .sort(comparePlannedOrder)
      .map((job) => sites.find((site) => site.id === job.siteId)?.address);
    expect(addresses).toEqual(expected);
  });
}
