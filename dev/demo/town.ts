import type { Coordinates } from "@meterway/domain";
import { computeDestinationPoint } from "geolib";
import { GRID_ROTATION_DEGREES } from "../standins/map/townPaths";
import { TOWN_CENTER } from "../standins/map/viewport";

const METERS_PER_HOUSE_NUMBER = 9;

/** Where each street starts, in metres east and south of the centre along the drawn map's grid. */
const STREET_ORIGINS = {
  "Linden Avenue": [-420, -180],
  "Alder Street": [-160, 0],
  "Mill Lane": [60, 110],
  "Quay Road": [-160, 200],
  "Birch Road": [-500, -360],
  "Orchard Way": [-300, -540],
  "Chapel Hill": [-450, -720],
  "Beacon Road": [-200, -900],
  "Dock Street": [450, 560],
  "Ferry Lane": [520, 380],
  "Anchor Road": [600, 200],
  "Customs Row": [680, 20],
  "Elm Grove": [-450, 1260],
  "Meadow Road": [-350, 1400],
  "Foundry Street": [-500, 1540],
  "Station Road": [-400, 1680],
  "Market Street": [-1450, -270],
  "Abbey Lane": [-1400, -90],
  "Castle Street": [-1500, 90],
  "Tanners Row": [-1350, 270],
  "Kiln Close": [500, -450],
  "Park Row": [300, -270],
  "Vine Court": [-600, 380],
  "Weir Walk": [-100, 540],
} satisfies Record<string, [eastM: number, southM: number]>;

export type StreetName = keyof typeof STREET_ORIGINS;

export function moveCoordinates(
  start: Coordinates,
  distanceM: number,
  bearingDegrees: number,
): Coordinates {
  const { latitude, longitude } = computeDestinationPoint(start, distanceM, bearingDegrees);
  return { lat: Number(latitude.toFixed(6)), lng: Number(longitude.toFixed(6)) };
}

/** Odd and even house numbers face each other. */
export function getHouseCoordinates(street: StreetName, houseNumber: number): Coordinates {
  const [eastM, southM] = STREET_ORIGINS[street];
  const alongStreetM = eastM + houseNumber * METERS_PER_HOUSE_NUMBER;
  const acrossStreetM = southM + (houseNumber % 2 === 0 ? 22 : -22);
  const eastPoint = moveCoordinates(TOWN_CENTER, alongStreetM, 90 + GRID_ROTATION_DEGREES);
  return moveCoordinates(eastPoint, acrossStreetM, 180 + GRID_ROTATION_DEGREES);
}
