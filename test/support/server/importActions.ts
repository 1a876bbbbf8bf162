import { importResultSchema } from "@meterway/domain";
import { TEST_SERIAL } from "./testCompany";
import type { TestCompany } from "./testCompany";

/** Lists the meter of the site that `addJob` creates. */
export const METER_LIST = `Address;Serial;Reading\n18 Alder Street;${TEST_SERIAL};4000`;

export function sendFile(
  company: TestCompany,
  content: string | Buffer,
  { client = company.coordinator, contract = company.contract, dryRun = false, options = {} } = {},
) {
  return client
    .sendRequest("post", `/contracts/${contract.id}/import`)
    .query({ dryRun })
    .field("importOptions", typeof options === "string" ? options : JSON.stringify(options))
    .attach("file", Buffer.from(content), "list.csv");
}

export async function importFile(...parameters: Parameters<typeof sendFile>) {
  return importResultSchema.parse((await sendFile(...parameters).expect(200)).body);
}
