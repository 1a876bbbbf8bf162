import { JOB_TYPES } from "@meterway/domain";
import type { JobType } from "@meterway/domain";
import { listLabels, normalizeLabel } from "../columns/headerNames";

const JOB_TYPE_LABELS: Record<JobType, string[]> = {
  reading: listLabels(
    "reading, read, meter reading, meter read, lettura, lettura contatore",
    "ablesung, zählerablesung, ablesen, relevé, relevé de compteur",
  ),
  replacement: listLabels(
    "replacement, replace, meter replacement, exchange, meter exchange, swap",
    "sostituzione, sostituzione contatore, cambio, cambio contatore",
    "wechsel, zählerwechsel, turnuswechsel, austausch, tausch, zählertausch",
    "remplacement, remplacement de compteur, changement, changement de compteur",
  ),
  inspection: listLabels(
    "inspection, inspect, check, survey, ispezione, verifica, controllo, sopralluogo",
    "inspektion, prüfung, überprüfung, kontrolle, contrôle, vérification",
  ),
  repair: listLabels(
    "repair, fix, maintenance, riparazione, manutenzione",
    "reparatur, instandsetzung, wartung, réparation, dépannage",
  ),
};

export function parseJobType(text: string): JobType | undefined {
  const label = normalizeLabel(text);
  return JOB_TYPES.find((type) => JOB_TYPE_LABELS[type].includes(label));
}
