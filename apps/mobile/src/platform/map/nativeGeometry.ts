import type { Coordinates } from "@meterway/domain";
import type { LatLng, Region } from "react-native-maps";
import type { MapRegion } from "../../shared/map/region";

export function toLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

export function fromLatLng({ latitude, longitude }: LatLng): Coordinates {
  return { lat: latitude, lng: longitude };
}

export function toNativeRegion(region: MapRegion): Region {
  return { ...toLatLng(region), latitudeDelta: region.latDelta, longitudeDelta: region.lngDelta };
}

export function fromNativeRegion(region: Region): MapRegion {
  return { ...fromLatLng(region), latDelta: region.latitudeDelta, lngDelta: region.longitudeDelta };
}
