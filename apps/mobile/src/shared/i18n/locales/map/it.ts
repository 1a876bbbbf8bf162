import type { en } from "./en";

export const it: typeof en = {
  mapLabel: "Mappa di interventi e tecnici",
  fitAll: "Mostra tutto",
  openJob: "Apri intervento",
  offline: "Offline. Interventi e posizioni potrebbero non essere aggiornati.",
  jobCount_one: "{{count, number}} intervento",
  jobCount_other: "{{count, number}} interventi",
  jobsHere_one: "{{count, number}} intervento qui",
  jobsHere_other: "{{count, number}} interventi qui",
  precision: {
    approximate: "approssimativa",
    exact: "esatta",
    none: "senza posizione",
  },
  filters: {
    date: "Data",
    crew: "Squadra o tecnico",
    status: "Stato",
    allCrews: "Tutte le squadre",
    anyStatus: "Tutti gli stati",
  },
  dates: {
    today: "Oggi",
    tomorrow: "Domani",
    week: "Questa settimana",
    all: "Tutte le date",
    calendar: "Altro giorno",
  },
  unmapped: {
    title: "{{jobCount, number}} fuori mappa",
    allTitle: "Questi interventi non sono ancora sulla mappa",
    hint: "Apri un intervento e modifica il sito per mettere il segnaposto.",
  },
  technicians: {
    title: "{{technicianCount, number}} in turno",
    hint: "I tecnici compaiono finché condividono la posizione.",
  },
  unavailable: "Questa versione dell’app non ha le mappe.",
  noMatches: {
    title: "Nessun intervento con questi filtri",
    message: "Scegli un altro giorno, squadra o stato.",
    action: "Mostra tutti",
  },
  noJobs: {
    title: "Ancora nessun intervento sulla mappa",
    message:
      "Crea un intervento o importa un elenco in un contratto. I tecnici compaiono qui quando sono in turno.",
    action: "Nuovo intervento",
  },
};
