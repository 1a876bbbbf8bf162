import type { en } from "./en";

export const de: typeof en = {
  photo: {
    counter: "Foto {{photoNumber}} von {{photoCount}}",
    previous: "Vorheriges Foto",
    next: "Nächstes Foto",
    offline: "Dieses Foto erscheint, sobald wieder Empfang besteht.",
    unavailable: "Dieses Foto ist noch nicht verfügbar.",
  },
  attachment: {
    opening: "Wird geöffnet …",
    remove: "{{name}} entfernen",
    missingTitle: "Anhang noch nicht eingegangen",
    missingMessage: "Er ist noch auf dem Telefon des Technikers.",
  },
  map: {
    approximate: "Ungefähre Position",
    exact: "Genaue Position",
    noCoordinates: "Noch nicht auf der Karte",
    unavailable: "Die Karte ist nicht verfügbar",
  },
};
