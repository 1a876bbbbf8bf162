import { act, fireEventAsync, screen } from "@testing-library/react-native";
import { openJobOverview } from "../support/app/jobActions";
import { createTestPhone } from "../support/app/testPhone";
import { fillField, pressButton } from "../support/app/userActions";
import { createTestCompany } from "../support/server/testCompany";
import { setUpTestServer } from "../support/server/testServer";

const server = setUpTestServer();
const EXACT_POSITION = { lat: 45.464212345678, lng: 9.190012345678, precision: "exact" };

/** Returns a function that saves the form and resolves with the server's site. */
async function launchSiteEditor(site = {}) {
  const company = await createTestCompany(server);
  const phone = createTestPhone(server.url);
  const job = await company.addJob({ site });
  await phone.launchSignedIn(company.coordinator);
  await openJobOverview();
  await pressButton("Edit site");

  return async function saveSite() {
    await pressButton("Save");
    await screen.findByText("Site saved");
    await phone.syncNow();
    return (await act(() => company.getJobView(job.id))).site;
  };
}

it("saves the site's details as people type them", async () => {
  const saveSite = await launchSiteEditor();

  await fillField("Address", "18a Alder Street ");
  await fillField("Serial", "");
  await fillField("Last reading 1", "5.042,5");
  await fillField("Access notes", "Side gate");

  expect(await saveSite()).toMatchObject({
    address: "18a Alder Street",
    meterSerial: null,
    lastReadings: [{ register: "", value: 5042.5, unit: "m³" }],
    accessNotes: "Side gate",
  });
});

it("leaves an exact position unrounded when another field changes", async () => {
  const saveSite = await launchSiteEditor(EXACT_POSITION);

  await fillField("Contact phone", "02 1234567");

  expect(await saveSite()).toMatchObject({ ...EXACT_POSITION, contactPhone: "02 1234567" });
});

it("moves the pin to where the map is tapped", async () => {
  const saveSite = await launchSiteEditor();
  await pressButton("Move the pin");
  const [surface] = (await screen.findByLabelText("Tap the map where the site is.")).children;
  const tapNorthOfCenter = { nativeEvent: { pageX: 0, pageY: 0, locationX: 195, locationY: 20 } };

  await fireEventAsync(surface, "responderRelease", tapNorthOfCenter);
  await pressButton("Use this position");

  expect((await saveSite())?.lat).toBeGreaterThan(45.465);
});

it("resets an exact position after a confirmation", async () => {
  const saveSite = await launchSiteEditor(EXACT_POSITION);

  await pressButton("Reset to approximate");
  await pressButton("Reset position");

  expect(await saveSite()).toMatchObject({ lat: 45.464212, precision: "approximate" });
});
