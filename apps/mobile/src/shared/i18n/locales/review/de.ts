import type { en } from "./en";

export const de: typeof en = {
  flags: {
    serial_mismatch:
      "Die Zählernummer ist nicht die hinterlegte. Es könnte ein anderer Zähler sein.",
    lower_reading: "Niedriger als der letzte Zählerstand. Der Techniker hat ihn bestätigt.",
    high_reading: "Weit höher als der letzte Zählerstand. Der Techniker hat ihn bestätigt.",
    no_position: "Ohne Position abgeschlossen.",
    far_from_meter: "{{distance}} vom Zähler entfernt abgeschlossen.",
    wrong_clock: "Die Uhr des Telefons ging falsch. Angezeigt wird die Eingangszeit des Berichts.",
    missingPhotos_one: "{{count}} Foto ist noch nicht eingegangen.",
    missingPhotos_other: "{{count}} Fotos sind noch nicht eingegangen.",
    missingAttachments_one: "{{count}} Anhang ist noch nicht eingegangen.",
    missingAttachments_other: "{{count}} Anhänge sind noch nicht eingegangen.",
  },
  report: {
    openPhoto: "Foto {{position}} von {{total}} öffnen",
    photoMissing: "Foto noch nicht eingegangen",
    photoMissingHint: "Es erscheint hier, sobald das Telefon des Technikers es gesendet hat.",
    lastReading: "Letzter Stand",
    consumption: "{{amount}} verbraucht",
    decrease: "{{amount}} weniger",
    serial: "Zählernummer",
    expectedSerial: "Erwartete Zählernummer",
    serialMatches: "Stimmt überein",
    serialDiffers: "Weicht ab",
    removedMeter: "Ausgebauter Zähler",
    installedMeter: "Eingebauter Zähler",
    unknownUser: "Ein Teammitglied",
    timeRange: "{{start}} bis {{end}}",
    distance: "{{distance}} vom Zähler abgeschlossen",
    notes: "Notizen",
    accessHint: "Hinweis für den nächsten Besuch",
    attachments: "Anhänge",
  },
  unavailable: {
    offlineTitle: "Dieser Auftrag ist nicht auf diesem Telefon",
    deletedTitle: "Diesen Auftrag gibt es nicht mehr",
    deletedMessage: "Er wurde gelöscht. Gehen Sie zurück und wählen Sie einen anderen.",
  },
};
