import { act, screen } from "@testing-library/react-native";
import { buildDraft } from "../builders";
import type { TestCompany } from "../server/testCompany";
import { createTestPhone } from "./testPhone";
import type { TestPhone } from "./testPhone";
import { pressButton } from "./userActions";

export async function launchMyDay({ technician }: TestCompany) {
  const phone = createTestPhone(technician.serverUrl);
  await phone.launchSignedIn(technician);
  return phone;
}

/** The accessible names of My Day's rows, in list order. */
export function listRowLabels() {
  return screen.queryAllByLabelText(/ · Reading · /).map(({ props }) => props.accessibilityLabel);
}

export async function openJobDetail(address = "18 Alder Street") {
  await pressButton(new RegExp(address));
  await screen.findByText("Expected serial");
}

export function saveEditedDraft(phone: TestPhone, jobId: string) {
  const draft = buildDraft({ jobId, notes: "Seal broken", startedAt: new Date().toISOString() });
  return act(() => phone.getWorkspace().commands.saveDraft(draft));
}
