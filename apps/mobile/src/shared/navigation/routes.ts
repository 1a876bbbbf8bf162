import type { CalendarDate, Workday } from "@meterway/domain";
import type { NavigatorScreenParams } from "@react-navigation/native";

/** Screens that every role can open. */
export type CommonRoutes = {
  SyncStatus: undefined;
  Settings: undefined;
  PasswordUpdate: undefined;
  PhotoViewer: { mediaIds: string[]; initialIndex: number };
};

export type TechnicianTabRoutes = {
  MyDayTab: undefined;
  SyncTab: undefined;
  SettingsTab: undefined;
};

export interface SerialScan {
  target: "scannedSerial" | "installedSerial";
  serial: string;
}

export type TechnicianRoutes = {
  TechnicianHome: NavigatorScreenParams<TechnicianTabRoutes> | undefined;
  DayMap: undefined;
  DaySearch: undefined;
  JobDetail: { jobId: string };
  /** The editor enters `scan` into the draft. */
  ReportEditor: { jobId: string; scan?: SerialScan };
  ClosedReport: { reportId: string };
  Scanner: { jobId: string; target: SerialScan["target"] };
  MeterFinder: undefined;
  PhotoCapture: { jobId: string };
};

export type OfficeTabRoutes = {
  /** Without a date it shows today. */
  PlanningTab: { date?: CalendarDate } | undefined;
  MapTab: undefined;
  ReviewTab: undefined;
  ContractsTab: undefined;
  SettingsTab: undefined;
  TeamTab: undefined;
};

export type OfficeRoutes = {
  OfficeHome: NavigatorScreenParams<OfficeTabRoutes> | undefined;
  Workday: Workday;
  JobSearch: { filter?: "unassigned" | "overdue" };
  AutoPlan: { contractId?: string };
  JobOverview: { jobId: string };
  /** Without `jobId` it creates a job, for which the other parameters are defaults. */
  JobEditor: { jobId?: string; contractId?: string; plannedDate?: CalendarDate };
  SiteEditor: { siteId: string };
  SiteHistory: { siteId: string };
  /** `jobIds` are the reports to step through. `reportId` defaults to the job's current report. */
  ReportReview: { jobId: string; jobIds?: string[]; reportId?: string };
  ConflictLog: undefined;
  ContractDetail: { contractId: string };
  /** A new contract opens its detail, unless `returnsToCaller` is set. */
  ContractEditor: { contractId?: string; returnsToCaller?: boolean };
  JobImport: { contractId: string };
};

export type AdminRoutes = {
  UserEditor: { userId?: string };
  CrewEditor: { crewId?: string };
};

/** A role's navigator registers only that role's routes. */
export type AppRoutes = CommonRoutes & TechnicianRoutes & OfficeRoutes & AdminRoutes;
