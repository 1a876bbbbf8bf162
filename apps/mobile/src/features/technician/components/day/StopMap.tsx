import { useRef, useState } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { MapHandle } from "../../../../platform/map/MapProvider";
import { useServices } from "../../../../platform/ServicesProvider";
import { joinDetails } from "../../../../shared/format";
import type { MapMarker } from "../../../../shared/map/MapMarker";
import { createRegionAround } from "../../../../shared/map/region";
import type { MapRegion } from "../../../../shared/map/region";
import { radius, spacing, useAppTheme } from "../../../../shared/theme";
import { IconButton, useBottomInset } from "../../../../shared/ui";
import { useOwnPosition } from "../../hooks/day/useOwnPosition";
import type { DayPin } from "../../selectors/dayPins";
import { OwnPositionButton } from "./OwnPositionButton";
import { PinSummary } from "./PinSummary";
import { UnmappedStopsChip } from "./UnmappedStopsChip";

/** A selected pin is at least this fraction of the view above its centre, clear of the summary. */
const SELECTED_PIN_OFFSET_RATIO = 0.12;

interface StopMapProps {
  pins: DayPin[];
  /** Holds every pin. */
  fullRegion: MapRegion;
}

export function StopMap({ pins, fullRegion }: StopMapProps): ReactElement {
  const { t } = useTranslation(["myDay", "common", "media"]);
  const { map } = useServices();
  const { colors, shadows } = useAppTheme();
  const mapRef = useRef<MapHandle>(null);
  const regionRef = useRef(fullRegion);
  const bottomInset = useBottomInset();
  const ownPosition = useOwnPosition();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedPin = pins.find(({ id }) => id === selectedId);

  const markers = pins.map(
    ({ id, coordinates, primaryStop: { job, site, stopNumber } }): MapMarker => ({
      kind: "job",
      id,
      coordinates,
      status: job.status,
      precision: site.precision,
      stopNumber: stopNumber ?? undefined,
      isSelected: id === selectedId,
      accessibilityLabel: joinDetails(
        t("stop.number", { stopNumber }),
        site.address,
        t(`common:jobStatus.${job.status}`),
        t(`media:map.${site.precision}`),
      ),
    }),
  );
  if (ownPosition) {
    markers.push({
      kind: "ownPosition",
      id: "ownPosition",
      coordinates: ownPosition,
      accessibilityLabel: t("map.ownPosition"),
    });
  }

  function selectMarker({ kind, id, coordinates }: MapMarker): void {
    setSelectedId(id);
    const region = regionRef.current;
    const lat = coordinates.lat - region.latDelta * SELECTED_PIN_OFFSET_RATIO;
    if (kind === "job" && lat < region.lat) {
      mapRef.current?.animateToRegion({ ...region, lat });
    }
  }

  return (
    <View style={styles.frame}>
      <map.View
        ref={mapRef}
        initialRegion={fullRegion}
        markers={markers}
        bottomInset={bottomInset}
        onRegionChange={(region) => {
          regionRef.current = region;
        }}
        onMarkerPress={selectMarker}
        onPress={() => setSelectedId(null)}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.unmapped}>
        <UnmappedStopsChip />
      </View>
      <View style={[styles.controls, { backgroundColor: colors.surface, boxShadow: shadows.card }]}>
        <OwnPositionButton
          onLocate={(position) => mapRef.current?.animateToRegion(createRegionAround(position))}
        />
        <IconButton
          icon="zoom-out-map"
          variant="surface"
          label={t("map.showAllStops")}
          onPress={() => mapRef.current?.animateToRegion(fullRegion)}
        />
      </View>
      {selectedPin && (
        <View style={[styles.summary, { bottom: bottomInset + spacing.md }]}>
          <PinSummary pin={selectedPin} ownPosition={ownPosition} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    overflow: "hidden",
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  unmapped: { position: "absolute", top: spacing.sm, left: spacing.md, maxWidth: "75%" },
  controls: {
    position: "absolute",
    top: spacing.md,
    right: spacing.md,
    borderRadius: radius.control,
  },
  summary: { position: "absolute", left: spacing.md, right: spacing.md },
});
