import type { en } from "./en";

export const it: typeof en = {
  title: "Importa interventi",
  actions: {
    chooseFile: "Scegli un file",
    chooseAnotherFile: "Scegli un altro file",
    replaceFile: "Sostituisci il file",
    import_one: "Importa {{count, number}} intervento",
    import_other: "Importa {{count, number}} interventi",
    answerFirst_one: "Prima rispondi alla domanda",
    answerFirst_other: "Prima rispondi alle domande",
    chooseAddressFirst: "Prima scegli la colonna dell’indirizzo",
    nothingNew: "Niente di nuovo da importare",
  },
  intro: {
    fileTitle: "Un file CSV o Excel",
    fileMessage:
      "Una riga per intervento, in .csv o .xlsx. Fino a {{maxRowCount, number}} righe e {{maxSize}}.",
    previewTitle: "Prima lo controlli",
    previewMessage:
      "Nulla viene salvato finché non confermi. Gli interventi già presenti non vengono duplicati.",
    connectionTitle: "Solo online",
    connectionMessage: "Il file viene letto dal server della tua azienda.",
    columnsMessage:
      "Solo l’indirizzo è obbligatorio. Le intestazioni più comuni in italiano, inglese, tedesco e francese vengono riconosciute.",
  },
  fields: {
    address: "Indirizzo",
    clientReference: "Riferimento cliente",
    supplyPointId: "Punto di fornitura",
    meterSerial: "Matricola",
    type: "Tipo di intervento",
    plannedDate: "Data",
    lastReading: "Ultima lettura",
    register: "Registro",
    unit: "Unità",
    lat: "Latitudine",
    lng: "Longitudine",
    instructions: "Istruzioni",
    accessNotes: "Note di accesso",
    contactPhone: "Telefono",
  },
  progress: {
    uploading: "Invio del file… {{percentage}}%",
    checking: "Controllo delle righe…",
    importing: "Salvataggio degli interventi…",
  },
  counts: {
    created: "Nuovi",
    existing: "Già presenti",
    faulty_one: "Problema",
    faulty_other: "Problemi",
  },
  columns: {
    title: "Colonne",
    unnamed: "Colonna {{position}}",
    none: "Non importare",
    showMore_one: "Mostra {{count, number}} altro campo",
    showMore_other: "Mostra altri {{count, number}} campi",
    addressMissing: "Nessuna colonna riconosciuta come indirizzo. Sceglila qui sotto.",
    chooseOne: "Scegli la sua colonna nel file.",
    chooseAddress: "Scegli una o più colonne. Vengono unite nell’ordine in cui le tocchi.",
    chooseReadings: "Scegli una colonna per ogni registro del contatore.",
  },
  preview: {
    sheet: "Foglio",
    jobType: "Tipo di intervento per tutte le righe",
    emptyCellJobType: "Tipo di intervento per le righe che non lo indicano",
    rows: "I primi interventi, come verranno salvati",
  },
  questions: {
    encoding: {
      title: "Quale testo è corretto?",
      cause:
        "Il file non è stato salvato in UTF-8, quindi gli accenti nella riga {{rowNumber, number}} si possono leggere in più modi.",
    },
    dateOrder: {
      title: "Che giorno è {{value}}?",
      cause:
        "La data nella riga {{rowNumber, number}} si può leggere in due modi. La risposta vale per tutta la colonna.",
    },
    decimalSeparator: {
      title: "Che numero è {{value}}?",
      cause:
        "La lettura nella riga {{rowNumber, number}} si può intendere in due modi. La risposta vale per tutte le letture.",
    },
  },
  answers: {
    "windows-1252": "Windows, Europa occidentale (il più comune)",
    "windows-1250": "Windows, Europa centrale",
    macintosh: "Vecchio Mac",
    cp850: "MS-DOS",
    "utf-16": "Testo Unicode",
    day_first: "Prima il giorno",
    month_first: "Prima il mese",
    point: "Il punto separa i decimali",
    comma: "La virgola separa i decimali",
  },
  faults: {
    previewTitle: "Queste righe saranno escluse",
    resultTitle: "Queste righe sono state escluse",
    row: "Riga {{rowNumber, number}}",
    unlisted_one: "{{count, number}} altra riga ha un problema",
    unlisted_other: "Altre {{count, number}} righe hanno problemi",
    advice:
      "Puoi correggere il file e importarlo di nuovo. Vengono aggiunti solo gli interventi mancanti.",
  },
  rowErrors: {
    missing_address: "L’indirizzo è vuoto.",
    invalid_text: "{{field}}: «{{value}}» non è un testo leggibile.",
    text_too_long: "{{field}}: il testo è troppo lungo.",
    invalid_number: "{{field}}: «{{value}}» non è un numero.",
    number_out_of_range: "{{field}}: «{{value}}» è troppo alto o troppo basso.",
    invalid_date: "«{{value}}» non è una data valida.",
    unknown_job_type: "«{{value}}» non è una lettura, sostituzione, ispezione o riparazione.",
    incomplete_coordinates: "{{field}}: manca il valore. Servono entrambe le coordinate.",
    scientific_notation:
      "{{field}}: «{{value}}» ha perso delle cifre. In Excel, formatta la colonna come testo.",
    too_many_cells:
      "«{{value}}» non ha una colonna. Un valore con virgola o punto e virgola va tra virgolette.",
    duplicate_client_reference: "Stesso riferimento cliente della riga {{otherRowNumber, number}}.",
    duplicate_job: "Stesso contatore, tipo e data della riga {{otherRowNumber, number}}.",
  },
  failure: {
    title: "Impossibile controllare il file",
    offline: "Per importare serve una connessione.",
    interrupted: "L’importazione si è interrotta. Riprova: nessun intervento viene duplicato.",
    tooLarge: "Questo file è di {{size}} e il limite è {{maxSize}}. Dividilo e importa ogni parte.",
    unbalancedQuote:
      "Nella riga {{rowNumber, number}} ci sono virgolette mancanti o di troppo. Correggi e scegli di nuovo il file.",
  },
  result: {
    title_one: "{{count, number}} intervento importato",
    title_other: "{{count, number}} interventi importati",
    alreadyImported: "Gli interventi sono già importati",
    message: "Ora distribuisci il lavoro tra le squadre.",
  },
};
