import { act, screen } from "@testing-library/react-native";
import { millisecondsInDay } from "date-fns/constants";
import { setUpUnsentReport, setUpVisit } from "../support/app/reportActions";
import { disableUser } from "../support/server/testActions";
import { setUpTestServer } from "../support/server/testServer";

const server = setUpTestServer();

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
  const { company, phone, jobs } = await setUpUnsentReport(server);
  await act(() => disableUser(company, company.technician));

  await phone.setAirplaneMode(false);
  await screen.findByText("Your account was disabled. Ask your administrator.");

  expect((await company.getJobView(jobs[0].id)).media).toHaveLength(1);
});
