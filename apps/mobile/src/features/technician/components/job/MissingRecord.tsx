import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAppNavigation } from "../../../../shared/navigation";
import { EmptyState, Screen, StackHeader } from "../../../../shared/ui";

interface MissingRecordProps {
  entity: "job" | "report";
}

/** Replaces a screen whose record has left the phone. */
export function MissingRecord({ entity }: MissingRecordProps): ReactElement {
  const { t } = useTranslation("myDay");
  const navigation = useAppNavigation();
  return (
    <Screen header={<StackHeader title={t(`${entity}.title`)} />}>
      <EmptyState
        icon="event-busy"
        title={t(`${entity}.removedTitle`)}
        message={t("job.missingMessage")}
        action={{
          label: t("actions.backToMyDay"),
          onPress: () => navigation.popTo("TechnicianHome", { screen: "MyDayTab" }),
        }}
      />
    </Screen>
  );
}
