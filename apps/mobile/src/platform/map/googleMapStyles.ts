import type { MapStyleElement } from "react-native-maps";
import { DARK_BASE_MAP_COLORS, LIGHT_BASE_MAP_COLORS } from "../../shared/theme/mapColors";
import type { BaseMapColors } from "../../shared/theme/mapColors";

/** Shops and transit stops are hidden, because their pins compete with the jobs'. */
function buildMapStyle(colors: BaseMapColors): MapStyleElement[] {
  return [
    { elementType: "geometry", stylers: [{ color: colors.land }] },
    { elementType: "labels.text.fill", stylers: [{ color: colors.label }] },
    { elementType: "labels.text.stroke", stylers: [{ color: colors.land }] },
    {
      featureType: "landscape.man_made",
      elementType: "geometry.stroke",
      stylers: [{ color: colors.building }],
    },
    { featureType: "poi", elementType: "labels", stylers: [{ visibility: "off" }] },
    { featureType: "transit", elementType: "labels", stylers: [{ visibility: "off" }] },
    { featureType: "poi.park", elementType: "geometry", stylers: [{ color: colors.park }] },
    { featureType: "road", elementType: "geometry", stylers: [{ color: colors.road }] },
    { featureType: "water", elementType: "geometry", stylers: [{ color: colors.water }] },
  ];
}

export const LIGHT_MAP_STYLE = buildMapStyle(LIGHT_BASE_MAP_COLORS);
export const DARK_MAP_STYLE = buildMapStyle(DARK_BASE_MAP_COLORS);
