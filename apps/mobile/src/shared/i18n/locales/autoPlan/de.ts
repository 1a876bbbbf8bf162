import type { en } from "./en";

export const de: typeof en = {
  title: "Automatisch planen",
  unassignedCount_one: "{{count, number}} nicht zugeteilter Auftrag",
  unassignedCount_other: "{{count, number}} nicht zugeteilte Aufträge",
  form: {
    contract: "Vertrag",
    allContracts: "Alle offenen Verträge",
    crews: "Trupps",
    allCrews: "Alle Trupps",
    firstDay: "Erster Tag",
    lastDay: "Letzter Tag",
    weekdays: "Arbeitstage",
    jobsPerDay: "Aufträge pro Trupp und Tag",
    jobsPerDayHint: "Bereits geplante Aufträge zählen mit.",
    submit: "Vorschau anzeigen",
  },
  validation: {
    noCrew: "Wählen Sie mindestens einen Trupp.",
    noDay: "Keiner dieser Tage liegt zwischen dem ersten und dem letzten Tag.",
    reversedRange: "Der letzte Tag kann nicht vor dem ersten liegen.",
    rangeTooLong: "Planen Sie höchstens {{maximum, number}} Tage auf einmal.",
    wholeNumber: "Geben Sie eine ganze Zahl ein, etwa 25.",
  },
  progress: {
    title: "Die Tage werden geplant",
    message:
      "Benachbarte Aufträge werden gruppiert und die Routen sortiert. Das kann einige Sekunden dauern.",
  },
  preview: {
    title: "Vorschau des Plans",
    subtitle: "Nichts ändert sich, bis Sie ihn übernehmen.",
    planned: "Eingeplant",
    days_one: "Tag",
    days_other: "Tage",
    leftOver: "Übrig",
    datesReplaced:
      "Die eingeplanten Aufträge erhalten die Termine unten anstelle ihrer bisherigen.",
    leftOverHint_one:
      "{{count, number}} Auftrag passt nicht hinein und bleibt ohne Zuteilung. Fügen Sie Tage oder Trupps hinzu.",
    leftOverHint_other:
      "{{count, number}} Aufträge passen nicht hinein und bleiben ohne Zuteilung. Fügen Sie Tage oder Trupps hinzu.",
    outdated: "Einige Aufträge haben sich inzwischen geändert. Prüfen Sie den neu erstellten Plan.",
    added: "+{{count, number}}",
    total_one: "{{count, number}} Auftrag insgesamt",
    total_other: "{{count, number}} Aufträge insgesamt",
    fullTitle: "Diese Tage sind voll",
    fullMessage: "Fügen Sie Tage oder Trupps hinzu, oder erlauben Sie mehr Aufträge pro Tag.",
    apply: "Übernehmen",
    adjust: "Anpassen",
  },
  applied_one: "{{count, number}} Auftrag geplant",
  applied_other: "{{count, number}} Aufträge geplant",
  nothingToPlan: "Hier gibt es keine Aufträge, die noch zuzuteilen sind.",
};
