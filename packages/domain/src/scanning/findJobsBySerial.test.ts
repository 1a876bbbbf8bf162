import { buildJob, buildSite } from "../../../../test/support/builders";
import { findJobsBySerial } from "./findJobsBySerial";

function buildEntry(meterSerial: string | null, job = buildJob()) {
  return { job, site: buildSite({ meterSerial }) };
}

it("finds a job by its site's serial, ignoring case and spaces", () => {
  const entry = buildEntry("ab 601399");
  expect(findJobsBySerial("AB601399", [buildEntry("AB601398"), entry, buildEntry(null)])).toEqual([
    entry,
  ]);
});

it("lists open jobs before closed ones", () => {
  const closed = buildEntry("601399", buildJob({ status: "completed" }));
  const open = buildEntry("601399");
  expect(findJobsBySerial("601399", [closed, open])).toEqual([open, closed]);
});
