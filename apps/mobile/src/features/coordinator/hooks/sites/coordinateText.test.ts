import { formatCoordinates, parseCoordinates } from "./coordinateText";

it.each([
  "45.5, 9.25",
  " 45.5,9.25\n",
  "45,5 9,25",
  "45,5; 9,25",
  "45,5, 9,25",
  "(45.5, 9.25)",
  "45,50000° N, 9,25000° E",
  `45°30'00.0"N 9°15'00.0"E`,
])("parses %j", (text) => {
  expect(parseCoordinates(text)).toEqual({ lat: 45.5, lng: 9.25 });
});

it.each(["-33.5, -70.25", "−33.5, −70.25", `33°30'0"s 70°15'0"w`])(
  "parses %j as south and west",
  (text) => {
    expect(parseCoordinates(text)).toEqual({ lat: -33.5, lng: -70.25 });
  },
);

// O is east in German and west in Italian.
it.each(["45,46", "45.5", "91.0, 9.0", "45.0, 181.0", "45.5 N, 9.25 O", "Milan"])(
  "refuses %j",
  (text) => {
    expect(parseCoordinates(text)).toBeNull();
  },
);

it("parses the whole degrees that it formats", () => {
  expect(parseCoordinates(formatCoordinates({ lat: 45, lng: 0 }))).toEqual({ lat: 45, lng: 0 });
});
