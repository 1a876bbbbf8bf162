import { MAX_IMPORT_ROW_COUNT } from "@meterway/domain";
import type { ImportOptions } from "@meterway/domain";
import iconv from "iconv-lite";
import { parseImportFile } from "./parseImportFile";

function parseFile(content: string | Buffer, options: ImportOptions = {}) {
  return parseImportFile(Buffer.from(content), options, {});
}

describe("file layout", () => {
  it.each([
    ["commas", "Address,Serial\nVia Roma 1,007"],
    ["semicolons", "Address;Serial\r\nVia Roma 1;007\r\n"],
    ["tabs", "Address\tSerial\rVia Roma 1\t007"],
    ["pipes", "Address|Serial\nVia Roma 1|007"],
    ["a byte order mark", '\uFEFF"Address",Serial\nVia Roma 1,007'],
    ["a delimiter hint", "sep=;\nAddress;Serial\nVia Roma 1;007"],
    ["title rows", "Route 4, north, spring\nDate:;2027-01-08\n\nAddress;Serial\nVia Roma 1;007"],
    ["header case and spaces", " ADDRESS , meter_serial \nVia Roma 1,007"],
    ["a repeated header", "Address,Serial\nVia Roma 1,007\nAddress,Serial"],
    ["a total row", "Address,Serial\nVia Roma 1,007\nTotal,1"],
    ["protected leading zeros", 'Address,Serial\nVia Roma 1,="007"'],
  ])("reads a file with %s", async (_form, content) => {
    expect(await parseFile(content)).toMatchObject({
      rows: [{ address: "Via Roma 1", meterSerial: "007" }],
      rowErrors: [],
    });
  });

  it("keeps the row of a customer named Total", async () => {
    const { rows } = await parseFile("Customer;Address\nTotal;Via Roma 1");

    expect(rows).toMatchObject([{ address: "Via Roma 1" }]);
  });

  it("keeps unquoted commas in a file of one column", async () => {
    const { rows } = await parseFile("Indirizzo\nVia Roma 1, Verona");

    expect(rows).toMatchObject([{ address: "Via Roma 1, Verona" }]);
  });

  it("keeps the first row of a file that has no header", async () => {
    const { rows } = await parseFile("Via Roma 1;A1\nVia Roma 2;A2", { mapping: { address: [0] } });

    expect(rows).toMatchObject([{ address: "Via Roma 1" }, { address: "Via Roma 2" }]);
  });

  it("numbers rows as a spreadsheet does", async () => {
    const { rowErrors } = await parseFile('Title\n\nAddress,Notes\nVia Roma 1,"a\nb"\n\n,Ring');

    expect(rowErrors).toMatchObject([{ rowNumber: 6, code: "missing_address" }]);
  });

  it.each([
    ["an empty file", "", "import_file_empty"],
    ["a header without rows", "Address,Serial\n", "import_file_empty"],
    ["an unclosed quote", 'Address\n"Via Roma 1\nVia Roma 2', "import_file_unreadable"],
    ["an .xls file", Buffer.from("d0cf11e0a1b11ae100000000", "hex"), "import_file_unreadable"],
    [
      "too many rows",
      `Address${"\nVia Roma 1".repeat(MAX_IMPORT_ROW_COUNT + 1)}`,
      "import_too_many_rows",
    ],
  ])("refuses %s", async (_form, content, code) => {
    await expect(parseFile(content)).rejects.toMatchObject({ code });
  });
});

describe("encoding", () => {
  const address = "2 place d’Hélène";

  it("asks about text that is not UTF-8", async () => {
    const file = iconv.encode(`Address\nVia Roma 1\n${address}`, "windows-1252");

    const { questions } = await parseFile(file);

    expect(questions).toMatchObject([{ option: "encoding", rowNumber: 3 }]);
    expect(questions[0]?.choices[0]).toEqual({ value: "windows-1252", preview: address });
  });

  it("offers only UTF-16 for a UTF-16 file", async () => {
    const { questions } = await parseFile(iconv.encode(`Address\n${address}`, "utf-16"));

    expect(questions).toMatchObject([{ choices: [{ value: "utf-16", preview: "Address" }] }]);
  });

  it.each(["windows-1252", "macintosh", "utf-16"] as const)("decodes %s", async (encoding) => {
    const { rows } = await parseFile(iconv.encode(`Address\n${address}`, encoding), { encoding });

    expect(rows).toMatchObject([{ address }]);
  });
});

