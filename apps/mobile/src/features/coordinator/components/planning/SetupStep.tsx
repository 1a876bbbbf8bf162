import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { joinDetails } from "../../../../shared/format";
import { spacing } from "../../../../shared/theme";
import { Button, Card, IconTile, NumberTile, Row, TitleBlock } from "../../../../shared/ui";
import type { Action } from "../../../../shared/ui";

interface SetupStepProps {
  stepNumber: number;
  title: string;
  message: string;
  isDone: boolean;
  /** The first step that is not done. */
  isCurrent: boolean;
  actions: Action[];
}

export function SetupStep({
  stepNumber,
  title,
  message,
  isDone,
  isCurrent,
  actions,
}: SetupStepProps): ReactElement {
  const { t } = useTranslation();
  const subtitle = isDone ? t("actions.done") : message;
  return (
    <Card>
      <Row accessible aria-label={joinDetails(title, subtitle)} gap={spacing.md}>
        {isDone ? (
          <IconTile icon="check" tone="success" />
        ) : (
          <NumberTile value={stepNumber} highlighted={isCurrent} />
        )}
        <TitleBlock title={title} subtitle={subtitle} />
      </Row>
      {actions.map((action, index) => (
        <Button
          key={action.label}
          variant={isCurrent && index === 0 ? "primary" : "tonal"}
          {...action}
        />
      ))}
    </Card>
  );
}
