import type { en } from "./en";

export const de: typeof en = {
  jobCount_one: "{{count, number}} Auftrag",
  jobCount_other: "{{count, number}} Aufträge",
  noJobs: "Keine Aufträge",
  assignee: {
    label: "Trupp oder Techniker",
    crew: "Trupp",
    emptyCrew: "Trupp ohne Mitglieder",
    unknown: "Nicht mehr verfügbar",
  },
  assign: {
    title_one: "Auftrag zuweisen",
    title_other: "{{count, number}} Aufträge zuweisen",
    subtitle: "Wählen Sie den Tag und dann, wer fährt.",
    date: "Datum",
    otherDate: "Anderer Tag",
    keepAssignment: "Trupp oder Techniker beibehalten",
    keepAssignmentHint: "Nur auf {{date}} verschieben",
    unassign: "Zuweisung aufheben",
    noAssignees: "Es gibt noch keine Trupps oder Techniker. Ein Admin legt sie unter Team an.",
  },
  deletion: {
    title_one: "{{count, number}} Auftrag löschen?",
    title_other: "{{count, number}} Aufträge löschen?",
    message_one:
      "Der Auftrag verschwindet samt Anweisungen und Kundenreferenz aus dem Vertrag und dem Tagesplan. Der Standort bleibt. Das lässt sich nicht rückgängig machen.",
    message_other:
      "Die Aufträge verschwinden samt Anweisungen und Kundenreferenzen aus dem Vertrag und den Tagesplänen. Die Standorte bleiben. Das lässt sich nicht rückgängig machen.",
    skipped_one: "{{count, number}} Auftrag bleibt, weil er schon begonnen wurde.",
    skipped_other: "{{count, number}} Aufträge bleiben, weil sie schon begonnen wurden.",
    confirm_one: "Auftrag löschen",
    confirm_other: "{{count, number}} Aufträge löschen",
  },
  toast: {
    assigned_one: "Auftrag zugewiesen: {{name}}, {{date}}",
    assigned_other: "{{count, number}} Aufträge zugewiesen: {{name}}, {{date}}",
    rescheduled_one: "Auftrag auf {{date}} verschoben",
    rescheduled_other: "{{count, number}} Aufträge auf {{date}} verschoben",
    unassigned_one: "Zuweisung aufgehoben",
    unassigned_other: "{{count, number}} Zuweisungen aufgehoben",
    deleted_one: "Auftrag gelöscht",
    deleted_other: "{{count, number}} Aufträge gelöscht",
    skipped_one: "{{count, number}} abgeschlossener Auftrag übersprungen",
    skipped_other: "{{count, number}} abgeschlossene Aufträge übersprungen",
    unchanged: "Nichts zu ändern",
    undone: "Änderung rückgängig gemacht",
  },
};
