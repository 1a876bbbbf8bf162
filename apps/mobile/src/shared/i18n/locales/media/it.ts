import type { en } from "./en";

export const it: typeof en = {
  photo: {
    counter: "Foto {{photoNumber}} di {{photoCount}}",
    previous: "Foto precedente",
    next: "Foto successiva",
    offline: "Questa foto apparirà quando torna il segnale.",
    unavailable: "Questa foto non è ancora disponibile.",
  },
  attachment: {
    opening: "Apertura…",
    remove: "Rimuovi {{name}}",
    missingTitle: "Allegato non ancora ricevuto",
    missingMessage: "È ancora sul telefono del tecnico.",
  },
  map: {
    approximate: "Posizione approssimativa",
    exact: "Posizione esatta",
    noCoordinates: "Non ancora sulla mappa",
    unavailable: "La mappa non è disponibile",
  },
};
