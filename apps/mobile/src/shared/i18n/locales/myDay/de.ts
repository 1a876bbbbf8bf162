import type { en } from "./en";

export const de: typeof en = {
  progress: "{{closedCount}} von {{totalCount}} fertig",
  loadFailed: "Ihre Aufträge konnten nicht geladen werden",
  actions: {
    navigate: "Navigieren",
    start: "Starten",
    report: "Bericht",
    viewReport: "Zum Bericht",
    openDraft: "Entwurf öffnen",
    meterIsHere: "Zähler ist hier",
    scan: "Scannen",
    scanMeter: "Zähler scannen",
    call: "Anrufen",
    seeWhy: "Grund ansehen",
    backToMyDay: "Zurück zu „Mein Tag“",
  },
  shift: {
    title: "Im Dienst",
    sharing: "Position wird seit {{time}} geteilt",
    notSharing: "Ihre Position wird nicht geteilt",
    locationNeeded: "Kein Zugriff auf den Standort.",
    notification: "Ihre Position wird bis zum Dienstende mit dem Büro geteilt.",
  },
  empty: {
    title: "Für heute sind keine Aufträge geplant",
    message: "Neue Aufträge erscheinen hier, sobald das Büro sie Ihnen zuteilt.",
    offlineMessage:
      "Sie sind offline. Neue Aufträge erscheinen hier, sobald wieder Empfang besteht.",
  },
  allClosed: {
    title: "Für heute alles erledigt",
    synced: "Das Büro hat alles erhalten.",
    unsynced: "Ein Teil Ihrer Arbeit ist bisher nur auf diesem Telefon.",
  },
  stop: {
    number: "Stopp {{stopNumber}}",
    next: "Jetzt · Stopp {{stopNumber}}",
    nextOverdue: "Jetzt · von gestern",
    distance: "{{distance}} entfernt",
    draft: "Entwurf",
  },
  syncState: {
    synced: "Abgeglichen",
    pending: "Noch nicht gesendet",
    failed: "Abgelehnt",
  },
  filters: {
    all: "Alle {{jobCount}}",
    open: "Offen {{jobCount}}",
    closed: "Fertig {{jobCount}}",
  },
  noFilterMatch: {
    open: "Nichts mehr zu tun",
    closed: "Noch kein Auftrag abgeschlossen",
    showAll: "Alle Aufträge anzeigen",
  },
  search: {
    title: "Auftrag suchen",
    placeholder: "Adresse, Zähler oder Referenz",
    noMatchMessage:
      "Versuchen Sie einen Teil des Straßennamens oder die letzten Ziffern der Zählernummer.",
  },
  sections: {
    yesterday: "Von gestern offen · {{jobCount}}",
    unsent: "Weitere Aufträge mit nicht gesendeten Daten · {{jobCount}}",
    tomorrow: "Für morgen geplant · {{jobCount}}",
  },
  map: {
    title: "Tageskarte",
    ownPosition: "Ihre Position",
    showOwnPosition: "Meine Position anzeigen",
    showAllStops: "Alle Stopps anzeigen",
    locationNeeded: "Erlauben Sie dafür den Zugriff auf den Standort.",
    sharedPin: "{{jobCount}} Aufträge an dieser Position",
    unmapped_one: "{{count}} Auftrag nicht auf der Karte",
    unmapped_other: "{{count}} Aufträge nicht auf der Karte",
    unmappedMessage: "Navigieren Sie zur Adresse und tippen Sie auf „Zähler ist hier“.",
    noPins: {
      title: "Noch keine Stopps auf der Karte",
      message: "Ein Auftrag erscheint hier, wenn Sie vor Ort auf „Zähler ist hier“ tippen.",
    },
    unavailable: {
      title: "Die Karte ist nicht verfügbar",
      message:
        "Ihr Unternehmen hat in dieser App keine Karten eingerichtet. „Navigieren“ führt Sie trotzdem zu jedem Stopp.",
    },
  },
  job: {
    title: "Auftrag",
    stopOfTotal: "Stopp {{stopNumber}}/{{stopCount}}",
    address: "Adresse",
    expectedSerial: "Erwartete Zählernummer",
    lastReading: "Letzter Stand",
    lastReadings: "Letzte Stände",
    unknown: "Nicht erfasst",
    clientReference: "Kundenreferenz",
    instructions: "Anweisungen",
    contact: "Kontakt vor Ort",
    accessHint: "Hinweis vom letzten Besuch",
    lastVisit: "Letzter Besuch",
    lastVisitApproved: "Letzter Besuch, freigegeben",
    closedAt: "Abgeschlossen am {{time}}",
    reopenNote: "Vom Büro wieder geöffnet",
    draft: "Ihr Bericht ist noch nicht abgeschlossen.",
    draftOfClosedJob: "Der Auftrag ist abgeschlossen, aber Sie haben noch einen offenen Bericht.",
    rejected: "Ein Teil Ihrer Angaben wurde abgelehnt.",
    removedTitle: "Das Büro hat diesen Auftrag zurückgezogen",
    expiredTitle: "Der Tag dieses Auftrags ist vorbei",
    removedMessage:
      "Er bleibt hier, bis Ihre Arbeit gesendet ist. Ein abgeschlossener Bericht erreicht das Büro trotzdem.",
    missingMessage: "„Mein Tag“ zeigt, was jetzt für Sie geplant ist.",
    noMapApp: "Auf diesem Telefon wurde keine Karten-App gefunden.",
    noPhoneApp: "Der Anruf konnte nicht gestartet werden.",
  },
  report: {
    title: "Bericht",
    removedTitle: "Dieser Bericht ist hier nicht mehr verfügbar",
    readOnly: "Dieser Bericht ist abgeschlossen. Wenn etwas nicht stimmt, melden Sie es dem Büro.",
  },
  meterPosition: {
    saved: "Zählerposition gespeichert",
    accept: "Diese Position verwenden",
    confirm: "Trotzdem speichern",
    accuracy: "Auf {{distance}} genau",
    unknownAccuracy: "Genauigkeit unbekannt",
    locating: {
      title: "Position wird ermittelt",
      message:
        "Bleiben Sie am Zähler. Die Position wird gespeichert, sobald sie auf {{limit}} genau ist.",
    },
    poor_accuracy: {
      title: "Das GPS-Signal ist schwach",
      message:
        "Diese Position kann mehr als {{limit}} vom Zähler abweichen. Spätere Besuche werden dorthin geführt.",
    },
    far_from_meter: {
      title: "Zählerposition verschieben?",
      message:
        "Dieser Zähler hat bereits eine genaue Position, von der Sie weit entfernt sind. Beim Speichern wird sie ersetzt.",
    },
    timeout: {
      title: "Keine Position gefunden",
      message:
        "Es wurde nichts geändert. Prüfen Sie, ob der Standort eingeschaltet ist, gehen Sie ins Freie und versuchen Sie es erneut.",
    },
    denied: {
      title: "Standort erforderlich",
      message:
        "Erlauben Sie Meterway den Zugriff auf den Standort, um die Zählerposition zu speichern. Aufträge können Sie auch ohne ihn abschließen.",
    },
    reduced: {
      title: "Genauer Standort erforderlich",
      message:
        "Meterway erhält nur Ihren ungefähren Standort. Schalten Sie den genauen Standort ein, um die Zählerposition zu speichern.",
    },
  },
};
