import { screen } from "@testing-library/react-native";
import { fillField, pressButton, pressControl } from "./userActions";

/** Opens the select field or chip `controlName` and chooses an option. */
export async function chooseOption(controlName: string, optionName: string) {
  await pressButton(new RegExp(`^${controlName}(:|$)`));
  await pressControl("radio", new RegExp(optionName));
}

/** Leads from Planning to a job's overview. */
export async function openJobOverview(address = "18 Alder Street") {
  await pressButton("Search jobs");
  await pressButton(new RegExp(address));
  await screen.findByRole("button", { name: "Edit site" });
}

/** In the job form. */
export async function searchSites(query: string) {
  await pressButton(/^Site:/);
  await fillField("Address, serial or supply point", query);
}

/** Leads from Planning to the job form, filled with a new site at `address`. */
export async function startJobAtNewSite(address: string) {
  await pressButton("New job");
  await searchSites(address);
  await pressButton("New site");
}

export async function submitNewJob() {
  await pressButton("Create job");
  await screen.findByText("Job created");
}
