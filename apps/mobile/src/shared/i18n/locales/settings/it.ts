import type { en } from "./en";

export const it: typeof en = {
  sections: {
    phone: "Questo telefono",
    account: "Account",
  },
  language: "Lingua",
  version: "Versione {{version}}",
  password: {
    title: "Cambia password",
    temporary: "Usi ancora quella temporanea",
    current: "Password attuale",
    new: "Nuova password",
    hint: "Almeno {{minimum}} caratteri. Vanno bene alcune parole di seguito.",
    otherPhones: "Qui l’accesso resta attivo; sugli altri telefoni viene chiuso.",
    save: "Salva la nuova password",
    saved: "Password cambiata",
  },
  signOut: {
    title: "Esci",
    question: "Vuoi uscire?",
    message: "Tutto il lavoro è stato inviato. Per accedere di nuovo servirà una connessione.",
    blockedTitle: "C’è del lavoro non inviato",
    blockedMessage_one:
      "{{count, number}} rapportino, foto, bozza o modifica è solo su questo telefono. Se esci, va perso per sempre.",
    blockedMessage_other:
      "{{count, number}} tra rapportini, foto, bozze e modifiche sono solo su questo telefono. Se esci, vanno persi per sempre.",
    confirmLoss: "Elimina ed esci",
    stay: "Non uscire",
  },
};
