import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAppSelector } from "../../../../connected/runtime";
import { useAppNavigation } from "../../../../shared/navigation";
import { AppText, Button, Card } from "../../../../shared/ui";
import { selectIsAdmin } from "../../selectors/company";

export function NoCrewsCard(): ReactElement {
  const { t } = useTranslation("planning");
  const navigation = useAppNavigation();
  const isAdmin = useAppSelector(selectIsAdmin);

  return (
    <Card title={t("board.noCrews")}>
      <AppText variant="secondary">{t(isAdmin ? "setup.crew.message" : "setup.askAdmin")}</AppText>
      {isAdmin && (
        <Button
          variant="tonal"
          label={t("setup.crew.action")}
          onPress={() => navigation.navigate("CrewEditor", {})}
        />
      )}
    </Card>
  );
}
