import type { en } from "./en";

export const de: typeof en = {
  title: "Team",
  people_one: "{{count, number}} Person",
  people_other: "{{count, number}} Personen",
  crews_one: "{{count, number}} Trupp",
  crews_other: "{{count, number}} Trupps",
  segments: {
    users: "Benutzer",
    crews: "Trupps",
  },
  searchUsers: "Name oder E-Mail suchen",
  showEveryone: "Alle anzeigen",
  noCrew: "Kein Trupp",
  disabled: "Deaktiviert",
  synced: "Abgleich {{age}}",
  neverSynced: "Noch kein Abgleich",
  firstUser: {
    title: "Legen Sie Ihr Team an",
    message: "Techniker und Disponenten erhalten von Ihnen ein Konto und ein vorläufiges Passwort.",
    action: "Ersten Benutzer anlegen",
  },
  firstCrew: {
    title: "Noch keine Trupps",
    message: "Aufträge werden je Trupp geplant, und jedes Mitglied sieht dessen Tag.",
    action: "Ersten Trupp anlegen",
  },
  user: {
    new: "Neuer Benutzer",
    name: "Name",
    email: "E-Mail",
    role: "Rolle",
    roleDescription: {
      technician: "Sieht den eigenen Tag und schließt Berichte ab",
      coordinator: "Plant, prüft und exportiert",
      admin: "Disponiert und verwaltet Konten",
    },
    active: "Aktiv",
    activeOn: "Kann sich anmelden und arbeiten",
    activeOff: "Das Telefon sendet offene Berichte und meldet sich ab",
    create: "Benutzer anlegen",
    saved: "{{name}} gespeichert",
    needsConnection: "Zum Anlegen ist eine Verbindung nötig, weil der Server das Passwort erzeugt.",
  },
  access: {
    title: "Zugang",
    lastSync: "Letzter Abgleich",
    never: "Nie",
    needsConnection: "Verbindung nötig",
    reset: "Passwort zurücksetzen",
    resetHint: "Bei vergessenem Passwort",
    resetMessage:
      "{{name}} erhält ein neues vorläufiges Passwort und wird überall abgemeldet. Ungesendete Arbeit bleibt auf dem Telefon.",
    resetConfirm: "Neues Passwort erzeugen",
    revoke: "Überall abmelden",
    revokeHint: "Bei verlorenem oder gestohlenem Telefon",
    revokeMessage:
      "Alle Telefone von {{name}} verlieren sofort den Zugang zum Server. Ungesendete Arbeit wird erst nach erneuter Anmeldung auf dem Telefon gesendet.",
    revokeConfirm: "Alle Sitzungen beenden",
    revoked: "{{name}} wurde überall abgemeldet",
  },
  temporaryPassword: {
    title: "Vorläufiges Passwort",
    warning:
      "Es wird nur jetzt angezeigt. Geben Sie es {{name}}; ungenutzt verfällt es nach {{dayCount}} Tagen.",
    copied: "Kopiert",
  },
  crew: {
    new: "Neuer Trupp",
    name: "Name des Trupps",
    members: "Mitglieder · {{memberCount}}",
    noMembers: "Noch keine Mitglieder",
    noTechnicians:
      "Es gibt noch keine Techniker. Sie können den Trupp speichern und später Mitglieder hinzufügen.",
    saved: "Trupp {{name}} gespeichert",
  },
};
