import { act, screen } from "@testing-library/react-native";
import { millisecondsInDay } from "date-fns/constants";
import { launchMyDay } from "../support/app/myDayActions";
import {
  closeReport,
  fillMeter,
  setUpReport,
  setUpVisit,
  takePhotos,
} from "../support/app/reportActions";
import { fillField, pressButton, pressControl } from "../support/app/userActions";
import { disableUser, sendSignIn } from "../support/server/testActions";
import { createTestCompany } from "../support/server/testCompany";
import { setUpTestServer } from "../support/server/testServer";

const server = setUpTestServer();

async function setUpUnsentReport() {
  const visit = await setUpReport(server);
  await fillMeter();
  await takePhotos(1);
  await closeReport();
  return visit;
}

describe("Settings", () => {
  async function submitPasswords(currentPassword: string) {
    await pressButton("Change it");
    await fillField("Current password", currentPassword);
    await fillField("New password", "three plain words");
    await pressButton("Save new password");
  }

  it("keeps the chosen language after a restart", async () => {
    const { phone } = await setUpVisit(server);
    await pressControl("tab", "Settings");
    await pressButton(/Language/);
    await pressControl("radio", "Deutsch");
    await screen.findByText("Sprache");

    await phone.launchApp();

    expect(await screen.findByRole("tab", { name: "Mein Tag" })).toBeVisible();
  });

  it("replaces a temporary password from its banner", async () => {
    const company = await createTestCompany(server);
    await launchMyDay(company);

    await submitPasswords(company.technician.password);
    await screen.findByText("Password changed");

    const { email } = company.technician.user;
    const response = await act(async () => sendSignIn(server.url, email, "three plain words"));
    expect(response.status).toBe(200);
  });

  it("names a wrong current password", async () => {
    await launchMyDay(await createTestCompany(server));

    await submitPasswords("not my password");

    expect(await screen.findByText("The current password is not correct.")).toBeVisible();
  });

  it("signs out with unsent work only after the loss is confirmed", async () => {
    await setUpUnsentReport();
    await pressControl("tab", "Settings");

    await pressButton("Sign out");
    await screen.findByText("Some work has not been sent");
    await pressButton("Delete and sign out");

    expect(await screen.findByRole("button", { name: "Sign in" })).toBeVisible();
  });
});

describe("an offline session", () => {
  it.each([
    [6, /My Day/],
    [8, /offline for more than 7 days/],
  ])("after %i days shows %s", async (dayCount, expectedText) => {
    const { phone, services } = await setUpVisit(server);
    const laterTimeMs = Date.now() + dayCount * millisecondsInDay;
    jest.spyOn(services.device, "getTimeMs").mockReturnValue(laterTimeMs);

    await phone.launchApp();

    expect(await screen.findAllByText(expectedText)).not.toHaveLength(0);
  });
});

it("uploads a disabled user's report and photo, then signs them out", async () => {
  const { company, phone, jobs } = await setUpUnsentReport();
  await act(() => disableUser(company, company.technician));

  await phone.setAirplaneMode(false);
  await screen.findByText("Your account was disabled. Ask your administrator.");

  expect((await company.getJobView(jobs[0].id)).media).toHaveLength(1);
});

it("opens the outbox whole after the store was unreadable", async () => {
  const { phone, services } = await setUpUnsentReport();
  services.storage.isUnreadable = true;
  await phone.launchApp();
  await screen.findByText("Your saved work could not be opened");
  services.storage.clearFailures();

  await pressButton("Try again");

  expect(await screen.findByText("3 unsynced")).toBeVisible();
});

it("keeps the outbox when a screen fails to render", async () => {
  const { services } = await setUpUnsentReport();
  const consoleError = jest.spyOn(console, "error").mockImplementation();
  services.map.View = () => {
    throw new Error("The map failed to render");
  };
  await pressButton(/18 Alder Street/);
  await screen.findByText("This screen stopped working");
  consoleError.mockRestore();

  await pressButton("Try again");

  expect(await screen.findByText("3 unsynced")).toBeVisible();
});
