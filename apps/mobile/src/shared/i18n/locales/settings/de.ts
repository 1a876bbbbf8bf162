import type { en } from "./en";

export const de: typeof en = {
  sections: {
    phone: "Dieses Telefon",
    account: "Konto",
  },
  language: "Sprache",
  version: "Version {{version}}",
  password: {
    title: "Passwort ändern",
    temporary: "Ihr Passwort ist noch vorläufig",
    current: "Aktuelles Passwort",
    new: "Neues Passwort",
    hint: "Mindestens {{minimum}} Zeichen. Mehrere Wörter eignen sich gut.",
    otherPhones: "Hier bleiben Sie angemeldet, auf anderen Telefonen werden Sie abgemeldet.",
    save: "Neues Passwort speichern",
    saved: "Passwort geändert",
  },
  signOut: {
    title: "Abmelden",
    question: "Abmelden?",
    message:
      "Ihre Arbeit ist vollständig gesendet. Für die nächste Anmeldung brauchen Sie eine Verbindung.",
    blockedTitle: "Es gibt ungesendete Arbeit",
    blockedMessage_one:
      "{{count, number}} Bericht, Foto, Entwurf oder Änderung liegt nur auf diesem Telefon und geht beim Abmelden verloren.",
    blockedMessage_other:
      "{{count, number}} Berichte, Fotos, Entwürfe oder Änderungen liegen nur auf diesem Telefon und gehen beim Abmelden verloren.",
    confirmLoss: "Löschen und abmelden",
    stay: "Angemeldet bleiben",
  },
};
