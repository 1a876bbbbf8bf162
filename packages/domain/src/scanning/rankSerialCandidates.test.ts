import { rankSerialCandidates } from "./rankSerialCandidates";
import type { ScanInput } from "./rankSerialCandidates";

function listSerials(input: Partial<ScanInput>) {
  return rankSerialCandidates({ lines: [], ...input }).map(({ serial }) => serial);
}

describe("recognized text", () => {
  it.each([
    ["1 EBZ01 0050 7409", "1EBZ0100507409"],
    ["1 EBZ01 0050 2019", "1EBZ0100502019"],
    ["1 EBZ01 00507409", "1EBZ0100507409"],
    ["12-1533308", "12-1533308"],
    ["10-035550-AB", "10-035550-AB"],
    ["SWM 601399", "601399"],
    ["Nr. 46260789", "46260789"],
    ["S/N:46260789", "46260789"],
    ["46260789 2019", "46260789"],
    ["46 260 789 2019", "46260789"],
    ["Nr46260789", "46260789"],
    ["Matr. 46260789Anno 2019", "46260789"],
    ["13 UP 233747 00536", "13UP233747"],
    ["00037 909 40-320008", "40-320008"],
    ["G4 601 399", "601399"],
    ["R160H 601399 T30", "601399"],
    ["601399 TCM 143/10-4736", "601399"],
    ["601399 T10643", "601399"],
    ["s06ds123456", "S06DS123456"],
  ])("reads %j as %s", (line, serial) => {
    expect(listSerials({ lines: [line] })[0]).toBe(serial);
  });

  it.each([
    "DE-07-MI002-PTB001",
    "NG-4701BM0443",
    "DIN EN 1359:2007",
    "CH-MI001-10039",
    "3x230/400V",
    "0,25-5(60)A",
    "3200 imp/kWh",
    "Kamstrup",
    "Baujahr 2019",
    "104523 m³",
    "0045231",
    "Urgence gaz 0 800 47 33 33",
    "Urgence gaz0 800 47 33 33",
    "Réf. 614212572807",
    "PDR 00882247603650",
    "R160-H R50-V",
    "1 0 4 5 2 3",
    "1800 20 50 50",
    "CE M140122",
    "Cod. 75040512",
    "EAN 541448812345678901",
  ])("ranks the serial before %j", (line) => {
    expect(listSerials({ lines: [line, "601399"] })[0]).toBe("601399");
  });

  it.each(["12345", "12-34-5", "123456789012345678901"])(
    "offers nothing for %s, which is outside 6 to 20 characters",
    (line) => {
      expect(listSerials({ lines: [line] })).toEqual([]);
    },
  );

  it("does not count hyphens towards the maximum length", () => {
    expect(listSerials({ lines: ["1234567890-1234567890"] })).toEqual(["1234567890-1234567890"]);
  });

  it("prefers a coded number to bare digits, which may be the dial", () => {
    expect(listSerials({ lines: ["36888001", "18M367911"] })[0]).toBe("18M367911");
  });

  it("prefers a number with a leading zero to a model name", () => {
    expect(listSerials({ lines: ["ZMF120ACD", "05469560"] })[0]).toBe("05469560");
  });

  it("applies a label to the next line", () => {
    expect(listSerials({ lines: ["88776655", "Matricola", "601399"] })[0]).toBe("601399");
  });
});

describe("a look-alike letter inside a number", () => {
  it("is offered as a digit for confirmation, with the text as read second", () => {
    expect(rankSerialCandidates({ lines: ["4626O789"] })).toEqual([
      {
        serial: "46260789",
        match: null,
        lookAlike: { textAsRead: "4626O789", differingIndexes: [4] },
      },
      { serial: "4626O789", match: null, lookAlike: null },
    ]);
  });

  it("is offered as a digit after three digits", () => {
    expect(listSerials({ lines: ["462607B9"] })[0]).toBe("46260789");
  });

  it.each(["18B367911", "I17BA123456", "1ISK0092069051", "8ZRI0006830162", "4626078B"])(
    "is kept in %s, where serials have letters",
    (line) => {
      expect(listSerials({ lines: [line] })).toEqual([line]);
    },
  );

  it("is kept if a barcode has it", () => {
    expect(listSerials({ lines: ["Nr. 4626O789"], barcodes: ["4626O789"] })).toEqual(["4626O789"]);
  });

  it("is kept if a known serial has it", () => {
    expect(listSerials({ lines: ["4626O789"], knownSerials: ["4626O789"] })).toEqual(["4626O789"]);
  });
});

