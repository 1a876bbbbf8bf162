import type { en } from "./en";

export const it: typeof en = {
  progress: "Chiusi: {{closedCount}} su {{totalCount}}",
  loadFailed: "Impossibile caricare i tuoi interventi",
  actions: {
    navigate: "Naviga",
    start: "Inizia",
    report: "Rapportino",
    viewReport: "Vedi rapportino",
    openDraft: "Apri bozza",
    meterIsHere: "Il contatore è qui",
    scan: "Scansiona",
    scanMeter: "Scansiona contatore",
    call: "Chiama",
    seeWhy: "Vedi perché",
    backToMyDay: "Torna alla giornata",
  },
  shift: {
    title: "In turno",
    sharing: "Posizione condivisa dalle {{time}}",
    notSharing: "La tua posizione non è condivisa",
    locationNeeded: "Serve l’accesso alla posizione.",
    notification: "La tua posizione è condivisa con l’ufficio fino alla fine del turno.",
  },
  empty: {
    title: "Nessun intervento previsto per oggi",
    message: "I nuovi interventi compaiono qui appena il coordinatore te li assegna.",
    offlineMessage: "Sei offline. I nuovi interventi compariranno qui quando torna il segnale.",
  },
  allClosed: {
    title: "Per oggi hai finito",
    synced: "L’ufficio ha ricevuto tutto il tuo lavoro.",
    unsynced: "Parte del tuo lavoro è ancora solo su questo telefono.",
  },
  stop: {
    number: "Tappa {{stopNumber}}",
    next: "Prossima · tappa {{stopNumber}}",
    nextOverdue: "Prossima · da ieri",
    distance: "a {{distance}}",
    draft: "Bozza",
  },
  syncState: {
    synced: "Sincronizzato",
    pending: "In attesa di invio",
    failed: "Rifiutato",
  },
  filters: {
    all: "Tutti {{jobCount}}",
    open: "Da fare {{jobCount}}",
    closed: "Chiusi {{jobCount}}",
  },
  noFilterMatch: {
    open: "Non resta nulla da fare",
    closed: "Nessun intervento chiuso",
    showAll: "Mostra tutti gli interventi",
  },
  search: {
    title: "Cerca un intervento",
    placeholder: "Indirizzo, matricola o riferimento",
    noMatchMessage: "Prova con una parte del nome della via o con le ultime cifre della matricola.",
  },
  sections: {
    yesterday: "Rimasti da ieri · {{jobCount}}",
    unsent: "Altri interventi con dati non inviati · {{jobCount}}",
    tomorrow: "Previsti per domani · {{jobCount}}",
  },
  map: {
    title: "Mappa di oggi",
    ownPosition: "La tua posizione",
    showOwnPosition: "Mostra la mia posizione",
    showAllStops: "Mostra tutte le tappe",
    locationNeeded: "Consenti la localizzazione per vedere dove sei.",
    sharedPin: "{{jobCount}} interventi in questo punto",
    unmapped_one: "{{count}} intervento non sulla mappa",
    unmapped_other: "{{count}} interventi non sulla mappa",
    unmappedMessage: "Naviga con l’indirizzo, poi tocca “Il contatore è qui”.",
    noPins: {
      title: "Ancora nessuna tappa sulla mappa",
      message: "Un intervento compare sulla mappa quando tocchi “Il contatore è qui” sul posto.",
    },
    unavailable: {
      title: "La mappa non è disponibile",
      message:
        "La tua azienda non ha attivato le mappe in questa app. “Naviga” ti porta comunque a ogni tappa.",
    },
  },
  job: {
    title: "Intervento",
    stopOfTotal: "tappa {{stopNumber}} di {{stopCount}}",
    address: "Indirizzo",
    expectedSerial: "Matricola attesa",
    lastReading: "Ultima lettura",
    lastReadings: "Ultime letture",
    unknown: "Non disponibile",
    clientReference: "Riferimento cliente",
    instructions: "Istruzioni",
    contact: "Contatto sul posto",
    accessHint: "Indicazione dall’ultima visita",
    lastVisit: "Ultima visita",
    lastVisitApproved: "Ultima visita, approvata",
    closedAt: "Chiuso: {{time}}",
    reopenNote: "Riaperto dall’ufficio",
    draft: "Hai un rapportino da finire.",
    draftOfClosedJob: "L’intervento è chiuso, ma hai ancora un rapportino da finire.",
    rejected: "Parte del tuo lavoro su questo intervento è stata rifiutata.",
    removedTitle: "L’ufficio ti ha tolto questo intervento",
    expiredTitle: "Il giorno di questo intervento è passato",
    removedMessage:
      "Resta qui finché il tuo lavoro non è inviato. Un rapportino chiuso arriva comunque all’ufficio.",
    missingMessage: "Nella tua giornata trovi ciò che è previsto ora.",
    noMapApp: "Nessuna app di mappe trovata su questo telefono.",
    noPhoneApp: "Impossibile avviare la chiamata.",
  },
  report: {
    title: "Rapportino",
    removedTitle: "Questo rapportino non è più disponibile qui",
    readOnly: "Il rapportino è chiuso. Se qualcosa non va, avvisa il coordinatore.",
  },
  meterPosition: {
    saved: "Posizione del contatore salvata",
    accept: "Usa questa posizione",
    confirm: "Salva comunque",
    accuracy: "Precisione di {{distance}}",
    unknownAccuracy: "Precisione sconosciuta",
    locating: {
      title: "Ricerca della posizione",
      message:
        "Resta vicino al contatore. La posizione viene salvata appena la precisione arriva a {{limit}}.",
    },
    poor_accuracy: {
      title: "Il segnale GPS è debole",
      message:
        "Questa posizione può distare più di {{limit}} dal contatore, e le prossime visite saranno guidate lì.",
    },
    far_from_meter: {
      title: "Spostare la posizione del contatore?",
      message:
        "Questo contatore ha già una posizione esatta, lontana da dove sei. Salvando la sostituisci.",
    },
    timeout: {
      title: "Posizione non trovata",
      message:
        "Non è cambiato nulla. Controlla che la localizzazione sia attiva, spostati verso l’esterno e riprova.",
    },
    denied: {
      title: "Serve la localizzazione",
      message:
        "Consenti a Meterway di usare la tua posizione per salvare dov’è il contatore. Puoi chiudere gli interventi anche senza.",
    },
    reduced: {
      title: "Serve la posizione esatta",
      message:
        "Meterway riceve solo la posizione approssimativa. Attiva la posizione esatta per salvare dov’è il contatore.",
    },
  },
};
