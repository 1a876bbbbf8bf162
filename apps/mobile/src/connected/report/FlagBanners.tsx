import type { Report } from "@meterway/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../../shared/format";
import { Banner } from "../../shared/ui";
import type { ReportMedia } from "../../store";
import { FLAG_ICONS } from "./flagIcons";

interface FlagBannersProps {
  report: Report;
  media: ReportMedia[];
}

export function FlagBanners({ report, media }: FlagBannersProps): ReactElement {
  const { t } = useTranslation("review");
  const { formatDistance } = useFormatters();
  const distance = formatDistance(report.distanceFromMeterM ?? 0);
  const missingMedia = media.filter(({ availability }) => availability === "missing");
  const missingPhotoCount = missingMedia.filter(({ kind }) => kind === "photo").length;
  const missingAttachmentCount = missingMedia.length - missingPhotoCount;

  return (
    <>
      {report.reviewFlags.map((flag) => (
        <Banner
          key={flag}
          tone="warning"
          icon={FLAG_ICONS[flag]}
          message={t(`flags.${flag}`, { distance })}
        />
      ))}
      {missingPhotoCount > 0 && (
        <Banner
          tone="warning"
          icon={FLAG_ICONS.photos_missing}
          message={t("flags.missingPhotos", { count: missingPhotoCount })}
        />
      )}
      {missingAttachmentCount > 0 && (
        <Banner
          tone="info"
          icon="attach-file"
          message={t("flags.missingAttachments", { count: missingAttachmentCount })}
        />
      )}
    </>
  );
}
