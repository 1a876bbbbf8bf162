import type { en } from "./en";

export const de: typeof en = {
  closed: "Geschlossen",
  actions: {
    create: "Neuer Vertrag",
    menu: "Vertragsoptionen",
    edit: "Vertrag bearbeiten",
    close: "Vertrag schließen",
    reopen: "Vertrag wieder öffnen",
    import: "Importieren",
    newJob: "Neuer Auftrag",
    planAutomatically: "Automatisch planen",
    export: "Exportieren",
  },
  list: {
    open_one: "{{count, number}} offen",
    open_other: "{{count, number}} offen",
    doneToday: "Heute erledigt",
    toReview: "Zu prüfen",
    failedToday: "Heute erfolglos",
    ends: "endet am {{date}}",
    ended: "endete am {{date}}",
    closedContracts: "Geschlossene Verträge",
    emptyTitle: "Noch keine Verträge",
    emptyMessage:
      "Ein Vertrag bündelt die Aufträge eines Kunden. Legen Sie einen an und importieren Sie dann die Liste des Kunden.",
    createFirst: "Ersten Vertrag anlegen",
  },
  progress: {
    title: "Fortschritt",
    from: "Ab {{date}}",
    ofTotal: "von {{totalCount, number}} erledigt",
    failed_one: "{{count, number}} erfolglos",
    failed_other: "{{count, number}} erfolglos",
  },
  pace: {
    not_started: "Nicht begonnen",
    on_track: "Im Plan",
    behind_one: "{{count, number}} Tag Rückstand",
    behind_other: "{{count, number}} Tage Rückstand",
    overdue: "Überfällig",
    no_end_date: "Kein Enddatum",
    complete: "Fertig",
  },
  paceDetail: {
    complete: "Alle Aufträge sind erledigt. Exportieren Sie die Ergebnisse für den Kunden.",
    remaining_one: "{{count, number}} Auftrag steht noch aus.",
    remaining_other: "{{count, number}} Aufträge stehen noch aus.",
    required_one:
      "Bis zum Enddatum ist {{count, number}} Auftrag pro Tag nötig, Montag bis Freitag.",
    required_other:
      "Bis zum Enddatum sind {{count, number}} Aufträge pro Tag nötig, Montag bis Freitag.",
    overdue: "Das Enddatum ist überschritten.",
    noEndDate: "Mit einem Enddatum sehen Sie, wie viele pro Tag nötig sind.",
  },
  noJobs: {
    title: "Noch keine Aufträge",
    message:
      "Importieren Sie die Liste des Kunden aus einer CSV- oder Excel-Datei oder legen Sie den ersten Auftrag selbst an.",
  },
  jobs: {
    search: "Adresse, Zähler oder Referenz",
    all: "Alle",
    unassigned_one: "{{count, number}} Auftrag ist nicht zugeteilt",
    unassigned_other: "{{count, number}} Aufträge sind nicht zugeteilt",
    noMatches: "Keine passenden Aufträge",
    noRecentMatches: "Keine passenden neueren Aufträge",
    clearFilter: "Alle Aufträge anzeigen",
  },
  history: {
    title: "Ältere Aufträge",
    showMore: "Ältere Aufträge anzeigen",
    search: "Ältere Aufträge durchsuchen",
    offline:
      "Ältere Aufträge sind nicht auf diesem Telefon. Sie erscheinen, sobald Sie online sind.",
  },
  editor: {
    clientName: "Name des Kunden",
    code: "Vertragsnummer",
    codeHint: "Erscheint in Aufträgen und im Namen exportierter Dateien.",
    startDate: "Startdatum",
    endDate: "Enddatum",
    endDateHint: "Optional. Mit einem Enddatum sehen Sie, ob die Arbeit im Plan liegt.",
    create: "Vertrag anlegen",
  },
  closing: {
    title: "{{code}} schließen?",
    message:
      "Ein geschlossener Vertrag nimmt keine neuen Aufträge an. Sie können ihn weiter exportieren und jederzeit wieder öffnen.",
    openJobs_one: "{{count, number}} Auftrag ist noch offen",
    openJobs_other: "{{count, number}} Aufträge sind noch offen",
    openJobsMessage: "Zugeteilte Aufträge bleiben bei ihren Trupps und Technikern.",
    keepOpen: "Offen lassen",
    closedNotice: "Dieser Vertrag ist geschlossen.",
    reopen: "Öffnen",
  },
  missing: {
    title: "Dieser Vertrag ist nicht mehr verfügbar",
    showAll: "Alle Verträge anzeigen",
  },
  export: {
    presets: {
      this_week: "Diese Woche",
      this_month: "Dieser Monat",
      last_month: "Vormonat",
    },
    from: "Von",
    to: "Bis",
    includeAll: "Alle Aufträge einschließen",
    includeAllOff: "Aus: nur freigegebene und erledigte",
    includeAllOn: "Ein: auch erfolglose und offene",
    separator: "Trennzeichen",
    separators: {
      comma: "Komma",
      semicolon: "Semikolon",
    },
    separatorHints: {
      comma: "Für englisches Excel. Zahlen wie 1234.5",
      semicolon: "Für deutsches Excel. Zahlen wie 1234,5",
    },
    pushing: "Ihre Änderungen werden gesendet …",
    counting: "Aufträge werden gezählt …",
    completedJobs_one: "{{count, number}} Auftrag mit Ständen und Fotolinks",
    completedJobs_other: "{{count, number}} Aufträge mit Ständen und Fotolinks",
    allJobs_one: "{{count, number}} Auftrag mit beliebigem Status",
    allJobs_other: "{{count, number}} Aufträge mit beliebigem Status",
    noCompletedJobs:
      "An diesen Tagen wurde kein Auftrag erledigt. Wählen Sie andere Tage oder schließen Sie alle Aufträge ein.",
    noJobs: "An diesen Tagen gibt es keine Aufträge. Wählen Sie andere Tage.",
    offline: "Der Export braucht eine Verbindung.",
    failed:
      "Die Datei konnte nicht geladen werden. Prüfen Sie Verbindung und Speicherplatz und versuchen Sie es erneut.",
    submit: "CSV exportieren",
  },
};
