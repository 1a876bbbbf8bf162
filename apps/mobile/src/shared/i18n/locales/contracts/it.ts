import type { en } from "./en";

export const it: typeof en = {
  closed: "Chiuso",
  actions: {
    create: "Nuovo contratto",
    menu: "Opzioni del contratto",
    edit: "Modifica contratto",
    close: "Chiudi contratto",
    reopen: "Riapri contratto",
    import: "Importa",
    newJob: "Nuovo intervento",
    planAutomatically: "Pianifica in automatico",
    export: "Esporta",
  },
  list: {
    open_one: "{{count, number}} aperto",
    open_other: "{{count, number}} aperti",
    doneToday: "Fatti oggi",
    toReview: "Da verificare",
    failedToday: "Non eseguiti oggi",
    ends: "scadenza {{date}}",
    ended: "terminato: {{date}}",
    closedContracts: "Contratti chiusi",
    emptyTitle: "Ancora nessun contratto",
    emptyMessage:
      "Un contratto raccoglie gli interventi per un cliente. Creane uno, poi importa l’elenco del cliente.",
    createFirst: "Crea il primo contratto",
  },
  progress: {
    title: "Avanzamento",
    from: "Inizio: {{date}}",
    ofTotal: "su {{totalCount, number}} completati",
    failed_one: "{{count, number}} non eseguito",
    failed_other: "{{count, number}} non eseguiti",
  },
  pace: {
    not_started: "Non iniziato",
    on_track: "Nei tempi",
    behind_one: "{{count, number}} giorno di ritardo",
    behind_other: "{{count, number}} giorni di ritardo",
    overdue: "Scaduto",
    no_end_date: "Senza scadenza",
    complete: "Completato",
  },
  paceDetail: {
    complete: "Tutti gli interventi sono completati. Esporta i risultati per il cliente.",
    remaining_one: "Manca {{count, number}} intervento.",
    remaining_other: "Mancano {{count, number}} interventi.",
    required_one:
      "Per finire in tempo serve {{count, number}} intervento al giorno, dal lunedì al venerdì.",
    required_other:
      "Per finire in tempo servono {{count, number}} interventi al giorno, dal lunedì al venerdì.",
    overdue: "La data di fine è passata.",
    noEndDate: "Imposta una data di fine per vedere quanti ne servono al giorno.",
  },
  noJobs: {
    title: "Ancora nessun intervento",
    message:
      "Importa l’elenco del cliente da un file CSV o Excel, oppure aggiungi tu il primo intervento.",
  },
  jobs: {
    search: "Indirizzo, matricola o riferimento",
    all: "Tutti",
    unassigned_one: "{{count, number}} intervento da assegnare",
    unassigned_other: "{{count, number}} interventi da assegnare",
    noMatches: "Nessun intervento trovato",
    noRecentMatches: "Nessun intervento recente trovato",
    clearFilter: "Mostra tutti gli interventi",
  },
  history: {
    title: "Interventi meno recenti",
    showMore: "Mostra i meno recenti",
    search: "Cerca tra i meno recenti",
    offline:
      "Gli interventi meno recenti non sono su questo telefono. Compaiono quando sei online.",
  },
  editor: {
    clientName: "Nome del cliente",
    code: "Codice del contratto",
    codeHint: "Compare negli interventi e nel nome dei file esportati.",
    startDate: "Data di inizio",
    endDate: "Data di fine",
    endDateHint: "Facoltativa. Con una data di fine vedi se il lavoro è nei tempi.",
    create: "Crea contratto",
  },
  closing: {
    title: "Chiudere {{code}}?",
    message:
      "Un contratto chiuso non accetta nuovi interventi. Puoi comunque esportarlo e riaprirlo quando vuoi.",
    openJobs_one: "{{count, number}} intervento è ancora aperto",
    openJobs_other: "{{count, number}} interventi sono ancora aperti",
    openJobsMessage: "Gli interventi assegnati restano alle squadre e ai tecnici.",
    keepOpen: "Lascialo aperto",
    closedNotice: "Questo contratto è chiuso.",
    reopen: "Riapri",
  },
  missing: {
    title: "Questo contratto non è più disponibile",
    showAll: "Mostra tutti i contratti",
  },
  export: {
    presets: {
      this_week: "Questa settimana",
      this_month: "Questo mese",
      last_month: "Mese scorso",
    },
    from: "Dal",
    to: "Al",
    includeAll: "Includi tutti gli interventi",
    includeAllOff: "No: solo approvati e completati",
    includeAllOn: "Sì: anche non eseguiti e aperti",
    separator: "Separatore",
    separators: {
      comma: "Virgola",
      semicolon: "Punto e virgola",
    },
    separatorHints: {
      comma: "Per Excel in inglese. Numeri come 1234.5",
      semicolon: "Per Excel in italiano. Numeri come 1234,5",
    },
    pushing: "Invio delle tue ultime modifiche…",
    counting: "Conteggio degli interventi…",
    completedJobs_one: "{{count, number}} intervento con letture e link alle foto",
    completedJobs_other: "{{count, number}} interventi con letture e link alle foto",
    allJobs_one: "{{count, number}} intervento in qualsiasi stato",
    allJobs_other: "{{count, number}} interventi in qualsiasi stato",
    noCompletedJobs:
      "Nessun intervento completato in questi giorni. Scegli altre date o includili tutti.",
    noJobs: "Nessun intervento in questi giorni. Scegli altre date.",
    offline: "Per esportare serve una connessione.",
    failed:
      "Impossibile scaricare il file. Controlla la connessione e lo spazio libero, poi riprova.",
    submit: "Esporta CSV",
  },
};
