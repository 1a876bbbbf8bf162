import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAppSelector } from "../../../../connected/runtime";
import { useAppNavigation } from "../../../../shared/navigation";
import { Banner } from "../../../../shared/ui";
import type { Action } from "../../../../shared/ui";
import { selectCrews } from "../../../../store";
import {
  selectActiveTechnicians,
  selectIsAdmin,
  selectOpenContracts,
} from "../../selectors/company";
import { SetupStep } from "./SetupStep";

interface Step {
  name: "people" | "crew" | "contract" | "jobs";
  isDone: boolean;
  actions: Action[];
}

/** Leads a company that has no jobs yet to its first ones. */
export function SetupGuide(): ReactElement {
  const { t } = useTranslation("planning");
  const navigation = useAppNavigation();
  const isAdmin = useAppSelector(selectIsAdmin);
  const hasTechnicians = useAppSelector((state) => selectActiveTechnicians(state).length > 0);
  const hasCrews = useAppSelector((state) => selectCrews(state).length > 0);
  const [contract, ...otherContracts] = useAppSelector(selectOpenContracts);

  function openImport(): void {
    if (contract && otherContracts.length === 0) {
      navigation.navigate("JobImport", { contractId: contract.id });
    } else {
      navigation.navigate("OfficeHome", { screen: "ContractsTab" });
    }
  }

  // These keep their actions when done, because a company has several technicians and crews.
  const adminSteps: Step[] = [
    {
      name: "people",
      isDone: hasTechnicians,
      actions: [
        {
          label: t("setup.people.action"),
          icon: "person-add",
          onPress: () => navigation.navigate("UserEditor", {}),
        },
      ],
    },
    {
      name: "crew",
      isDone: hasCrews,
      actions: [
        {
          label: t("setup.crew.action"),
          icon: "group-add",
          onPress: () => navigation.navigate("CrewEditor", {}),
        },
      ],
    },
  ];
  const contractAction: Action = {
    label: t("setup.contract.action"),
    icon: "work",
    onPress: () => navigation.navigate("ContractEditor", {}),
  };
  const jobActions: Action[] = [
    { label: t("setup.jobs.action"), icon: "upload-file", onPress: openImport },
    { label: t("board.newJob"), icon: "add", onPress: () => navigation.navigate("JobEditor", {}) },
  ];
  const steps: Step[] = [
    ...(isAdmin ? adminSteps : []),
    { name: "contract", isDone: contract !== undefined, actions: contract ? [] : [contractAction] },
    { name: "jobs", isDone: false, actions: contract ? jobActions : [] },
  ];
  const currentStep = steps.find((step) => !step.isDone);

  return (
    <>
      {steps.map(({ name, ...step }, index) => (
        <SetupStep
          key={name}
          {...step}
          stepNumber={index + 1}
          title={t(`setup.${name}.title`)}
          message={t(`setup.${name}.message`)}
          isCurrent={name === currentStep?.name}
        />
      ))}
      {!isAdmin && !hasCrews && <Banner tone="info" message={t("setup.askAdmin")} />}
    </>
  );
}
