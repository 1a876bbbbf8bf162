import { screen } from "@testing-library/react-native";
import { setUpUnsentReport } from "../support/app/reportActions";
import { pressButton } from "../support/app/userActions";
import { setUpTestServer } from "../support/server/testServer";

const server = setUpTestServer();

it("opens the outbox whole after the store was unreadable", async () => {
  const { phone, services } = await setUpUnsentReport(server);
  services.storage.isUnreadable = true;
  await phone.launchApp();
  await screen.findByText("Your saved work could not be opened");
  services.storage.clearFailures();

  await pressButton("Try again");

  expect(await screen.findByText("3 unsynced")).toBeVisible();
});

it("keeps the outbox when a screen fails to render", async () => {
  const { services } = await setUpUnsentReport(server);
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
