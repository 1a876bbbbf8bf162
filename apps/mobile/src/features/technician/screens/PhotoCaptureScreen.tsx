import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAppSelector } from "../../../connected/runtime";
import type { ScreenPropsOf } from "../../../shared/navigation";
import { ErrorState, Screen, StackHeader } from "../../../shared/ui";
import { selectDraftByJobId } from "../../../store";
import { PhotoCamera } from "../components/report/PhotoCamera";

export function PhotoCaptureScreen({ route }: ScreenPropsOf<"PhotoCapture">): ReactElement {
  const { t } = useTranslation(["report", "common"]);
  const draft = useAppSelector((state) => selectDraftByJobId(state, route.params.jobId));

  // The editor stores its draft on opening, so none means that the write failed.
  if (!draft) {
    return (
      <Screen header={<StackHeader title={t("photos.title")} />}>
        <ErrorState message={t("common:errors.storage_failed")} />
      </Screen>
    );
  }
  return <PhotoCamera draft={draft} />;
}
