import { listWeekDates, MAX_ROUTE_JOB_COUNT } from "@meterway/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAppSelector } from "../../../../connected/runtime";
import { useFormatters } from "../../../../shared/format";
import { Card, DateField, FormField, FormTextField, SelectField } from "../../../../shared/ui";
import { selectCrews, selectToday } from "../../../../store";
import type { AutoPlanForm } from "../../hooks/autoPlan/useAutoPlanForm";
import { formatContractName } from "../../hooks/contracts/formatContractName";
import { selectOpenContracts } from "../../selectors/company";
import { MIN_DATE_FIELD_WIDTH, WrappingColumns } from "../WrappingColumns";
import { ChipsField } from "./ChipsField";

interface AutoPlanFieldsProps {
  control: AutoPlanForm["control"];
}

export function AutoPlanFields({ control }: AutoPlanFieldsProps): ReactElement {
  const { t } = useTranslation("autoPlan");
  const { formatDate } = useFormatters();
  const today = useAppSelector(selectToday);
  const crews = useAppSelector(selectCrews);
  const contracts = useAppSelector(selectOpenContracts);
  const contractOptions = [
    { value: null, label: t("form.allContracts") },
    ...contracts.map((contract) => ({ value: contract.id, label: formatContractName(contract) })),
  ];
  const crewOptions = crews.map(({ id, name }) => ({ value: id, label: name }));
  const weekdayOptions = listWeekDates(today).map((date, index) => ({
    value: index + 1,
    label: formatDate(date, "weekdayShort"),
  }));

  return (
    <>
      <Card>
        <FormField
          control={control}
          name="contractId"
          render={(binding) => (
            <SelectField
              {...binding}
              label={t("form.contract")}
              icon="work"
              options={contractOptions}
            />
          )}
        />
        <FormField
          control={control}
          name="crewIds"
          render={(binding) => (
            <ChipsField
              {...binding}
              label={t("form.crews")}
              allLabel={t("form.allCrews")}
              options={crewOptions}
            />
          )}
        />
        <FormTextField
          control={control}
          name="jobsPerDay"
          label={t("form.jobsPerDay")}
          hint={t("form.jobsPerDayHint")}
          inputMode="numeric"
          maxLength={String(MAX_ROUTE_JOB_COUNT).length}
          selectTextOnFocus
        />
      </Card>
      <Card>
        <WrappingColumns minColumnWidth={MIN_DATE_FIELD_WIDTH}>
          <FormField
            control={control}
            name="from"
            render={(binding) => (
              <DateField {...binding} label={t("form.firstDay")} today={today} minDate={today} />
            )}
          />
          <FormField
            control={control}
            name="to"
            render={(binding) => (
              <DateField {...binding} label={t("form.lastDay")} today={today} minDate={today} />
            )}
          />
        </WrappingColumns>
        <FormField
          control={control}
          name="weekdays"
          render={(binding) => (
            <ChipsField {...binding} label={t("form.weekdays")} options={weekdayOptions} />
          )}
        />
      </Card>
    </>
  );
}
