import { useBottomTabBarHeight } from "@react-navigation/bottom-tabs";
import { useMemo } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAppSelector } from "../../../../connected/runtime";
import { FirstSyncGate } from "../../../../connected/status/FirstSyncGate";
import { SyncCountChip } from "../../../../connected/status/SyncCountChip";
import { useServices } from "../../../../platform/ServicesProvider";
import { Banner, EmptyState, HeaderCard, Screen, SectionLabel } from "../../../../shared/ui";
import { selectIsOffline } from "../../../../store";
import { useEmptyMapContent } from "../../hooks/map/useEmptyMapContent";
import type { MapContentProps } from "./JobMap";
import { MapFilterChips } from "./MapFilterChips";
import { MapJobList } from "./MapJobList";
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
  const tabBarHeight = useBottomTabBarHeight();
  const isOffline = useAppSelector(selectIsOffline);
  const emptyContent = useEmptyMapContent(onClearFilters);
  const entries = useMemo(() => [...pins, ...unmappedEntries], [pins, unmappedEntries]);
  const hasJobs = entries.length > 0;

  return (
    <Screen
      body="fixed"
      contentStyle={{ marginBottom: tabBarHeight }}
      header={
        <>
          <HeaderCard
            eyebrow={t("jobCount", { count: entries.length })}
            title={t("common:tabs.map")}
            actions={<SyncCountChip />}
          />
          <MapFilterChips {...filterProps} />
        </>
      }
    >
      <MapJobList
        entries={entries}
        rowVariant="surface"
        ListHeaderComponent={
          <>
            {isOffline && <Banner tone="info" icon="cloud-off" message={t("offline")} />}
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
