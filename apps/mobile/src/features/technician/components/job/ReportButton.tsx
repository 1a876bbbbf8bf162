import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAppNavigation } from "../../../../shared/navigation";
import { Button } from "../../../../shared/ui";
import type { ButtonVariant } from "../../../../shared/ui";

interface ReportButtonProps {
  jobId: string;
  variant?: ButtonVariant;
}

export function ReportButton({ jobId, variant }: ReportButtonProps): ReactElement {
  const { t } = useTranslation("myDay");
  const navigation = useAppNavigation();
  return (
    <Button
      variant={variant}
      icon="edit-note"
      label={t("actions.report")}
      onPress={() => navigation.navigate("ReportEditor", { jobId })}
    />
  );
}
