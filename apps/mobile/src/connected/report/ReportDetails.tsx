import type { Report } from "@meterway/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "../../shared/ui";
import type { ReportMedia } from "../../store";
import { AttachmentRow } from "../media/AttachmentRow";
import { FlagBanners } from "./FlagBanners";
import { OutcomeBanner } from "./OutcomeBanner";
import { PhotoPager } from "./PhotoPager";
import { ReportCard } from "./ReportCard";

interface ReportDetailsProps {
  report: Report;
  /** For a stored report, the result of `selectMediaByReportId`. */
  media: ReportMedia[];
}

/** A closed report, read-only, as the children of a scrolling `Screen`. */
export function ReportDetails({ report, media }: ReportDetailsProps): ReactElement {
  const { t } = useTranslation("review");
  const photos = media.filter(({ kind }) => kind === "photo");
  const attachments = media.filter(({ kind }) => kind === "file");

  return (
    <>
      <OutcomeBanner report={report} />
      <FlagBanners report={report} media={media} />
      {photos.length > 0 && <PhotoPager key={report.id} photos={photos} />}
      <ReportCard report={report} />
      {attachments.length > 0 && (
        <Card title={t("report.attachments")}>
          {attachments.map((attachment) => (
            <AttachmentRow key={attachment.id} media={attachment} />
          ))}
        </Card>
      )}
    </>
  );
}
