import type { en } from "./en";

export const it: typeof en = {
  jobCount_one: "{{count, number}} intervento",
  jobCount_other: "{{count, number}} interventi",
  noJobs: "Nessun intervento",
  assignee: {
    label: "Squadra o tecnico",
    crew: "Squadra",
    emptyCrew: "Squadra senza membri",
    unknown: "Non più disponibile",
  },
  assign: {
    title_one: "Assegna l’intervento",
    title_other: "Assegna {{count, number}} interventi",
    subtitle: "Scegli il giorno, poi chi ci va.",
    date: "Data",
    otherDate: "Altro giorno",
    keepAssignment: "Mantieni squadra o tecnico",
    keepAssignmentHint: "Sposta soltanto a {{date}}",
    unassign: "Togli assegnazione",
    noAssignees: "Non ci sono ancora squadre o tecnici. Li aggiunge un amministratore in Team.",
  },
  deletion: {
    title_one: "Eliminare {{count, number}} intervento?",
    title_other: "Eliminare {{count, number}} interventi?",
    message_one:
      "L’intervento esce dal contratto e dalla giornata del tecnico, con istruzioni e riferimento cliente. Il sito resta. Non si può annullare.",
    message_other:
      "Gli interventi escono dal contratto e dalle giornate dei tecnici, con istruzioni e riferimenti cliente. I siti restano. Non si può annullare.",
    skipped_one: "{{count, number}} intervento resta, perché è già iniziato.",
    skipped_other: "{{count, number}} interventi restano, perché sono già iniziati.",
    confirm_one: "Elimina l’intervento",
    confirm_other: "Elimina {{count, number}} interventi",
  },
  toast: {
    assigned_one: "Intervento assegnato a {{name}}, {{date}}",
    assigned_other: "{{count, number}} interventi assegnati a {{name}}, {{date}}",
    rescheduled_one: "Intervento spostato a {{date}}",
    rescheduled_other: "{{count, number}} interventi spostati a {{date}}",
    unassigned_one: "Assegnazione tolta",
    unassigned_other: "Assegnazione tolta a {{count, number}} interventi",
    deleted_one: "Intervento eliminato",
    deleted_other: "{{count, number}} interventi eliminati",
    skipped_one: "{{count, number}} intervento chiuso saltato",
    skipped_other: "{{count, number}} interventi chiusi saltati",
    unchanged: "Niente da cambiare",
    undone: "Modifica annullata",
  },
};
