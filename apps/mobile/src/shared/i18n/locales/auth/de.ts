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
  launching: "Ihre Arbeit wird geöffnet",
  storeUnreadable: {
    title: "Gespeicherte Arbeit lässt sich nicht öffnen",
    message:
      "Es wurde nichts gelöscht. Starten Sie das Telefon neu oder aktualisieren Sie Meterway. Deinstallieren Sie die App nicht.",
  },
  disabled: {
    title: "Ihr Konto wurde deaktiviert",
    message: "Ihre ungesendete Arbeit wird zuerst übertragen, danach werden Sie abgemeldet.",
    remaining_one: "Noch {{count, number}} Eintrag zu senden",
    remaining_other: "Noch {{count, number}} Einträge zu senden",
  },
};
