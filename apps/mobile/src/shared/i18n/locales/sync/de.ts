import type { en } from "./en";

export const de: typeof en = {
  title: "Abgleich",
  lastSynced: "Zuletzt {{time}}",
  neverSynced: "Noch kein Abgleich",
  online: "Online",
  retryNow: "Jetzt abgleichen",
  summary: {
    offline_one:
      "{{count, number}} Eintrag ist auf diesem Telefon gespeichert und wird bei Empfang gesendet.",
    offline_other:
      "{{count, number}} Einträge sind auf diesem Telefon gespeichert und werden bei Empfang gesendet.",
    waiting_one: "{{count, number}} Eintrag bleibt auf diesem Telefon, bis der Server ihn hat.",
    waiting_other: "{{count, number}} Einträge bleiben auf diesem Telefon, bis der Server sie hat.",
  },
  emptyTitle: "Alles gesendet",
  emptyMessage: "Alles, was Sie auf diesem Telefon erfasst haben, ist beim Server angekommen.",
  sections: {
    rejected: "Ihre Entscheidung ist nötig",
    waiting: "Noch zu senden",
    drafts: "Entwürfe auf diesem Telefon",
    notices: "Vom Büro geändert",
  },
  state: {
    queued: "Wartet",
    sending: "Sendet",
    failed: "Ungesendet",
    rejected: "Abgelehnt",
  },
  attempts_one: "{{count}} Versuch",
  attempts_other: "{{count}} Versuche",
  nextAttempt: "{{reason}} Nächster Versuch um {{time}}.",
  item: {
    report: "Bericht",
    start: "Auftrag gestartet",
    approval: "Freigabe",
    reopening: "Auftrag wieder geöffnet",
    deletion: "Auftrag gelöscht",
    job: "Auftrag",
    meterPosition: "Zählerposition",
    site: "Messstelle",
    contract: "Vertrag",
    crew: "Trupp",
    user: "Benutzer",
  },
  photo: "Foto {{number}}",
  draftHint: "Wird nach dem Abschließen gesendet",
  retry: "Wiederholen",
  newerDraft: "Dieser Auftrag hat einen neueren Entwurf. Schließen oder verwerfen Sie ihn zuerst.",
  discard: {
    action: "Verwerfen",
    title: "Endgültig verwerfen?",
    message: "„{{name}}“ hat den Server nicht erreicht und geht verloren.",
    reportMessage:
      "„{{name}}“ hat den Server nicht erreicht. Zählerstände, Notizen und Fotos gehen verloren.",
    confirm: "Endgültig verwerfen",
  },
  notice: {
    instructions_changed: "Die Anweisungen wurden aktualisiert.",
    date_changed: "Verschoben auf {{date}}.",
    assignment_changed: "Trupp oder Techniker wurde geändert.",
    job_removed: "Dieser Auftrag steht nicht mehr auf Ihrer Liste.",
  },
  conflict: {
    field_changed: "Eine andere Änderung kam zuerst an und wurde beibehalten.",
    status_outdated: "Der Auftrag war schon weiter, als Ihr Start ankam.",
    job_already_closed: "Der Auftrag war bereits abgeschlossen.",
    job_deleted: "Der Auftrag wurde gelöscht, bevor Ihr Start ankam.",
    job_reassigned: "Der Auftrag wurde inzwischen neu zugeteilt. Ihre Arbeit bleibt erhalten.",
    job_moved: "Der Auftrag wurde verschoben. Ihr Bericht bleibt erhalten.",
    job_type_changed: "Die Auftragsart wurde geändert. Ihr Bericht bleibt erhalten.",
    job_restored: "Der Auftrag war gelöscht. Ihr Bericht hat ihn wiederhergestellt.",
    duplicate_report:
      "Jemand anderes hat diesen Auftrag auch abgeschlossen. Beide Berichte bleiben erhalten.",
    visit_mismatch: "Der Auftrag wurde inzwischen wieder geöffnet. Ihr Bericht bleibt erhalten.",
    account_disabled: "Ihre Änderung wurde nicht übernommen, weil Ihr Konto deaktiviert war.",
  },
};
