// Every pattern applies to one line in upper case.

/** "Serial No.", "S/N", "Nr.", "Zählernummer", "Matricola", "N°" and the like. */
export const SERIAL_LABEL_PATTERN =
  /(?:\b(?:SERIAL|S[EÉ]RIE|SERIEN?NR|MATRICOLA|MATR|NUMBER|S\/N)(?![A-Z])|(?:^|\s)(?:SN|NO)(?![A-Z0-9-])|\bNR(?![A-Z-])|NR\.|NUMMER|\bN[°º.])[\s.:#]*/;

/** A dial's unit, on a line of its own. */
export const UNIT_LINE_PATTERN = /^(?:M[3³]|[KM]WH|GJ|FT[3³]|GALLONS)$/;

/** Markings that are not the serial. An earlier pattern takes precedence. */
export const OTHER_MARKING_PATTERNS = [
  // Approval numbers: DE-07-MI002-PTB001, CH-MI001-10039, NG-4701BM0443.
  /\S*M[I1L][ -]?[0O]{2}[1-4]-\S*|\S*-M[I1L][0O]{2}[1-4]\S*/g,
  /\b(?:NG|DG|DW|CE)-\w{4} ?[A-Z]{2} ?\w{4}\b/g,
  // Certificates of the Dutch and Czech test institutes: T10643, TCM 143/10-4736.
  /\bT1\d{4}\b|\bTCM ?\d{3}\S*/g,
  // Standards: DIN EN 1359:2007, IEC 62053-21, OIML R49.
  /\b(?:EN|IEC|ISO|DIN|OIML|ANSI) ?[RC]?\d{2,5}\b\S*/g,
  // Values with a label of their own: type, article number, firmware, year.
  /\b(?:TYPE?|TIPO|MOD(?:EL|ELL|ELLO|ELO)?|ART|R[EÉ]F|CAT|COD|EAN|PART|P\/N|LOT|BATCH|CERT|APPROVAL|FW|BAUJAHR|BJ|YEAR|ANNO|ANNÉE|AÑO)\b[\s.:#-]*(?:N[RO]\b[\s.:]*)?\S+/g,
  // Ids of the supply point and of the radio module.
  /\b(?:PDR|POD|PCE|PRM|MPAN|MPRN|CUPS|GUID|(?:DEV)?EUI|IMEI|ICCID|MAC|FCC ID)\b[\s.:#-]*\S+/g,
  /\b(?:TEL|PHONE|CALL|FAX|HOTLINE)\b[\s.:]*[\d\s()/+-]+/g,
  // Ratings that start with their symbol: Q3 2,5, Qmax 6, DN20, PN 16, Cl. 1.
  /\b(?:Q[1-4NPIST]|[QP]M(?:AX|IN)|DN|PN|MAP|CL|KH|IP)[\s.:=]*\d{1,3}(?:[.,]\d+)?\b/g,
  // Gas meter sizes, flow ratios and temperature classes: G4, R160H, T30.
  /(?:^|\s)(?:G[46]|R(?:40|80|100|160|250|400|800)(?:-?[HV])?|T[3579]0)(?=\s|$)/g,
  // Ratings and readings that end with their unit: 3200 imp/kWh, 50 Hz, 004523,7 m³.
  /(?:^|\s)\d[\d.,]* ?(?:IMP\S*|HZ|M?BAR|D?M[3³](?:\/H)?|[KM]WH|GJ|FT[3³]|GALLONS|°C)(?=\s|$)/g,
  // A five-digit dial after a running number: the 00536 in "13 UP 233747 00536".
  /(?<=\d{6}) 0\d{4}\b/g,
  // Voltages and currents: 230 V, 3x230/400V, 0,25-5(60)A.
  /(?:^|\s)\d{1,3}(?:[X.,/(-]\d{1,3})*\)? ?[VA](?=\s|$)/g,
  // The conformity mark with its year and notified body: CE M19 0102.
  /(?:^|\s)(?:(?:CE|DE-) ?M ?\d\d(?: ?[\dO]{4})?|M ?\d\d [\dO]{4})(?=\s|$)/g,
];
