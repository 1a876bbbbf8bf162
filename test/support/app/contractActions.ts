import { screen } from "@testing-library/react-native";
import type { TestCompany } from "../server/testCompany";
import { createTestPhone, type TestPhone } from "./testPhone";
import { fillField, pressButton, pressControl } from "./userActions";

/** Starts the coordinator's phone on the Contracts tab. */
export async function launchContractsTab({ coordinator }: TestCompany) {
  const phone = createTestPhone(coordinator.serverUrl);
  await phone.launchSignedIn(coordinator);
  await pressControl("tab", "Contracts");
  return phone;
}

/** Starts the coordinator's phone on the detail of the company's contract. */
export async function launchContractDetail(company: TestCompany) {
  const phone = await launchContractsTab(company);
  await pressButton(new RegExp(company.contract.code));
  return phone;
}

export async function submitNewContract(clientName: string, code: string) {
  await pressButton("New contract");
  await fillField("Client name", clientName);
  await fillField("Contract code", code);
  await pressButton("Create contract");
}

/** Leads from the Contracts tab to the new contract's detail. */
export async function createContract(clientName: string, code: string) {
  await submitNewContract(clientName, code);
  await screen.findByRole("button", { name: "Contract options" });
}

/** Leads from a contract's detail to the preview of a CSV file. */
export async function pickImportFile(phone: TestPhone, content: string | Uint8Array) {
  const bytes = Buffer.from(content);
  phone.services.documentPicker.nextDocument = { name: "route.csv", mime: "text/csv", bytes };
  await pressButton("Import");
  await pressButton("Choose a file");
}
