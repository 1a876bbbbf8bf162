import type { Contract } from "@meterway/domain";
import { CLIENTS } from "../clients";
import type { DemoClient } from "../clients";
import { COMPANY_CREATION_TIME } from "../DemoCalendar";
import type { DemoTime } from "../DemoCalendar";
import type { DemoRecorder } from "../DemoRecorder";
import { DEMO_LOGINS } from "../logins";
import { listJobScenarios } from "../scenarios/listJobScenarios";
import { CREW_MEMBERS, DISABLED_TECHNICIAN } from "../staff";
import { recordJob } from "./recordJob";

const PREVIOUS_PERIOD_END: DemoTime = { dayOffset: -30, minuteOfDay: 16 * 60 };

function recordContract(recorder: DemoRecorder, client: DemoClient): Contract {
  return recorder.upsertRecord(DEMO_LOGINS.admin, COMPANY_CREATION_TIME, {
    entity: "contract",
    payload: {
      clientName: client.name,
      code: client.contractCode,
      startDate: recorder.calendar.getDate(client.startDayOffset),
      endDate: recorder.calendar.getDate(client.endDayOffset),
    },
  });
}

function recordPreviousContracts(recorder: DemoRecorder): Contract[] {
  return Object.values(CLIENTS).flatMap((client) =>
    client.previousContractCode
      ? recordContract(recorder, {
          ...client,
          contractCode: client.previousContractCode,
          startDayOffset: COMPANY_CREATION_TIME.dayOffset,
          endDayOffset: PREVIOUS_PERIOD_END.dayOffset,
        })
      : [],
  );
}

export function recordCompany(recorder: DemoRecorder): void {
  for (const [name, members] of Object.entries(CREW_MEMBERS)) {
    recorder.upsertRecord(DEMO_LOGINS.admin, COMPANY_CREATION_TIME, {
      entity: "crew",
      payload: { name, memberIds: members.map((member) => recorder.getUser(member).id) },
    });
  }
  const previousContracts = recordPreviousContracts(recorder);
  for (const client of Object.values(CLIENTS)) {
    recordContract(recorder, client);
  }
  for (const [jobIndex, scenario] of listJobScenarios(recorder.calendar).entries()) {
    recordJob(recorder, scenario, jobIndex);
  }

  // Closed last, because a closed contract takes no jobs.
  for (const contract of previousContracts) {
    recorder.upsertRecord(DEMO_LOGINS.admin, PREVIOUS_PERIOD_END, {
      entity: "contract",
      entityId: contract.id,
      payload: { status: "closed" },
    });
  }
  recorder.upsertRecord(DEMO_LOGINS.admin, PREVIOUS_PERIOD_END, {
    entity: "user",
    entityId: recorder.getUser(DISABLED_TECHNICIAN).id,
    payload: { active: false },
  });
}
