import type { en } from "./en";

export const it: typeof en = {
  title: "Utenti e squadre",
  people_one: "{{count, number}} persona",
  people_other: "{{count, number}} persone",
  crews_one: "{{count, number}} squadra",
  crews_other: "{{count, number}} squadre",
  segments: {
    users: "Utenti",
    crews: "Squadre",
  },
  searchUsers: "Cerca per nome o email",
  showEveryone: "Mostra tutti",
  noCrew: "Nessuna squadra",
  disabled: "Disattivato",
  synced: "Sincronizzato {{age}}",
  neverSynced: "Mai sincronizzato",
  firstUser: {
    title: "Aggiungi le persone",
    message: "Ogni tecnico e coordinatore riceve da te un account e una password temporanea.",
    action: "Aggiungi il primo utente",
  },
  firstCrew: {
    title: "Ancora nessuna squadra",
    message: "Gli interventi si pianificano per squadra e ogni membro ne vede la giornata.",
    action: "Crea la prima squadra",
  },
  user: {
    new: "Nuovo utente",
    name: "Nome",
    email: "Email",
    role: "Ruolo",
    roleDescription: {
      technician: "Vede la propria giornata e chiude i rapportini",
      coordinator: "Pianifica, verifica ed esporta",
      admin: "Coordina e gestisce gli account",
    },
    active: "Attivo",
    activeOn: "Può accedere e lavorare",
    activeOff: "Il telefono invia i rapportini in sospeso, poi esce",
    create: "Crea utente",
    saved: "Utente salvato: {{name}}",
    needsConnection:
      "Per creare un utente serve una connessione: la password è generata dal server.",
  },
  access: {
    title: "Accesso",
    lastSync: "Ultima sincronizzazione",
    never: "Mai",
    needsConnection: "Serve una connessione",
    reset: "Reimposta la password",
    resetHint: "Se la password è stata dimenticata",
    resetMessage:
      "{{name}} riceve una nuova password temporanea ed esce da ogni telefono. Il lavoro non inviato resta sul suo telefono.",
    resetConfirm: "Genera una nuova password",
    revoke: "Disconnetti ovunque",
    revokeHint: "Se il telefono è smarrito o rubato",
    revokeMessage:
      "Ogni telefono di {{name}} perde subito l’accesso al server. Il lavoro non inviato parte solo dopo un nuovo accesso da quel telefono.",
    revokeConfirm: "Chiudi tutte le sessioni",
    revoked: "Tutte le sessioni di {{name}} sono chiuse",
  },
  temporaryPassword: {
    title: "Password temporanea",
    warning:
      "Viene mostrata solo ora. Comunicala a {{name}}: scade se non è usata entro {{dayCount}} giorni.",
    copied: "Copiata",
  },
  crew: {
    new: "Nuova squadra",
    name: "Nome della squadra",
    members: "Membri · {{memberCount}}",
    noMembers: "Ancora nessun membro",
    noTechnicians: "Non ci sono ancora tecnici. Puoi salvare la squadra e aggiungerli dopo.",
    saved: "Squadra {{name}} salvata",
  },
};
