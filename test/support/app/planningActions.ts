import { screen, within } from "@testing-library/react-native";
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
