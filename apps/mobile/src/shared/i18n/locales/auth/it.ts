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
};
