import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState, Screen, StackHeader } from "../../../../shared/ui";
import { useMyDayAction } from "../../hooks/useMyDayAction";

interface MissingRecordProps {
  entity: "job" | "report";
}

/** Replaces a screen whose record has left the phone. */
export function MissingRecord({ entity }: MissingRecordProps): ReactElement {
  const { t } = useTranslation("myDay");
  const myDayAction = useMyDayAction();
  return (
    <Screen header={<StackHeader title={t(`${entity}.title`)} />}>
      <EmptyState
        icon="event-busy"
        title={t(`${entity}.removedTitle`)}
        message={t("job.missingMessage")}
        action={myDayAction}
      />
    </Screen>
  );
}
