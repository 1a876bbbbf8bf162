import type { en } from "./en";

export const it: typeof en = {
  title: "Sincronizzazione",
  lastSynced: "Aggiornato: {{time}}",
  neverSynced: "Non ancora sincronizzato",
  online: "Online",
  retryNow: "Riprova ora",
  summary: {
    offline_one:
      "{{count, number}} elemento è salvato sul telefono e partirà al ritorno del segnale.",
    offline_other:
      "{{count, number}} elementi sono salvati sul telefono e partiranno al ritorno del segnale.",
    waiting_one: "{{count, number}} elemento resta sul telefono finché non arriva al server.",
    waiting_other: "{{count, number}} elementi restano sul telefono finché non arrivano al server.",
  },
  emptyTitle: "Niente in attesa",
  emptyMessage: "Tutto ciò che hai fatto su questo telefono è arrivato al server.",
  sections: {
    rejected: "Serve una tua decisione",
    waiting: "In attesa",
    drafts: "Bozze su questo telefono",
    notices: "Modificato dall’ufficio",
  },
  state: {
    queued: "In coda",
    sending: "Invio",
    failed: "Non inviato",
    rejected: "Rifiutato",
  },
  attempts_one: "{{count}} tentativo",
  attempts_other: "{{count}} tentativi",
  nextAttempt: "{{reason}} Prossimo tentativo alle {{time}}.",
  item: {
    report: "Rapportino",
    start: "Intervento iniziato",
    approval: "Approvazione",
    reopening: "Intervento riaperto",
    deletion: "Intervento eliminato",
    job: "Intervento",
    meterPosition: "Posizione del contatore",
    site: "Sito",
    contract: "Contratto",
    crew: "Squadra",
    user: "Utente",
  },
  photo: "Foto {{number}}",
  draftHint: "Parte quando chiudi il rapportino",
  draftRoleHint: "Solo un tecnico può chiuderla. Un amministratore può cambiarti il ruolo.",
  dismissAll: "Nascondi tutto",
  retry: "Riprova",
  newerDraft: "Questo intervento ha una bozza più recente. Prima chiudila o eliminala.",
  discard: {
    action: "Scarta",
    title: "Scartare per sempre?",
    message: "“{{name}}” non è arrivato al server e andrà perso.",
    reportMessage: "“{{name}}” non è arrivato al server. Letture, note e foto andranno perse.",
    confirm: "Scarta per sempre",
    keep: "Conserva",
  },
  notice: {
    instructions_changed: "Le istruzioni sono state aggiornate.",
    date_changed: "Spostato a {{date}}.",
    assignment_changed: "La squadra o il tecnico è cambiato.",
    job_removed: "Questo intervento non è più nel tuo elenco.",
  },
  conflict: {
    field_changed: "Un’altra modifica è arrivata prima ed è stata mantenuta.",
    status_outdated: "L’intervento che hai iniziato era già passato a una fase successiva.",
    job_already_closed: "L’intervento era già chiuso.",
    job_deleted: "L’intervento che hai iniziato era già stato eliminato.",
    job_reassigned:
      "Nel frattempo l’intervento è stato riassegnato. Il tuo lavoro è stato conservato.",
    job_moved: "L’intervento è stato spostato a un altro giorno. Il rapportino è stato conservato.",
    job_type_changed: "Il tipo di intervento è cambiato. Il rapportino è stato conservato.",
    job_restored: "L’intervento era stato eliminato. Il tuo rapportino lo ha ripristinato.",
    duplicate_report:
      "Anche un collega ha chiuso questo intervento. Entrambi i rapportini sono conservati.",
    visit_mismatch:
      "Nel frattempo l’intervento è stato riaperto. Il rapportino è stato conservato.",
    account_disabled: "La modifica non è stata applicata perché l’account era disattivato.",
  },
};
