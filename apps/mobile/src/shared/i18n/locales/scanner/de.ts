import type { en } from "./en";

export const de: typeof en = {
  title: "Nummer scannen",
  instruction: "Auf Nummer oder Barcode richten",
  scanAgain: "Erneut scannen",
  camera: {
    close: "Kamera schließen",
    torchOn: "Licht einschalten",
    torchOff: "Licht ausschalten",
    zoomIn: "Vergrößern",
    zoomOut: "Verkleinern",
  },
  panel: {
    searching: "Halten Sie das Telefon ruhig",
    confirm: "Nummer zum Bestätigen antippen",
    paused: "Pausiert, um Akku zu sparen",
    expecting: "Gesucht: {{serial}}",
    empty: "Nummer wird gesucht",
    noOthers: "Weitere Nummern",
    more: "Mehr",
    resume: "Fortsetzen",
    type: "Eintippen",
  },
  marks: {
    expected: "Erwartet",
    known: "Auf der Liste",
    lookAlike: "Prüfen",
  },
  lookAlike: {
    title: "Prüfen Sie die Nummer am Zähler",
    characters:
      "Die Kamera kann ähnliche Zeichen verwechseln. Vergleichen Sie die markierten mit dem Zähler.",
    hyphens: "Nur die Bindestriche weichen ab. Vergleichen Sie die Nummer mit dem Zähler.",
    asRead: "Von der Kamera gelesen",
    expected: "Erwartete Nummer",
    known: "Nummer auf Ihrer Liste",
    suggested: "Vermutlich",
    confirm: "Dort steht {{serial}}",
  },
  manual: {
    title: "Zählernummer eintippen",
    label: "Zählernummer",
    required: "Tippen Sie die Nummer ein, die auf dem Zähler steht.",
    submit: "Diese Nummer verwenden",
  },
  problems: {
    scan: {
      denied: {
        title: "Kamera zum Scannen nötig",
        message:
          "Erlauben Sie die Kamera in den Einstellungen oder tippen Sie die Nummer unten ein.",
      },
      failed: {
        title: "Das Scannen funktioniert nicht",
        message: "Versuchen Sie es erneut oder tippen Sie die Nummer unten ein.",
      },
    },
    photo: {
      denied: {
        title: "Kamera für Fotos nötig",
        message:
          "Erlauben Sie die Kamera in den Einstellungen. Sie können den Bericht auch ohne Fotos abschließen.",
      },
      failed: {
        title: "Die Kamera ist nicht gestartet",
        message: "Schließen Sie andere Apps, die die Kamera nutzen, und versuchen Sie es erneut.",
      },
    },
  },
  finder: {
    title: "Zähler scannen",
    subtitle: "Auftrag über die Nummer finden",
    unknown: {
      title: "Kein Auftrag für diesen Zähler",
      message:
        "Keiner Ihrer Aufträge erwartet {{serial}}. Wurde der Zähler getauscht, öffnen Sie den Auftrag aus der Liste und scannen Sie dort.",
    },
    closed: {
      title: "Der Auftrag zu diesem Zähler ist abgeschlossen",
      message:
        "Für {{serial}} gibt es schon einen Bericht. Das Büro kann den Auftrag wieder öffnen.",
    },
    retry: "Anderen Zähler suchen",
  },
};
