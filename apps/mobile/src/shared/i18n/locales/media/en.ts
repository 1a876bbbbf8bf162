export const en = {
  photo: {
    counter: "Photo {{photoNumber}} of {{photoCount}}",
    previous: "Previous photo",
    next: "Next photo",
    offline: "This photo will appear when the signal returns.",
    unavailable: "This photo is not available yet.",
  },
  attachment: {
    opening: "Opening…",
    remove: "Remove {{name}}",
    missingTitle: "Attachment not received yet",
    missingMessage: "It is still on the technician’s phone.",
  },
  map: {
    approximate: "Approximate position",
    exact: "Exact position",
    noCoordinates: "Not on the map yet",
    unavailable: "The map is not available",
  },
};
