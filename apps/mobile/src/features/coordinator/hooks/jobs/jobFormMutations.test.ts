import { randomUUID } from "node:crypto";
import { buildCrew, buildJob } from "../../../../../../../test/support/builders";
import { createI18n } from "../../../../shared/i18n/createI18n";
import { buildCreationMutations, buildUpdateMutations } from "./jobFormMutations";
import { createJobFormSchema, toJobFormValues } from "./jobFormSchema";

const schema = createJobFormSchema(createI18n("en").getFixedT("en", "jobs"));
const job = buildJob({ crewId: buildCrew().id, order: 2048, instructions: "Ring" });

function submitForm(changes: object) {
  return schema.parse({ ...toJobFormValues(job), ...changes });
}

it("appends a new job to its workday", () => {
  const mutations = buildCreationMutations(submitForm({}), [job], randomUUID);

  expect(mutations).toMatchObject([{ payload: { siteId: job.siteId, order: 3072 } }]);
});

it("builds no mutation for an unchanged form", () => {
  expect(buildUpdateMutations(job, submitForm({}).fields, [job])).toEqual([]);
});

it("sends only the changed field with its previous value", () => {
  const [mutation] = buildUpdateMutations(job, submitForm({ instructions: "Knock" }).fields, [job]);

  expect(mutation?.payload).toEqual({ instructions: "Knock" });
  expect(mutation?.previousValues).toEqual({ instructions: "Ring" });
});

it("appends a moved job to its new workday", () => {
  const plannedDate = "2026-03-20";
  const otherJob = { ...job, id: randomUUID(), plannedDate, order: 4096 };

  const mutations = buildUpdateMutations(job, submitForm({ plannedDate }).fields, [job, otherJob]);

  expect(mutations).toMatchObject([{ payload: { plannedDate, order: 5120 } }]);
});
