import type { en } from "./en";

export const de: typeof en = {
  title: "Auftragsimport",
  actions: {
    chooseFile: "Datei auswählen",
    chooseAnotherFile: "Andere Datei auswählen",
    replaceFile: "Datei ersetzen",
    import_one: "{{count, number}} Auftrag importieren",
    import_other: "{{count, number}} Aufträge importieren",
    answerFirst_one: "Zuerst die Frage beantworten",
    answerFirst_other: "Zuerst die Fragen beantworten",
    chooseAddressFirst: "Zuerst die Adressspalte wählen",
    nothingNew: "Nichts Neues zu importieren",
  },
  intro: {
    fileTitle: "Eine CSV- oder Excel-Datei",
    fileMessage:
      "Eine Zeile pro Auftrag, als .csv oder .xlsx. Bis zu {{maxRowCount, number}} Zeilen und {{maxSize}}.",
    previewTitle: "Sie prüfen zuerst",
    previewMessage:
      "Gespeichert wird erst, wenn Sie bestätigen. Vorhandene Aufträge werden nicht doppelt angelegt.",
    connectionTitle: "Nur online",
    connectionMessage: "Der Server Ihrer Firma liest die Datei.",
    columnsMessage:
      "Nur die Adresse ist Pflicht. Übliche Überschriften auf Deutsch, Englisch, Italienisch und Französisch werden erkannt.",
  },
  fields: {
    address: "Adresse",
    clientReference: "Kundenreferenz",
    supplyPointId: "Zählpunkt",
    meterSerial: "Zählernummer",
    type: "Auftragsart",
    plannedDate: "Datum",
    lastReading: "Letzter Stand",
    register: "Zählwerk",
    unit: "Einheit",
    lat: "Breitengrad",
    lng: "Längengrad",
    instructions: "Anweisungen",
    accessNotes: "Zugangshinweise",
    contactPhone: "Telefon",
  },
  progress: {
    uploading: "Datei wird gesendet … {{percentage}} %",
    checking: "Zeilen werden geprüft …",
    importing: "Aufträge werden gespeichert …",
  },
  counts: {
    created: "Neu",
    existing: "Schon da",
    faulty_one: "Problem",
    faulty_other: "Probleme",
  },
  columns: {
    title: "Spalten",
    unnamed: "Spalte {{position}}",
    none: "Keine Spalte",
    showMore_one: "{{count, number}} weiteres Feld anzeigen",
    showMore_other: "{{count, number}} weitere Felder anzeigen",
    addressMissing: "Es wurde keine Adressspalte erkannt. Wählen Sie sie unten aus.",
    chooseOne: "Wählen Sie die Spalte in der Datei.",
    chooseAddress:
      "Wählen Sie eine oder mehrere Spalten. Sie werden in der angetippten Reihenfolge verbunden.",
    chooseReadings: "Wählen Sie eine Spalte für jedes Zählwerk.",
  },
  preview: {
    sheet: "Tabellenblatt",
    jobType: "Auftragsart für alle Zeilen",
    emptyCellJobType: "Auftragsart für Zeilen ohne Angabe",
    rows: "So werden die ersten Aufträge gespeichert",
  },
  questions: {
    encoding: {
      title: "Welche Schreibweise stimmt?",
      cause:
        "Die Datei wurde nicht als UTF-8 gespeichert. Umlaute und Akzente in Zeile {{rowNumber, number}} sind daher mehrdeutig.",
    },
    dateOrder: {
      title: "Welcher Tag ist {{value}}?",
      cause:
        "Das Datum in Zeile {{rowNumber, number}} ist mehrdeutig. Ihre Antwort gilt für die ganze Spalte.",
    },
    decimalSeparator: {
      title: "Welche Zahl ist {{value}}?",
      cause:
        "Der Stand in Zeile {{rowNumber, number}} ist mehrdeutig. Ihre Antwort gilt für alle Stände.",
    },
  },
  answers: {
    "windows-1252": "Windows, Westeuropa (am häufigsten)",
    "windows-1250": "Windows, Mitteleuropa",
    macintosh: "Älterer Mac",
    cp850: "MS-DOS",
    "utf-16": "Unicode-Text",
    day_first: "Der Tag steht vorn",
    month_first: "Der Monat steht vorn",
    point: "Punkt als Dezimalzeichen",
    comma: "Komma als Dezimalzeichen",
  },
  faults: {
    previewTitle: "Diese Zeilen werden ausgelassen",
    resultTitle: "Diese Zeilen wurden ausgelassen",
    row: "Zeile {{rowNumber, number}}",
    unlisted_one: "{{count, number}} weitere Zeile hat ein Problem",
    unlisted_other: "{{count, number}} weitere Zeilen haben Probleme",
    advice:
      "Sie können die Datei korrigieren und erneut importieren. Nur die fehlenden Aufträge kommen hinzu.",
  },
  rowErrors: {
    missing_address: "Die Adresse ist leer.",
    invalid_text: "{{field}} „{{value}}“ ist kein lesbarer Text.",
    text_too_long: "{{field}}: Der Text ist zu lang.",
    invalid_number: "{{field}} „{{value}}“ ist keine Zahl.",
    number_out_of_range: "{{field}} „{{value}}“ ist zu hoch oder zu niedrig.",
    invalid_date: "„{{value}}“ ist kein gültiges Datum.",
    unknown_job_type:
      "„{{value}}“ ist weder Ablesung noch Zählerwechsel, Inspektion oder Reparatur.",
    incomplete_coordinates: "{{field}} ist leer. Eine Position braucht beide Koordinaten.",
    scientific_notation:
      "{{field}} „{{value}}“ hat Ziffern verloren. Formatieren Sie die Spalte in Excel als Text.",
    too_many_cells:
      "„{{value}}“ hat keine Spalte. Ein Wert mit Komma oder Semikolon braucht Anführungszeichen.",
    duplicate_client_reference: "Gleiche Kundenreferenz wie Zeile {{otherRowNumber, number}}.",
    duplicate_job: "Zähler, Auftragsart und Datum wie in Zeile {{otherRowNumber, number}}.",
  },
  failure: {
    title: "Die Datei konnte nicht geprüft werden",
    offline: "Der Import braucht eine Verbindung.",
    interrupted:
      "Der Import wurde unterbrochen. Versuchen Sie es erneut: Kein Auftrag wird doppelt angelegt.",
    tooLarge:
      "Diese Datei hat {{size}}, erlaubt sind {{maxSize}}. Teilen Sie sie auf und importieren Sie jeden Teil.",
    unbalancedQuote:
      "In Zeile {{rowNumber, number}} fehlt ein Anführungszeichen oder es steht eines zu viel. Korrigieren Sie das und wählen Sie die Datei erneut.",
  },
  result: {
    title_one: "{{count, number}} Auftrag importiert",
    title_other: "{{count, number}} Aufträge importiert",
    alreadyImported: "Die Aufträge sind bereits importiert",
    message: "Verteilen Sie die Arbeit jetzt auf Ihre Trupps.",
  },
};
