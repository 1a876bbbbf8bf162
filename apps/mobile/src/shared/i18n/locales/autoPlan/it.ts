import type { en } from "./en";

export const it: typeof en = {
  title: "Pianifica in automatico",
  unassignedCount_one: "{{count, number}} intervento da assegnare",
  unassignedCount_other: "{{count, number}} interventi da assegnare",
  form: {
    contract: "Contratto",
    allContracts: "Tutti i contratti aperti",
    crews: "Squadre",
    allCrews: "Tutte le squadre",
    firstDay: "Primo giorno",
    lastDay: "Ultimo giorno",
    weekdays: "Giorni lavorativi",
    jobsPerDay: "Interventi al giorno per squadra",
    jobsPerDayHint: "Contano anche gli interventi già pianificati.",
    submit: "Mostra l’anteprima",
  },
  validation: {
    noCrew: "Scegli almeno una squadra.",
    noDay: "Nessuno di questi giorni cade tra il primo e l’ultimo.",
    reversedRange: "L’ultimo giorno non può precedere il primo.",
    rangeTooLong: "Pianifica al massimo {{maximum, number}} giorni alla volta.",
    wholeNumber: "Inserisci un numero intero, ad esempio 25.",
  },
  progress: {
    title: "Pianificazione in corso",
    message:
      "Gli interventi vicini vengono raggruppati e i percorsi ordinati. Può servire qualche secondo.",
  },
  preview: {
    title: "Anteprima del piano",
    subtitle: "Non cambia nulla finché non lo applichi.",
    planned: "Nel piano",
    days_one: "Giorno",
    days_other: "Giorni",
    leftOver: "Esclusi",
    datesReplaced:
      "Gli interventi nel piano ricevono le date qui sotto, al posto di quelle attuali.",
    leftOverHint_one:
      "{{count, number}} intervento non rientra e resta da assegnare. Aggiungi giorni o squadre per includerlo.",
    leftOverHint_other:
      "{{count, number}} interventi non rientrano e restano da assegnare. Aggiungi giorni o squadre per includerli.",
    outdated:
      "Alcuni interventi sono cambiati nel frattempo e il piano è stato rifatto. Ricontrollalo.",
    added: "+{{count, number}}",
    total_one: "{{count, number}} intervento in tutto",
    total_other: "{{count, number}} interventi in tutto",
    fullTitle: "Questi giorni sono pieni",
    fullMessage: "Aggiungi giorni o squadre, oppure consenti più interventi al giorno.",
    apply: "Applica il piano",
    adjust: "Modifica",
  },
  applied_one: "{{count, number}} intervento pianificato",
  applied_other: "{{count, number}} interventi pianificati",
  nothingToPlan: "Qui non ci sono interventi da assegnare.",
};
