export type Utility = "water" | "gas" | "power";

export interface DemoClient {
  name: string;
  contractCode: string;
  startDayOffset: number;
  endDayOffset: number;
  /** The closed contract that holds the earlier quarterly visits. */
  previousContractCode?: string;
  serialLetters: string;
  supplyPointPrefix: string;
  registers: string[];
  unit: string;
  quarterlyConsumption: number;
}

/** The periods put Northgate Gas behind schedule and the others on track. */
export const CLIENTS: Record<Utility, DemoClient> = {
  water: {
    name: "Riverside Water",
    contractCode: "RW-READ-7",
    startDayOffset: -12,
    endDayOffset: 82,
    previousContractCode: "RW-READ-6",
    serialLetters: "WM",
    supplyPointPrefix: "RW-",
    registers: [""],
    unit: "m³",
    quarterlyConsumption: 42,
  },
  gas: {
    name: "Northgate Gas",
    contractCode: "NG-REPL-4",
    startDayOffset: -18,
    endDayOffset: 14,
    serialLetters: "GM",
    supplyPointPrefix: "05260000",
    registers: [""],
    unit: "m³",
    quarterlyConsumption: 210,
  },
  power: {
    name: "Harbour Power",
    contractCode: "HP-INSP-2",
    startDayOffset: -10,
    endDayOffset: 21,
    previousContractCode: "HP-INSP-1",
    serialLetters: "EM",
    supplyPointPrefix: "IT001E04",
    registers: ["Day", "Night"],
    unit: "kWh",
    quarterlyConsumption: 380,
  },
};
