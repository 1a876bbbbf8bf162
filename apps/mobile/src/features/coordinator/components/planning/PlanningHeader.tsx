import { addCalendarDays, DAYS_PER_WEEK } from "@meterway/domain";
import type { CalendarDate } from "@meterway/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useAppSelector } from "../../../../connected/runtime";
import { WarningBanners } from "../../../../connected/status/WarningBanners";
import { useFormatters } from "../../../../shared/format";
import { useAppNavigation } from "../../../../shared/navigation";
import { spacing } from "../../../../shared/theme";
import { ChipRow, HeaderCard, IconButton, Row } from "../../../../shared/ui";
import { selectToday } from "../../../../store";
import { PlanningChips } from "./PlanningChips";
import { WeekStrip } from "./WeekStrip";

interface PlanningHeaderProps {
  date: CalendarDate;
  /** A tablet has room for the chips beside the title, and its grid has its own week strip. */
  isTablet: boolean;
  onDateChange: (date: CalendarDate) => void;
}

export function PlanningHeader({
  date,
  isTablet,
  onDateChange,
}: PlanningHeaderProps): ReactElement {
  const { t } = useTranslation(["planning", "common"]);
  const { formatDate } = useFormatters();
  const navigation = useAppNavigation();
  const today = useAppSelector(selectToday);
  const chips = <PlanningChips date={date} onDateChange={onDateChange} />;

  const actions = (
    <>
      {isTablet && chips}
      <Row gap={0}>
        <IconButton
          variant="plain"
          icon="chevron-left"
          label={t("board.previousWeek")}
          onPress={() => onDateChange(addCalendarDays(date, -DAYS_PER_WEEK))}
        />
        <IconButton
          variant="plain"
          icon="chevron-right"
          label={t("board.nextWeek")}
          onPress={() => onDateChange(addCalendarDays(date, DAYS_PER_WEEK))}
        />
      </Row>
      <IconButton
        variant="primary"
        icon="add"
        label={t("board.newJob")}
        onPress={() =>
          navigation.navigate("JobEditor", { plannedDate: date < today ? today : date })
        }
      />
    </>
  );

  return (
    <>
      <HeaderCard
        eyebrow={formatDate(date, "monthYear")}
        title={t("common:tabs.planning")}
        actions={actions}
      >
        {!isTablet && <WeekStrip date={date} onDateChange={onDateChange} style={styles.strip} />}
      </HeaderCard>
      {!isTablet && <ChipRow overflow="scroll">{chips}</ChipRow>}
      <WarningBanners />
    </>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -spacing.sm, marginBottom: -spacing.xs },
});
