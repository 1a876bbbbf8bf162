import type { en } from "./en";

export const it: typeof en = {
  tagline: "La tua giornata di lavoro, con o senza segnale",
  email: "Email",
  password: "Password",
  signIn: "Accedi",
  noNetwork: "Nessuna rete per il primo accesso",
  accountHelp:
    "L’account è fornito dalla tua azienda. Se hai dimenticato la password, chiedi all’amministratore.",
  sessionEnd: {
    expired:
      "Il telefono è rimasto offline per più di 7 giorni. Accedi di nuovo; il lavoro non inviato è ancora qui.",
    revoked:
      "La sessione è terminata. Accedi di nuovo; il lavoro non inviato è ancora sul telefono.",
    disabled: "Il tuo account è stato disattivato. Rivolgiti all’amministratore.",
  },
  launching: "Apertura del lavoro",
  storeUnreadable: {
    title: "Impossibile aprire il lavoro salvato",
    message:
      "Non è stato cancellato nulla. Riavvia il telefono o aggiorna Meterway, poi riprova. Non disinstallare l’app.",
  },
  disabled: {
    title: "Il tuo account è stato disattivato",
    message: "Prima viene inviato il lavoro in sospeso, poi la sessione si chiude.",
    remaining_one: "{{count, number}} elemento da inviare",
    remaining_other: "{{count, number}} elementi da inviare",
  },
};
