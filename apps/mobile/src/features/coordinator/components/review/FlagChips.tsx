import type { ReportFlag } from "@meterway/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FLAG_ICONS } from "../../../../connected/report/flagIcons";
import { Chip } from "../../../../shared/ui";

interface FlagChipsProps {
  flags: ReportFlag[];
}

export function FlagChips({ flags }: FlagChipsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {flags.map((flag) => (
        <Chip key={flag} label={t(`reviewFlag.${flag}`)} tone="warning" icon={FLAG_ICONS[flag]} />
      ))}
    </>
  );
}
