import type { Role } from "@meterway/domain";

export interface DemoLogin {
  displayName: string;
  email: string;
  password: string;
  role: Role;
}

export const DEMO_PASSWORD = "meterway-demo";

export function buildLogin(displayName: string, role: Role): DemoLogin {
  const email = `${displayName.replace(/ .*/, "").toLowerCase()}@example.com`;
  return { displayName, email, password: DEMO_PASSWORD, role };
}

export const DEMO_LOGINS = {
  technician: buildLogin("Ana Ruiz", "technician"),
  coordinator: buildLogin("Ben Okafor", "coordinator"),
  admin: buildLogin("Clara Weiss", "admin"),
  technicianWithoutJobs: buildLogin("Noah Fischer", "technician"),
};
