import { buildCrew } from "../../../../../../../test/support/builders";
import { createI18n } from "../../../../shared/i18n/createI18n";
import { createAutoPlanSchema } from "./autoPlanSchema";

const schema = createAutoPlanSchema(createI18n("en").getFixedT("en", "autoPlan"));
const FRIDAY_TO_MONDAY = {
  contractId: null,
  crewIds: [buildCrew().id],
  from: "2026-03-13",
  to: "2026-03-16",
  weekdays: [1, 2, 3, 4, 5],
  jobsPerDay: " 25 ",
};

it("lists only the working days of the range", () => {
  expect(schema.parse(FRIDAY_TO_MONDAY).dates).toEqual(["2026-03-13", "2026-03-16"]);
});

it.each([
  { crewIds: [] },
  { to: "2026-03-12" },
  { to: "2027-03-12" },
  { weekdays: [3] },
  { jobsPerDay: "0" },
  { jobsPerDay: "2,5" },
  { jobsPerDay: "1001" },
])("refuses %j at that field", (changes) => {
  const { error } = schema.safeParse({ ...FRIDAY_TO_MONDAY, ...changes });

  expect(error?.issues.map(({ path }) => path[0])).toEqual(Object.keys(changes));
});
