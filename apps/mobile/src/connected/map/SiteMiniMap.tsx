import { hasCoordinates } from "@meterway/domain";
import type { JobStatus, Site } from "@meterway/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { StyleProp, ViewStyle } from "react-native";
import { useServices } from "../../platform/ServicesProvider";
import type { JobMarker } from "../../shared/map/MapMarker";
import { MarkerGraphic } from "../../shared/map/MarkerGraphic";
import { createRegionAround } from "../../shared/map/region";
import { spacing } from "../../shared/theme";
import { Chip, IconTile } from "../../shared/ui";
import { MapFallback } from "./MapFallback";

const MAP_HEIGHT = 170;
const FALLBACK_PIN_SIZE = 56;
/** Signals uncertainty; a site stores no measured accuracy. */
const APPROXIMATE_RADIUS_M = 90;

interface SiteMiniMapProps {
  site: Pick<Site, "address" | "lat" | "lng" | "precision">;
  status: JobStatus;
  style?: StyleProp<ViewStyle>;
}

/** A site on a map that ignores touches. It has square corners: its container rounds them. */
export function SiteMiniMap({ site, status, style }: SiteMiniMapProps): ReactElement {
  const { t } = useTranslation("media");
  const { map } = useServices();

  if (!hasCoordinates(site)) {
    return (
      <View style={[styles.frame, style]}>
        <MapFallback message={t("map.noCoordinates")}>
          <IconTile icon="location-off" tone="primary" size={FALLBACK_PIN_SIZE} />
        </MapFallback>
      </View>
    );
  }

  const { lat, lng, precision } = site;
  const isExact = precision === "exact";
  const marker: JobMarker = {
    kind: "job",
    id: "site",
    coordinates: { lat, lng },
    accessibilityLabel: site.address,
    status,
    precision,
  };

  return (
    <View style={[styles.frame, style]}>
      {map.isAvailable ? (
        <map.View
          key={`${lat},${lng}`}
          isInteractive={false}
          initialRegion={createRegionAround(site)}
          markers={[marker]}
          accuracyCircle={isExact ? undefined : { center: site, radiusM: APPROXIMATE_RADIUS_M }}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <MapFallback message={t("map.unavailable")}>
          <MarkerGraphic marker={marker} size={FALLBACK_PIN_SIZE} />
        </MapFallback>
      )}
      <Chip
        label={t(`map.${precision}`)}
        icon={isExact ? "gps-fixed" : "gps-not-fixed"}
        tone={isExact ? "success" : "neutral"}
        style={styles.chip}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: MAP_HEIGHT, overflow: "hidden" },
  chip: { position: "absolute", top: spacing.md, left: spacing.md },
});
