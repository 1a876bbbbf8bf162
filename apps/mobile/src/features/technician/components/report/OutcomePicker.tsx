import { OUTCOMES } from "@meterway/domain";
import type { Outcome } from "@meterway/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { IconName } from "../../../../shared/theme";
import { ChoiceTile, Row } from "../../../../shared/ui";

const OUTCOME_ICONS: Record<Outcome, IconName> = {
  done: "check-circle",
  not_accessible: "lock",
  meter_missing: "search-off",
  other: "more-horiz",
};

interface OutcomePickerProps {
  value: Outcome;
  onChange: (outcome: Outcome) => void;
}

export function OutcomePicker({ value, onChange }: OutcomePickerProps): ReactElement {
  const { t } = useTranslation(["report", "common"]);
  return (
    <Row wrap align="stretch" role="radiogroup" aria-label={t("outcome")}>
      {OUTCOMES.map((outcome) => (
        <ChoiceTile
          key={outcome}
          label={t(`common:outcome.${outcome}`)}
          icon={OUTCOME_ICONS[outcome]}
          selected={outcome === value}
          onPress={() => onChange(outcome)}
        />
      ))}
    </Row>
  );
}
