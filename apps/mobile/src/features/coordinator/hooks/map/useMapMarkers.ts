import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { formatInitials, joinDetails } from "../../../../shared/format";
import type { ClusterMarker, MapMarker } from "../../../../shared/map/MapMarker";
import type { VisiblePins } from "../../selectors/mapClusters";
import { listClusterPins } from "../../selectors/mapClusters";
import type { MapPin } from "../../selectors/mapFilters";
import type { MapTechnician } from "./useMapTechnicians";

function countStatuses(pins: readonly MapPin[]): ClusterMarker["statusCounts"] {
  const counts: ClusterMarker["statusCounts"] = {};
  for (const { job } of pins) {
    counts[job.status] = (counts[job.status] ?? 0) + 1;
  }
  return counts;
}

/** A marker's id is that of its job, cluster or user. */
export function useMapMarkers(
  { singlePins, clusters }: VisiblePins,
  technicians: readonly MapTechnician[],
  selectedId: string | null,
): MapMarker[] {
  const { t } = useTranslation(["map", "common"]);

  // Memoized apart from the technicians, whose positions change far more often.
  const jobMarkers = useMemo(
    () => [
      ...singlePins.map(({ job, site }): MapMarker => ({
        kind: "job",
        id: job.id,
        coordinates: { lat: site.lat, lng: site.lng },
        accessibilityLabel: joinDetails(
          site.address,
          t(`common:jobStatus.${job.status}`),
          t(`precision.${site.precision}`),
        ),
        status: job.status,
        precision: site.precision,
        isSelected: job.id === selectedId,
      })),
      ...clusters.map((cluster): MapMarker => ({
        kind: "cluster",
        id: cluster.id,
        coordinates: cluster.coordinates,
        accessibilityLabel: t("jobsHere", { count: cluster.count }),
        count: cluster.count,
        statusCounts: countStatuses(listClusterPins(cluster)),
      })),
    ],
    [clusters, selectedId, singlePins, t],
  );

  const technicianMarkers = technicians.map(({ user, position, isStale, ageText }): MapMarker => ({
    kind: "technician",
    id: user.id,
    coordinates: position,
    accessibilityLabel: joinDetails(user.displayName, ageText),
    initials: formatInitials(user.displayName),
    isStale,
  }));
  return [...jobMarkers, ...technicianMarkers];
}