describe("ambiguous values", () => {
  it.each([
    ["Date", "03/04/2027", "dateOrder", ["2027-04-03", "2027-03-04"]],
    ["Reading", "1.234", "decimalSeparator", ["1.234", "1234"]],
  ])("asks about %s %s", async (header, value, option, previews) => {
    const { questions } = await parseFile(`Address;${header}\nVia Roma 1;${value}`);

    const choices = previews.map((preview) => ({ preview }));
    expect(questions).toMatchObject([{ option, rowNumber: 2, value, choices }]);
  });

  it("takes the date order from a deciding value in the column", async () => {
    const parsedFile = await parseFile("Address;Date\nA 1;03/04/2027\nA 2;03/25/2027");

    expect(parsedFile).toMatchObject({ questions: [], rows: [{ plannedDate: "2027-03-04" }, {}] });
  });

  it("takes the decimal separator from a deciding value in the column", async () => {
    const { rows } = await parseFile("Address;Reading\nA 1;1.234\nA 2;7,5");

    expect(rows.map(({ lastReadings }) => lastReadings[0]?.value)).toEqual([1234, 7.5]);
  });

  it("asks when deciding values contradict each other", async () => {
    const { questions } = await parseFile("Address;Reading\nA 1;1.234\nA 2;7,5\nA 3;7.5");

    expect(questions).toMatchObject([{ option: "decimalSeparator" }]);
  });

  it("applies the chosen answers", async () => {
    const options = { dateOrder: "month_first", decimalSeparator: "comma" } as const;

    expect(await parseFile("Address;Date;Reading\nA 1;03/04/2027;1.234", options)).toMatchObject({
      questions: [],
      rows: [{ plannedDate: "2027-03-04", lastReadings: [{ value: 1234 }] }],
    });
  });
});

describe("row values", () => {
  it.each([
    [
      "Postcode;Town;Street;House number",
      "YO1 7HH;York;High Street;5",
      "5 High Street, York, YO1 7HH",
    ],
    ["Indirizzo;Civico;CAP;Comune", "Via Roma;5;00100;Roma", "Via Roma 5, 00100 Roma"],
    ["Strasse;Nr.;PLZ;Ort", "Torstraße;5;01067;Dresden", "Torstraße 5, 01067 Dresden"],
    [
      "N°;Rue;Code postal;Ville",
      "5;Rue du Verdon;67100;Strasbourg",
      "5 Rue du Verdon, 67100 Strasbourg",
    ],
    ["No.;Address", "1;5 High Street", "5 High Street"],
  ])("joins the address columns %s", async (header, row, address) => {
    expect((await parseFile(`${header}\n${row}`)).rows).toMatchObject([{ address }]);
  });

  it("proposes no address when only the house number and the town are known headers", async () => {
    const { mapping } = await parseFile("Bezeichnung;Hausnummer;Ort\nTorstraße;5;Dresden");

    expect(mapping.address).toBeUndefined();
  });

  it("reports missing_address for a house number and a town without a street", async () => {
    const { rowErrors } = await parseFile("Via;Civico;Interno;Comune\n;5;2;Roma");

    expect(rowErrors).toMatchObject([{ code: "missing_address" }]);
  });

  it.each([
    ["Tipo", "Sostituzione", { type: "replacement" }],
    ["Auftragsart", "PRUEFUNG", { type: "inspection" }],
    ["Type", "", { type: "repair" }],
    ["Zaehlernummer", "1 EBZ01 0050", { meterSerial: "1 EBZ01 0050" }],
    ["POD", "N/A", { supplyPointId: null }],
    ["POD", "#NAME?", { supplyPointId: null }],
    ["Lat;Lon", "45,438;-10.991", { lat: 45.438, lng: -10.991 }],
    ["Lat;Lon", "0;0", { lat: null, lng: null }],
    ["Reading (m³)", "12", { lastReadings: [{ register: "", value: 12, unit: "m³" }] }],
  ])("reads %s %j", async (header, cells, expected) => {
    const { rows } = await parseFile(`Address;${header}\nA 1;${cells}`, {
      defaultJobType: "repair",
    });

    expect(rows).toMatchObject([expected]);
  });

  it.each([
    ["in columns", "Address;Lettura F1;Lettura F2\nA 1;10;20"],
    ["in rows", "Address;Serial;Register;Reading\nA 1;S1;F1;10\nA 1;S1;F2;20"],
  ])("reads several registers %s", async (_form, content) => {
    const lastReadings = [
      { register: "F1", value: 10 },
      { register: "F2", value: 20 },
    ];

    expect(await parseFile(content)).toMatchObject({ rows: [{ lastReadings }], rowErrors: [] });
  });

  it.each([
    ["invalid_number", "lastReading", "Reading", "12a4"],
    ["number_out_of_range", "lastReading", "Reading", "-5"],
    ["number_out_of_range", "lat", "Lat;Lon", "6838286.4;7.7"],
    ["incomplete_coordinates", "lng", "Lat;Lon", "45.1;"],
    ["invalid_date", "plannedDate", "Date", "30/02/2027"],
    ["unknown_job_type", "type", "Type", "Painting"],
    ["scientific_notation", "supplyPointId", "PDR", "1,23457E+13"],
    ["text_too_long", "meterSerial", "Serial", "9".repeat(41)],
    ["too_many_cells", null, "Serial", "Verona;S1"],
  ])("reports %s in %s", async (code, field, header, cells) => {
    expect(await parseFile(`Address;${header}\nA 1;${cells}`)).toMatchObject({
      rows: [],
      rowErrors: [{ rowNumber: 2, code, field }],
    });
  });

  it.each([
    ["duplicate_client_reference", "Address;Reference\nA 1;R1\nA 2;R1"],
    ["duplicate_job", "Address;Serial\nA 1;S1\na  1;s 1"],
  ])("names the earlier row of a %s", async (code, content) => {
    const { rowErrors } = await parseFile(content);

    expect(rowErrors).toMatchObject([{ code, rowNumber: 3, otherRowNumber: 2 }]);
  });
});
