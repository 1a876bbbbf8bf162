import { useState } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAppSelector } from "../../../connected/runtime";
import { FirstSyncGate } from "../../../connected/status/FirstSyncGate";
import { joinDetails } from "../../../shared/format";
import { useAppNavigation } from "../../../shared/navigation";
import { HeaderCard, IconButton, Screen, SegmentedControl } from "../../../shared/ui";
import {
  selectCompany,
  selectCrews,
  selectHasCompletedFirstPull,
  selectUsers,
} from "../../../store";
import { CrewList } from "../components/CrewList";
import { UserList } from "../components/UserList";

const SEGMENTS = ["users", "crews"] as const;

export function TeamScreen(): ReactElement {
  const { t } = useTranslation(["team", "common"]);
  const navigation = useAppNavigation();
  const company = useAppSelector(selectCompany);
  const hasPulled = useAppSelector(selectHasCompletedFirstPull);
  const userCount = useAppSelector(selectUsers).length;
  const crewCount = useAppSelector(selectCrews).length;
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>("users");
  const showsUsers = segment === "users";
  const countsText = joinDetails(
    t("people", { count: userCount }),
    t("crews", { count: crewCount }),
  );

  return (
    <Screen
      body={hasPulled ? "fixed" : "scroll"}
      header={
        <HeaderCard
          eyebrow={hasPulled ? countsText : company.name}
          title={t("title")}
          actions={
            <>
              <IconButton
                icon="settings"
                variant="neutral"
                label={t("common:tabs.settings")}
                onPress={() => navigation.navigate("Settings")}
              />
              <IconButton
                icon="add"
                variant="primary"
                label={t(showsUsers ? "user.new" : "crew.new")}
                onPress={() => navigation.navigate(showsUsers ? "UserEditor" : "CrewEditor", {})}
              />
            </>
          }
        >
          <SegmentedControl
            options={SEGMENTS.map((value) => ({ value, label: t(`segments.${value}`) }))}
            value={segment}
            onChange={setSegment}
          />
        </HeaderCard>
      }
    >
      <FirstSyncGate>{showsUsers ? <UserList /> : <CrewList />}</FirstSyncGate>
    </Screen>
  );
}