describe("barcodes", () => {
  it.each([
    "46260789",
    "1NG04626078900000",
    "MOD=RSE2001;SN=46260789",
    "https://example.com/m?lot=20240101&serial=46260789",
    "https://example.com/meters/46260789",
    '{"lot":"20240101","serial":"46260789"}',
    "(01)04012345678901(21)46260789",
  ])("finds the serial in %s", (payload) => {
    expect(listSerials({ lines: ["88776655"], barcodes: [payload] })[0]).toBe("46260789");
  });

  it("matches an expected serial that keeps the AEP code's zeros", () => {
    expect(listSerials({ barcodes: ["1NG00060139900000"], expectedSerial: "00601399" })[0]).toBe(
      "00601399",
    );
  });

  it("offers a serial once when it is both printed and encoded", () => {
    expect(listSerials({ lines: ["46260789"], barcodes: ["46260789"] })).toEqual(["46260789"]);
  });
});

describe("expected serial", () => {
  it("comes first and is marked, ignoring case and spaces", () => {
    const [first] = rankSerialCandidates({
      lines: ["Nr. 88776655", "AB601399"],
      expectedSerial: "ab 601 399",
    });
    expect(first).toEqual({ serial: "AB601399", match: "expected", lookAlike: null });
  });

  it("is found across two lines", () => {
    expect(
      listSerials({ lines: ["1 EBZ01", "0050 7409"], expectedSerial: "1EBZ0100507409" })[0],
    ).toBe("1EBZ0100507409");
  });

  it("needs confirmation for look-alike characters, with the text as read second", () => {
    expect(rankSerialCandidates({ lines: ["5O6DS123456"], expectedSerial: "S06DS123456" })).toEqual(
      [
        {
          serial: "S06DS123456",
          match: "expected",
          lookAlike: { textAsRead: "5O6DS123456", differingIndexes: [0, 1] },
        },
        { serial: "5O6DS123456", match: null, lookAlike: null },
      ],
    );
  });

  it("gives indexes in the expected serial when a hyphen was not read", () => {
    const [first] = rankSerialCandidates({ lines: ["12153330B"], expectedSerial: "12-1533308" });
    expect(first?.lookAlike?.differingIndexes).toEqual([9]);
  });

  it.each(["46260788", "462607891", "4626078"])("is not offered for %s", (line) => {
    expect(listSerials({ lines: [line], expectedSerial: "46260789" })).toEqual([line]);
  });

  it("is not offered for a look-alike that is exactly another job's serial", () => {
    expect(
      listSerials({ lines: ["B6260789"], expectedSerial: "86260789", knownSerials: ["B6260789"] }),
    ).toEqual(["B6260789"]);
  });
});

describe("known serials", () => {
  it("follow the expected serial and precede the rest", () => {
    const candidates = rankSerialCandidates({
      lines: ["Nr. 88776655", "601399", "46260789"],
      expectedSerial: "46260789",
      knownSerials: ["601399", "777777"],
    });
    expect(candidates.map(({ match }) => match)).toEqual(["expected", "known", null]);
  });

  it("need confirmation for look-alike characters", () => {
    const [first] = rankSerialCandidates({ lines: ["6O1399"], knownSerials: ["601399"] });
    expect(first).toMatchObject({
      serial: "601399",
      match: "known",
      lookAlike: { differingIndexes: [1] },
    });
  });
});
