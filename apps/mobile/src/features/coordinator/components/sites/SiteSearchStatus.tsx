import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Banner, SkeletonRows } from "../../../../shared/ui";
import type { SiteSearch } from "../../hooks/sites/useSiteSearch";

interface SiteSearchStatusProps {
  search: SiteSearch;
  hasQuery: boolean;
}

/** Says why the results may be incomplete. */
export function SiteSearchStatus({ search, hasQuery }: SiteSearchStatusProps): ReactElement | null {
  const { t } = useTranslation(["jobs", "common"]);

  switch (search.serverStatus) {
    case "searching":
      return <SkeletonRows rowCount={1} />;
    case "offline":
      return <Banner tone="info" icon="cloud-off" message={t("picker.offline")} />;
    case "failed":
      return (
        <Banner
          tone="warning"
          message={t("picker.failed")}
          action={{ label: t("common:actions.retry"), onPress: search.retry }}
        />
      );
    case "done":
      if (!hasQuery || search.isTruncated) {
        return <Banner tone="neutral" icon="search" message={t("picker.searchHint")} />;
      }
      return search.sites.length === 0 ? (
        <Banner tone="neutral" icon="search-off" message={t("picker.noMatches")} />
      ) : null;
  }
}
