import type { en } from "./en";

export const it: typeof en = {
  flags: {
    serial_mismatch: "La matricola non è quella registrata. Potrebbe essere un altro contatore.",
    lower_reading: "Inferiore all’ultima lettura. Il tecnico l’ha confermata.",
    high_reading: "Molto superiore all’ultima lettura. Il tecnico l’ha confermata.",
    no_position: "Chiuso senza posizione.",
    far_from_meter: "Chiuso a {{distance}} dal contatore.",
    wrong_clock:
      "L’orologio del telefono era sbagliato. L’ora indicata è quella di arrivo del rapportino.",
    missingPhotos_one: "{{count}} foto non è ancora arrivata.",
    missingPhotos_other: "{{count}} foto non sono ancora arrivate.",
    missingAttachments_one: "{{count}} allegato non è ancora arrivato.",
    missingAttachments_other: "{{count}} allegati non sono ancora arrivati.",
  },
  report: {
    openPhoto: "Apri la foto {{position}} di {{total}}",
    photoMissing: "Foto non ancora ricevuta",
    photoMissingHint: "Comparirà qui quando il telefono del tecnico l’avrà inviata.",
    lastReading: "Ultima lettura",
    consumption: "Consumo di {{amount}}",
    decrease: "{{amount}} in meno",
    serial: "Matricola",
    expectedSerial: "Matricola attesa",
    serialMatches: "Corrisponde",
    serialDiffers: "Non corrisponde",
    removedMeter: "Contatore rimosso",
    installedMeter: "Contatore installato",
    unknownUser: "Un collega",
    timeRange: "{{start}}–{{end}}",
    distance: "chiuso a {{distance}} dal contatore",
    notes: "Note",
    accessHint: "Indicazione per la prossima visita",
    attachments: "Allegati",
  },
  unavailable: {
    offlineTitle: "Questo intervento non è su questo telefono",
    deletedTitle: "Questo intervento non esiste più",
    deletedMessage: "È stato eliminato. Torna indietro per sceglierne un altro.",
  },
};
