import type { ImportField } from "@meterway/domain";

/** Reduces a label to lower-case letters and digits, without accents and bracketed remarks. */
export function normalizeLabel(label: string): string {
  return label
    .toLowerCase()
    .normalize("NFD")
    .replace(/[([][^()[\]]*[)\]]|[^\p{L}\p{N}]|º/gu, "")
    .replaceAll("ß", "ss")
    .replace(/([aou])e/g, "$1");
}

/** Splits comma-separated labels and normalizes each. */
export function listLabels(...labelLists: string[]): string[] {
  return labelLists.flatMap((labels) => labels.split(",").map(normalizeLabel));
}

/** English, Italian, German and French headers, then vague ones. An earlier header is preferred. */
export const FIELD_HEADERS: Record<Exclude<ImportField, "address">, string[]> = {
  clientReference: listLabels(
    "client reference, client ref, work order, work order id, work order no, work order number",
    "order number, order no, order id, job reference, job ref, job number, job no, job id",
    "ordine, ordine di lavoro, odl, numero ordine, n ordine, riferimento, riferimento cliente",
    "auftrag, auftragsnummer, auftragsnr, auftrag nr, referenz, kundenreferenz",
    "référence client, ordre de travail, n intervention, numéro d'intervention, n commande",
    "reference, ref, rif, customer reference, ticket, pratica",
  ),
  supplyPointId: listLabels(
    "supply point id, supply point, service point, service point id, meter point, mpan, mprn, spid",
    "pod, pdr, pod/pdr, codice pod, codice pdr, punto di fornitura, utenza, codice utenza",
    "zählpunkt, zählpunktbezeichnung, messlokation, melo, melo id, marktlokation, malo, malo id",
    "verbrauchsstelle, pdl, prm, pce, point de livraison, point de comptage",
  ),
  meterSerial: listLabels(
    "meter serial, meter serial number, meter serial no, serial, serial number, serial no",
    "meter number, meter no, meter id, msn",
    "matricola, matricola contatore, matricola misuratore, numero di serie, seriale",
    "zählernummer, zählernr, gerätenummer, seriennummer",
    "n de série, n série, numéro de compteur, numéro compteur, n compteur, n de compteur, matricule",
    "meter, contatore, zähler, compteur",
  ),
  type: listLabels(
    "job type, work type, task type, tipo intervento, tipo di intervento, tipo lavoro",
    "auftragsart, auftragstyp, tätigkeit, type d'intervention, type intervention",
    "type, activity, task, tipo, attività, intervento, art, typ, intervention",
  ),
  plannedDate: listLabels(
    "planned date, scheduled date, visit date, job date, appointment date, appointment, due date",
    "data prevista, data pianificata, data intervento, data appuntamento, scadenza",
    "termin, plandatum, ablesetermin, geplantes datum, date prévue, date d'intervention",
    "date, data, datum",
  ),
  lastReading: listLabels(
    "last reading, previous reading, last read, previous read, prev reading, last meter reading",
    "ultima lettura, lettura precedente",
    "letzter zählerstand, alter zählerstand, letzter stand, vorstand, dernier index, ancien index",
    "dernier relevé, meter reading, reading, lettura, zählerstand, stand, relevé",
  ),
  register: listLabels("register, registro, fascia, zählwerk, cadran, registre"),
  unit: listLabels(
    "unit of measure, reading unit, uom, unit, units, unità di misura, unità, um, einheit, unité",
  ),
  lat: listLabels("latitude, lat, gps lat, latitudine, breitengrad, breite"),
  lng: listLabels("longitude, lng, lon, long, gps lon, longitudine, längengrad, länge"),
  instructions: listLabels(
    "instructions, istruzioni, anweisungen, anweisung, consignes",
    "description, notes, note, comments, comment, remarks, descrizione",
    "hinweise, hinweis, bemerkungen, bemerkung, beschreibung, commentaire, remarques",
  ),
  accessNotes: listLabels(
    "access notes, access, meter location, note accesso, note di accesso, accesso, ubicazione",
    "zugangshinweise, zugangshinweis, zugang, zählerstandort, notes d'accès, accès, emplacement",
  ),
  contactPhone: listLabels(
    "contact phone, phone, phone number, telephone, tel, mobile, telefono, cellulare",
    "telefon, telefonnummer, rufnummer, handy, numéro de téléphone, portable",
  ),
};

/** These also head row counters, so they count only beside a street that has no number. */
export const VAGUE_NUMBER_HEADERS = listLabels("numero, number, nummer, num, nr, no, n");

export const HOUSE_NUMBER_HEADERS = [
  ...listLabels(
    "house number, house no, street number, civico, numero civico, n civico",
    "hausnummer, hausnr, hnr, numéro de rue, numéro de voie",
  ),
  ...VAGUE_NUMBER_HEADERS,
];
export const NUMBER_SUFFIX_HEADERS = listLabels(
  "suffix, esponente, zusatz, hausnummernzusatz, suffixe, rep",
);
export const FLAT_HEADERS = listLabels("flat, apartment, interno");

/**
 * The segments of an address in written order, each with the headers of its parts. The language
 * of a header decides the order: "Via Roma 5, 20100 Milano", but "5 High Street, York, YO1 7HH".
 */
export const ADDRESS_SEGMENTS: string[][][] = [
  [
    listLabels("toponimo, dug"),
    listLabels(
      "indirizzo, indirizzo fornitura, indirizzo di fornitura, via, strada",
      "adresse, anschrift, straße, str, straßenname, straße und hausnummer, straße hausnummer, straße nr",
    ),
    HOUSE_NUMBER_HEADERS,
    NUMBER_SUFFIX_HEADERS,
    listLabels(
      "address, full address, site address, service address, supply address, property address",
      "street address, address 1, address line 1, street, street name, road",
      "rue, voie, voie nom, nom voie, nom de la voie, libellé voie",
    ),
  ],
  [
    [
      ...listLabels("address 2, address line 2"),
      ...FLAT_HEADERS,
      ...listLabels("adresszusatz, complément d'adresse"),
    ],
  ],
  [listLabels("address 3, address line 3")],
  [
    listLabels("cap, plz, postleitzahl, plz ort, postleitzahl ort, code postal, cp"),
    listLabels(
      "city, town, town/city, comune, città, località, ort, stadt, gemeinde",
      "ville, commune, commune nom, nom commune",
    ),
  ],
  [listLabels("state, county, province, provincia, prov")],
  [listLabels("postcode, postal code, zip, zip code")],
];

/** Tariff bands that head the reading columns of a meter with several registers. */
export const REGISTER_NAMES = [
  ...["F1", "F2", "F3", "HT", "NT", "HP", "HC", "T1", "T2", "T3", "1.8.0", "1.8.1", "1.8.2"],
  ...["Day", "Night", "Peak", "Off-peak"],
];
