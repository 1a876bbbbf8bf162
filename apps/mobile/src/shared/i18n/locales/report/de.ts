import type { en } from "./en";

export const de: typeof en = {
  title: "Bericht",
  close: "Abschließen",
  closed: "Bericht abgeschlossen",
  closedWithoutPosition: "Bericht ohne Position abgeschlossen",
  scanNext: "Weiter scannen",
  locationDenied: "Kein Zugriff auf den Standort. Der Bericht wird ohne Position gespeichert.",
  outcome: "Ergebnis",
  instructions: "Anweisungen",
  mediaCount: "{{used}} von {{maximum}}",
  saveStatus: {
    saving: "Speichert",
    saved: "Gespeichert",
    failed: "Nicht gespeichert",
  },
  meters: {
    current: {
      serial: "Zählernummer",
      scan: "Scannen",
      readings: "Zählerstände",
      reading: "Zählerstand {{register}}",
    },
    removed: {
      serial: "Ausgebauter Zähler",
      scan: "Ausgebauten Zähler scannen",
      readings: "Ausbaustände",
      reading: "Ausbaustand {{register}}",
    },
    installed: {
      serial: "Eingebauter Zähler",
      scan: "Eingebauten Zähler scannen",
      readings: "Einbaustände",
      reading: "Einbaustand {{register}}",
    },
  },
  serial: {
    placeholder: "Nummer",
    matches: "Stimmt",
    differs: "Weicht ab",
  },
  otherMeter: {
    open: "Dieser Zähler gehört zu einem anderen Ihrer Aufträge: {{address}}.",
    closed: "Dieser Zähler gehört zu einem bereits abgeschlossenen Auftrag: {{address}}.",
    switch: "Auftrag wechseln",
  },
  correction: {
    mismatch: "Erwartet war {{serial}}. Prüfen Sie den Zähler und schreiben Sie eine Notiz.",
    open: "Hinterlegte Nummer korrigieren",
    title: "Hinterlegte Nummer korrigieren?",
    message:
      "Tun Sie das nur, wenn dieser Zähler sicher zu {{address}} gehört. Künftig wird die neue Nummer erwartet, und das Büro sieht beide.",
    current: "Hinterlegt",
    corrected: "Auf dem Zähler",
    confirm: "Nummer korrigieren",
    done: "Die hinterlegte Nummer {{serial}} wurde korrigiert. Schreiben Sie dem Büro eine Notiz.",
  },
  readings: {
    last: "Zuletzt {{value}}",
    lastOnDate: "Zuletzt {{value}} am {{date}}",
    next: "Weiter",
  },
  register: {
    add: "Neues Zählwerk",
    edit: "Zählwerk bearbeiten",
    editNamed: "Zählwerk {{register}} bearbeiten",
    name: "Name",
    nameHint: "Wie auf dem Zähler, etwa HT oder 1.8.0",
    unit: "Einheit",
    remove: "Zählwerk entfernen",
    removeWithReading: "Zählwerk samt Stand entfernen",
  },
  flags: {
    lower_reading: {
      chip: "Niedriger",
      title: "Niedriger als der letzte Stand",
      message:
        "Prüfen Sie die Anzeige noch einmal. Stimmt der Wert, wird der Bericht für das Büro markiert.",
    },
    high_reading: {
      chip: "Sehr hoch",
      title: "Viel höher als der letzte Stand",
      message:
        "Prüfen Sie, ob eine Ziffer zu viel ist oder das Komma fehlt. Stimmt der Wert, wird der Bericht für das Büro markiert.",
    },
    lastReading: "Letzter Stand",
    entered: "Ihre Eingabe",
    correct: "Korrigieren",
    keep: "{{value}} beibehalten",
  },
  noAccess: {
    title: "Was hat den Zugang verhindert?",
  },
  photos: {
    title: "Fotos",
    add: "Foto hinzufügen",
    take: "Foto aufnehmen",
    view: "Foto {{position}} ansehen",
    remove: "Foto {{position}} entfernen",
    full: "Ein Bericht fasst {{maximum}} Fotos. Entfernen Sie eines, um ein neues aufzunehmen.",
    failed: "Das Foto wurde nicht aufgenommen. Versuchen Sie es erneut.",
  },
  attachments: {
    title: "Anhänge",
    add: "Datei anhängen",
    full: "Ein Bericht fasst {{maximum}} Dateien. Entfernen Sie eine, um eine neue anzuhängen.",
    tooLarge: "Die Datei ist größer als {{size}}. Wählen Sie eine kleinere.",
  },
  removal: {
    photo: {
      title: "Dieses Foto entfernen?",
      message: "Es wird von diesem Telefon gelöscht.",
    },
    file: {
      title: "Diesen Anhang entfernen?",
      message: "{{name}} wird nicht mit dem Bericht gesendet.",
    },
  },
  notes: {
    title: "Notizen",
    placeholder: "Was sollte das Büro wissen?",
    accessHint: "Hinweis für den nächsten Besuch",
    accessHintPlaceholder: "Weg zum Zähler",
  },
  issues: {
    serial_required: "Bitte scannen oder eintippen.",
    reading_required: "Geben Sie mindestens einen Zählerstand ein.",
    reading_invalid: "Geben Sie eine Zahl wie 5042 oder 5042,5 ein.",
    reading_out_of_range: "Geben Sie einen Wert von 0 bis {{maximum, number}} ein.",
    duplicate_register: "Geben Sie jedem Zählwerk einen eigenen Namen.",
    note_required: "Die Zählernummer ist nicht die erwartete. Nennen Sie den Grund in einer Notiz.",
  },
  discard: {
    open: "Entwurf verwerfen",
    title: "Diesen Entwurf verwerfen?",
    message: "Zählernummer, Stände, Notizen, Fotos und Anhänge werden von diesem Telefon gelöscht.",
    confirm: "Verwerfen",
  },
  jobChange: {
    removed: {
      title: "Dieser Auftrag steht nicht mehr auf Ihrer Liste",
      message:
        "Wenn Sie die Arbeit erledigt haben, schließen Sie den Bericht ab. Das Büro erhält ihn trotzdem.",
    },
    closed: {
      title: "Jemand anderes hat diesen Auftrag abgeschlossen",
      message: "Sie können Ihren Bericht trotzdem abschließen. Das Büro erhält beide.",
    },
    reopened: {
      title: "Dieser Entwurf stammt von einem früheren Besuch",
      message:
        "Begonnen am {{time}}. Beim Abschließen zählt er zu jenem Besuch, und der Auftrag bleibt offen.",
    },
    useForThisVisit: "Für diesen Besuch verwenden",
  },
  alreadyClosed: {
    title: "Dieser Auftrag ist bereits abgeschlossen",
    message: "Für einen weiteren Bericht muss das Büro ihn wieder öffnen.",
  },
};
