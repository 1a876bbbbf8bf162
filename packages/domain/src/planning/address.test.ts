import { getAddressKeys, parseAddress } from "./address";
import { sortByKey } from "./sorting";

describe("parseAddress", () => {
  it.each([
    ["18 Alder Street", "Alder Street", 18, "", ""],
    ["Flat 2, 18 Alder Street", "Alder Street", 18, "", ""],
    ["Flat 2 18B  Alder Street", "Alder Street", 18, "b", ""],
    ["18 Alder Street Apt 4", "Alder Street", 18, "", ""],
    ["Rose Cottage, 18 Alder Street, Leeds LS1 4AB", "Alder Street", 18, "", "Leeds"],
    ["Suite 5, 1200 N Main St, Redlands, CA 92373", "N Main St", 1200, "", "Redlands"],
    ["12 Terrace Road", "Terrace Road", 12, "", ""],
    ["Via Roma, 12/A", "Via Roma", 12, "a", ""],
    ["Via Roma n. 12 int. 3, 37100 Verona", "Via Roma", 12, "", "Verona"],
    ["Via 4 Novembre 7", "Via 4 Novembre", 7, "", ""],
    ["Via della Scala 4", "Via della Scala", 4, "", ""],
    ["Strada Statale 16, 45", "Strada Statale 16", 45, "", ""],
    ["Hauptstraße 12a, 10115 Berlin", "Hauptstraße", 12, "a", "Berlin"],
    ["Hauptstr.12 A 10115 Berlin", "Hauptstr.", 12, "a", "Berlin"],
    ["Straße des 17. Juni 135, 10623, Berlin", "Straße des 17. Juni", 135, "", "Berlin"],
    ["12 bis rue du 8 Mai 1945, 67000 Strasbourg", "rue du 8 Mai 1945", 12, "bis", "Strasbourg"],
    ["12, rue de l'Église", "rue de l'Église", 12, "", ""],
    ["Marktplatz, 10115 Berlin", "Marktplatz", null, "", "Berlin"],
    ["", "", null, "", ""],
  ])("reads %j", (address, street, houseNumber, houseSuffix, town) => {
    expect(parseAddress(address)).toEqual({ street, houseNumber, houseSuffix, town });
  });
});

describe("getAddressKeys", () => {
  it.each([
    [["2 Alder Street", "10 Alder Street", "10a Alder Street", "1 Birch Road"]],
    [["Flat 2, 18 Alder Street", "Flat 10, 18 Alder Street", "19 Alder Street"]],
    [["12 rue Haute", "12 bis rue Haute", "12 ter rue Haute", "13 rue Haute"]],
    [["Via Roma 9, Affi", "Via Verdi 1, Affi", "Via Roma 1, Verona"]],
  ])("sorts %j naturally", (addresses) => {
    const reversed = [...addresses].reverse();
    expect(sortByKey(reversed, (address) => getAddressKeys(address).sortKey)).toEqual(addresses);
  });

  it("gives two spellings of a building one key", () => {
    expect(getAddressKeys("HAUPTSTR. 12 A").buildingKey).toBe(
      getAddressKeys("Hauptstraße 12a").buildingKey,
    );
  });
});
