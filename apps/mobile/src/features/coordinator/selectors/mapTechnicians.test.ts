import { buildCrew, buildUser } from "../../../../../../test/support/builders";
import { listLocatedTechnicians } from "./mapTechnicians";

const NOW = "2026-03-11T10:00:00+01:00";
const crew = buildCrew();
const user = buildUser({ crewIds: [crew.id] });

function listTechnicians(at: string, assignedTo = crew.id) {
  const position = { userId: user.id, lat: 45, lng: 9, accuracyM: 5, at };
  return listLocatedTechnicians([user], [position], {
    assignedTo,
    now: NOW,
    timeZone: "Europe/Rome",
  });
}

it.each([
  ["09:45", false],
  ["09:44", true],
])("gives a position of %s isStale %s at 10:00", (time, isStale) => {
  expect(listTechnicians(`2026-03-11T${time}:00+01:00`)).toMatchObject([{ isStale }]);
});

it("leaves out a position from before the company's midnight", () => {
  expect(listTechnicians("2026-03-10T23:59:00+01:00")).toEqual([]);
});

it("leaves out a technician of another crew", () => {
  expect(listTechnicians(NOW, buildCrew().id)).toEqual([]);
});
