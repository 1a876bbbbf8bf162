import type { en } from "./en";

export const it: typeof en = {
  title: "Rapportino",
  close: "Chiudi",
  closed: "Rapportino chiuso",
  closedWithoutPosition: "Rapportino chiuso senza posizione",
  scanNext: "Prossimo contatore",
  locationDenied: "La posizione è disattivata. Il rapportino risulterà senza posizione.",
  outcome: "Esito",
  instructions: "Istruzioni",
  mediaCount: "{{used}} di {{maximum}}",
  saveStatus: {
    saving: "Salvataggio",
    saved: "Bozza salvata",
    failed: "Non salvata",
  },
  meters: {
    current: {
      serial: "Matricola",
      scan: "Scansiona",
      readings: "Letture",
      reading: "Lettura {{register}}",
    },
    removed: {
      serial: "Contatore rimosso",
      scan: "Scansiona il contatore rimosso",
      readings: "Letture finali",
      reading: "Lettura finale {{register}}",
    },
    installed: {
      serial: "Contatore installato",
      scan: "Scansiona il contatore installato",
      readings: "Letture iniziali",
      reading: "Lettura iniziale {{register}}",
    },
  },
  serial: {
    placeholder: "Numero",
    matches: "Corrisponde",
    differs: "Diversa",
  },
  otherMeter: {
    open: "Questo contatore è di un altro tuo intervento: {{address}}.",
    closed: "Questo contatore è di un intervento già chiuso: {{address}}.",
    switch: "Passa a quell’intervento",
  },
  correction: {
    mismatch:
      "La matricola attesa è {{serial}}. Controlla che sia il contatore giusto e aggiungi una nota.",
    open: "Correggi la matricola registrata",
    title: "Correggere la matricola registrata?",
    message:
      "Fallo solo se hai verificato che questo contatore serve {{address}}. Alle prossime visite sarà attesa la nuova matricola e l’ufficio le vedrà entrambe.",
    current: "Registrata",
    corrected: "Sul contatore",
    confirm: "Correggi la matricola",
    done: "La matricola registrata, prima {{serial}}, è stata corretta. Aggiungi una nota per l’ufficio.",
  },
  readings: {
    last: "Ultima {{value}}",
    lastOnDate: "Ultima {{value}}, {{date}}",
    next: "Avanti",
  },
  register: {
    add: "Nuovo registro",
    edit: "Modifica registro",
    editNamed: "Modifica il registro {{register}}",
    name: "Nome",
    nameHint: "Come sul contatore, ad esempio F1 o 1.8.0",
    unit: "Unità",
    remove: "Rimuovi il registro",
    removeWithReading: "Rimuovi registro e lettura",
  },
  flags: {
    lower_reading: {
      chip: "Più bassa",
      title: "Più bassa dell’ultima lettura",
      message:
        "Ricontrolla il quadrante. Se è giusta, il rapportino viene segnalato al coordinatore.",
    },
    high_reading: {
      chip: "Molto alta",
      title: "Molto più alta dell’ultima lettura",
      message:
        "Controlla che non ci sia una cifra in più e che non manchi la virgola. Se è giusta, il rapportino viene segnalato al coordinatore.",
    },
    lastReading: "Ultima lettura",
    entered: "Hai inserito",
    correct: "Correggi",
    keep: "Mantieni {{value}}",
  },
  noAccess: {
    title: "Cosa ha impedito l’accesso?",
  },
  photos: {
    title: "Foto",
    add: "Aggiungi foto",
    take: "Scatta foto",
    view: "Apri la foto {{position}}",
    remove: "Rimuovi la foto {{position}}",
    full: "Un rapportino contiene al massimo {{maximum}} foto. Rimuovine una per scattarne un’altra.",
    failed: "La foto non è stata scattata. Riprova.",
  },
  attachments: {
    title: "Allegati",
    add: "Allega un file",
    full: "Un rapportino contiene al massimo {{maximum}} file. Rimuovine uno per allegarne un altro.",
    tooLarge: "Il file supera {{size}}. Scegline uno più piccolo.",
  },
  removal: {
    photo: {
      title: "Rimuovere questa foto?",
      message: "Verrà eliminata da questo telefono.",
    },
    file: {
      title: "Rimuovere questo allegato?",
      message: "{{name}} non verrà inviato con il rapportino.",
    },
  },
  notes: {
    title: "Note",
    placeholder: "Cosa deve sapere l’ufficio?",
    accessHint: "Indicazione per la prossima visita",
    accessHintPlaceholder: "Come arrivare al contatore",
  },
  issues: {
    serial_required: "Scansiona o digita la matricola.",
    reading_required: "Inserisci almeno una lettura.",
    reading_invalid: "Inserisci un numero, ad esempio 5042 o 5042,5.",
    reading_out_of_range: "Inserisci un valore da 0 a {{maximum, number}}.",
    duplicate_register: "Dai a ogni registro un nome diverso.",
    note_required: "La matricola non è quella attesa. Spiega il motivo in una nota.",
  },
  discard: {
    open: "Elimina la bozza",
    title: "Eliminare questa bozza?",
    message: "Matricola, letture, note, foto e allegati verranno eliminati da questo telefono.",
    confirm: "Elimina",
  },
  jobChange: {
    removed: {
      title: "Questo intervento non è più nel tuo elenco",
      message: "Se hai svolto il lavoro, chiudi il rapportino. L’ufficio lo riceverà comunque.",
    },
    closed: {
      title: "Qualcun altro ha chiuso questo intervento",
      message: "Puoi comunque chiudere il tuo rapportino. L’ufficio li riceverà entrambi.",
    },
    reopened: {
      title: "Questa bozza è di una visita precedente",
      message:
        "Inizio: {{time}}. Se la chiudi, vale per quella visita e l’intervento resta aperto.",
    },
    useForThisVisit: "Usala per questa visita",
  },
  alreadyClosed: {
    title: "Questo intervento è già chiuso",
    message: "Se serve un altro rapportino, chiedi al coordinatore di riaprirlo.",
  },
};
