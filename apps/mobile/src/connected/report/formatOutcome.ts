import type { Report } from "@meterway/domain";
import type { TFunction } from "i18next";
import { joinDetails } from "../../shared/format";

/** Returns "Not accessible · Dog". */
export function formatOutcome(
  { outcome, noAccessReason }: Pick<Report, "outcome" | "noAccessReason">,
  t: TFunction,
): string {
  return joinDetails(
    t(`outcome.${outcome}`),
    noAccessReason && t(`noAccessReason.${noAccessReason}`),
  );
}
