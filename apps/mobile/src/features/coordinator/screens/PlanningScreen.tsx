import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { useAppSelector } from "../../../connected/runtime";
import type { OfficeTabRoutes } from "../../../shared/navigation";
import { selectJobs, selectToday } from "../../../store";
import { EmptyPlanning } from "../components/planning/EmptyPlanning";
import { PlanningBoard } from "../components/planning/PlanningBoard";

export function PlanningScreen({
  route,
  navigation,
}: BottomTabScreenProps<OfficeTabRoutes, "PlanningTab">): ReactElement {
  const today = useAppSelector(selectToday);
  const hasJobs = useAppSelector((state) => selectJobs(state).length > 0);

  if (!hasJobs) {
    return <EmptyPlanning />;
  }
  return (
    <PlanningBoard
      date={route.params?.date ?? today}
      // Today is stored as no date, so that the board moves on at midnight.
      onDateChange={(date) => navigation.setParams({ date: date === today ? undefined : date })}
    />
  );
}
