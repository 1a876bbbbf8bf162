import { useBottomTabBarHeight } from "@react-navigation/bottom-tabs";
import { useCallback, useMemo } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAppSelector } from "../../../../connected/runtime";
import { FirstSyncGate } from "../../../../connected/status/FirstSyncGate";
import { SyncCountChip } from "../../../../connected/status/SyncCountChip";
import { useServices } from "../../../../platform/ServicesProvider";
import { useAppNavigation } from "../../../../shared/navigation";
import {
  Banner,
  EmptyState,
  HeaderCard,
  ItemList,
  Screen,
  SectionLabel,
} from "../../../../shared/ui";
import { selectIsOffline } from "../../../../store";
import { useEmptyMapContent } from "../../hooks/map/useEmptyMapContent";
import { sortEntriesByAddress } from "../../selectors/mapSort";
import type { MapContentProps } from "./JobMap";
import { MapFilterChips } from "./MapFilterChips";
import { MapJobRow } from "./MapJobRow";
import { TechnicianRow } from "./TechnicianRow";

/** The Map tab as a list, for a build without a Maps key and for when nothing has a position. */
export function MapListFallback({
  pins,
  unmappedEntries,
  technicians,
  onClearFilters,
  ...filterProps
}: MapContentProps): ReactElement {
  const { t } = useTranslation(["map", "common"]);
  const { map } = useServices();
  const navigation = useAppNavigation();
  const tabBarHeight = useBottomTabBarHeight();
  const isOffline = useAppSelector(selectIsOffline);
  const emptyContent = useEmptyMapContent(onClearFilters);
  const entries = useMemo(
    () => sortEntriesByAddress([...pins, ...unmappedEntries]),
    [pins, unmappedEntries],
  );
  const hasJobs = entries.length > 0;
  const openJob = useCallback(
    (jobId: string) => navigation.navigate("JobOverview", { jobId }),
    [navigation],
  );

  return (
    <Screen
      body="fixed"
      contentStyle={{ marginBottom: tabBarHeight }}
      header={
        <>
          <HeaderCard
            eyebrow={hasJobs ? t("jobCount", { count: entries.length }) : t("common:appName")}
            title={t("common:tabs.map")}
            actions={<SyncCountChip />}
          />
          <MapFilterChips {...filterProps} />
        </>
      }
    >
      <ItemList
        data={entries}
        keyExtractor={({ job }) => job.id}
        renderItem={({ item }) => <MapJobRow {...item} variant="surface" onOpen={openJob} />}
        ListHeaderComponent={
          <>
            {isOffline && hasJobs && <Banner tone="info" icon="cloud-off" message={t("offline")} />}
            {hasJobs && (
              <Banner
                tone="info"
                icon="map"
                title={map.isAvailable ? t("unmapped.allTitle") : undefined}
                message={t(map.isAvailable ? "unmapped.hint" : "unavailable")}
              />
            )}
            {technicians.length > 0 && (
              <>
                <SectionLabel>
                  {t("technicians.title", { technicianCount: technicians.length })}
                </SectionLabel>
                {technicians.map((technician) => (
                  <TechnicianRow
                    key={technician.user.id}
                    technician={technician}
                    variant="surface"
                  />
                ))}
                {hasJobs && <SectionLabel>{t("jobCount", { count: entries.length })}</SectionLabel>}
              </>
            )}
          </>
        }
        ListEmptyComponent={
          <FirstSyncGate>
            <EmptyState icon="map" {...emptyContent} />
          </FirstSyncGate>
        }
      />
    </Screen>
  );
}
