import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { RequestFailureState } from "../../../connected/requests/RequestFailureState";
import type { ScreenPropsOf } from "../../../shared/navigation";
import { Screen, SkeletonRows, StackHeader } from "../../../shared/ui";
import { SiteForm } from "../components/sites/SiteForm";
import { useSite } from "../hooks/sites/useSite";

export function SiteEditorScreen({ route }: ScreenPropsOf<"SiteEditor">): ReactElement {
  const { t } = useTranslation("jobs");
  const { data: site, isLoading, errorCode = "not_found", retry } = useSite(route.params.siteId);

  if (site) {
    return <SiteForm key={site.id} site={site} />;
  }
  return (
    <Screen header={<StackHeader title={t("site.edit")} />}>
      {isLoading ? <SkeletonRows /> : <RequestFailureState errorCode={errorCode} onRetry={retry} />}
    </Screen>
  );
}
