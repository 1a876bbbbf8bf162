import type { Contract } from "@meterway/domain";
import { joinDetails } from "../../../../shared/format";

export function formatContractName({ clientName, code }: Contract): string {
  return joinDetails(clientName, code);
}
