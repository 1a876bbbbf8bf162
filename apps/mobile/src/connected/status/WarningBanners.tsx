import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAppNavigation } from "../../shared/navigation";
import { Banner } from "../../shared/ui";
import { selectCurrentUser, selectIsClockWrong } from "../../store";
import { useAppSelector } from "../runtime";
import { LowStorageBanner } from "./LowStorageBanner";

/** The account and device warnings of a role's home screen. */
export function WarningBanners(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { hasTemporaryPassword } = useAppSelector(selectCurrentUser);
  const isClockWrong = useAppSelector(selectIsClockWrong);

  return (
    <>
      <LowStorageBanner />
      {isClockWrong && <Banner tone="warning" icon="schedule" message={t("warnings.wrongClock")} />}
      {hasTemporaryPassword && (
        <Banner
          tone="info"
          icon="lock-reset"
          message={t("warnings.temporaryPassword")}
          action={{
            label: t("warnings.updatePassword"),
            onPress: () => navigation.navigate("PasswordUpdate"),
          }}
        />
      )}
    </>
  );
}
