import { buildLogin, DEMO_LOGINS } from "./logins";
import type { DemoLogin } from "./logins";

export const CREW_NAMES = ["North", "Harbour", "South", "Old Town"] as const;

export type CrewName = (typeof CREW_NAMES)[number];

/** The lead writes the crew's reports. */
export const CREW_MEMBERS: Record<CrewName, [lead: DemoLogin, ...others: DemoLogin[]]> = {
  North: [DEMO_LOGINS.technician],
  Harbour: [buildLogin("Luca Moretti", "technician"), buildLogin("Mia Sato", "technician")],
  South: [buildLogin("Dev Kapoor", "technician"), buildLogin("Sofia Lindqvist", "technician")],
  "Old Town": [buildLogin("Omar Haddad", "technician"), buildLogin("Tomas Berger", "technician")],
};

export const SECOND_COORDINATOR = buildLogin("Priya Nair", "coordinator");
export const DISABLED_TECHNICIAN = buildLogin("Eva Novak", "technician");

export const STAFF = [
  ...new Set([...Object.values(DEMO_LOGINS), ...Object.values(CREW_MEMBERS).flat()]),
  SECOND_COORDINATOR,
  DISABLED_TECHNICIAN,
];
