import type { en } from "./en";

export const it: typeof en = {
  title: "Scansiona la matricola",
  instruction: "Inquadra matricola o barcode",
  scanAgain: "Scansiona di nuovo",
  camera: {
    close: "Chiudi la fotocamera",
    torchOn: "Accendi la torcia",
    torchOff: "Spegni la torcia",
    zoomIn: "Ingrandisci",
    zoomOut: "Riduci",
  },
  panel: {
    searching: "Tieni fermo il telefono",
    confirm: "Tocca la matricola per confermare",
    paused: "In pausa per risparmiare batteria",
    expecting: "Cerco {{serial}}",
    empty: "Cerco una matricola",
    noOthers: "Altre matricole compaiono qui",
    more: "Altre",
    resume: "Riprendi",
    type: "Digita a mano",
  },
  marks: {
    expected: "Corrisponde",
    known: "In elenco",
    lookAlike: "Verifica",
  },
  lookAlike: {
    title: "Controlla la matricola sul contatore",
    characters:
      "La fotocamera può confondere caratteri simili. Confronta quelli evidenziati con il contatore.",
    hyphens: "Cambiano solo i trattini. Confronta la matricola con il contatore.",
    asRead: "La fotocamera ha letto",
    expected: "Matricola attesa",
    known: "Matricola nel tuo elenco",
    suggested: "Probabilmente",
    confirm: "C’è scritto {{serial}}",
  },
  manual: {
    title: "Digita la matricola",
    label: "Matricola",
    required: "Digita la matricola come è stampata sul contatore.",
    submit: "Usa questa matricola",
  },
  problems: {
    scan: {
      denied: {
        title: "Per scansionare serve la fotocamera",
        message:
          "Consenti la fotocamera nelle impostazioni del telefono o digita la matricola qui sotto.",
      },
      failed: {
        title: "La scansione non funziona",
        message: "Riprova o digita la matricola qui sotto.",
      },
    },
    photo: {
      denied: {
        title: "Per le foto serve la fotocamera",
        message:
          "Consenti la fotocamera nelle impostazioni del telefono. Puoi anche chiudere il rapportino senza foto.",
      },
      failed: {
        title: "La fotocamera non si è avviata",
        message: "Chiudi le altre app che usano la fotocamera e riprova.",
      },
    },
  },
  finder: {
    title: "Scansiona il contatore",
    subtitle: "Trova l’intervento dalla matricola",
    unknown: {
      title: "Nessun intervento per questo contatore",
      message:
        "Nessun tuo intervento ha la matricola {{serial}}. Se il contatore è stato cambiato, apri l’intervento dall’elenco e scansionalo da lì.",
    },
    closed: {
      title: "L’intervento di questo contatore è già chiuso",
      message: "{{serial}} ha già un rapportino. Il coordinatore può riaprire l’intervento.",
    },
    retry: "Prova un altro contatore",
  },
};
