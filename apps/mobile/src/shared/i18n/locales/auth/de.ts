import type { en } from "./en";

export const de: typeof en = {
  tagline: "Ihr Arbeitstag, mit und ohne Empfang",
  email: "E-Mail",
  password: "Passwort",
  signIn: "Anmelden",
  noNetwork: "Kein Netz für die erste Anmeldung",
  accountHelp:
    "Ihr Konto erhalten Sie von Ihrem Arbeitgeber. Bei vergessenem Passwort hilft Ihr Administrator.",
  sessionEnd: {
    expired:
      "Sie waren länger als 7 Tage offline. Melden Sie sich erneut an; Ihre ungesendete Arbeit ist noch auf diesem Telefon.",
    revoked:
      "Sie wurden abgemeldet. Melden Sie sich erneut an; Ihre ungesendete Arbeit ist noch auf diesem Telefon.",
    disabled: "Ihr Konto wurde deaktiviert. Wenden Sie sich an Ihren Administrator.",
  },
};
