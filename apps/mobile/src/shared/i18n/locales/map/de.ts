import type { en } from "./en";

export const de: typeof en = {
  mapLabel: "Karte der Aufträge und Techniker",
  fitAll: "Alles anzeigen",
  openJob: "Zum Auftrag",
  offline: "Offline. Aufträge und Positionen können veraltet sein.",
  jobCount_one: "{{count, number}} Auftrag",
  jobCount_other: "{{count, number}} Aufträge",
  jobsHere_one: "{{count, number}} Auftrag hier",
  jobsHere_other: "{{count, number}} Aufträge hier",
  precision: {
    approximate: "ungefähr",
    exact: "genau",
    none: "ohne Position",
  },
  filters: {
    date: "Datum",
    crew: "Trupp oder Techniker",
    status: "Status",
    allCrews: "Alle Trupps",
    anyStatus: "Alle Status",
  },
  dates: {
    today: "Heute",
    tomorrow: "Morgen",
    week: "Diese Woche",
    all: "Alle Tage",
    calendar: "Anderer Tag",
  },
  unmapped: {
    title: "{{jobCount, number}} ohne Position",
    allTitle: "Diese Aufträge sind noch nicht auf der Karte",
    hint: "Öffnen Sie einen Auftrag und ändern Sie die Messstelle, um sie zu markieren.",
  },
  technicians: {
    title: "{{technicianCount, number}} im Dienst",
    hint: "Techniker erscheinen, solange sie ihre Position teilen.",
  },
  unavailable: "Diese App-Version hat keine Karten.",
  noMatches: {
    title: "Keine Aufträge für diese Filter",
    message: "Wählen Sie einen anderen Tag, Trupp oder Status.",
    action: "Alle anzeigen",
  },
  noJobs: {
    title: "Noch keine Aufträge auf der Karte",
    message:
      "Legen Sie einen Auftrag an oder importieren Sie eine Liste in einen Vertrag. Techniker im Dienst erscheinen hier.",
    action: "Neuer Auftrag",
  },
};
