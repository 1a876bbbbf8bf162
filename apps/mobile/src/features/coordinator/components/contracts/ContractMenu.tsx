import type { Contract } from "@meterway/domain";
import { useState } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAppNavigation } from "../../../../shared/navigation";
import { IconButton, OptionSheet } from "../../../../shared/ui";
import type { Option } from "../../../../shared/ui";
import { CloseContractSheet } from "./CloseContractSheet";

type MenuAction = "edit" | "close" | "reopen";

interface ContractMenuProps {
  contract: Contract;
  onReopen: () => void;
}

export function ContractMenu({ contract, onReopen }: ContractMenuProps): ReactElement {
  const { t } = useTranslation("contracts");
  const navigation = useAppNavigation();
  const [openSheet, setOpenSheet] = useState<"menu" | "close" | null>(null);

  const options: Option<MenuAction>[] = [
    { value: "edit", label: t("actions.edit"), icon: "edit" },
    contract.status === "open"
      ? { value: "close", label: t("actions.close"), icon: "lock-outline" }
      : { value: "reopen", label: t("actions.reopen"), icon: "lock-open" },
  ];
  const handlers: Record<MenuAction, () => void> = {
    edit: () => navigation.navigate("ContractEditor", { contractId: contract.id }),
    close: () => setOpenSheet("close"),
    reopen: onReopen,
  };

  return (
    <>
      <IconButton
        icon="more-vert"
        variant="surface"
        label={t("actions.menu")}
        onPress={() => setOpenSheet("menu")}
      />
      <OptionSheet
        visible={openSheet === "menu"}
        title={contract.clientName}
        subtitle={contract.code}
        options={options}
        onSelect={(action) => handlers[action]()}
        onClose={() => setOpenSheet(null)}
      />
      {openSheet === "close" && (
        <CloseContractSheet contract={contract} onClose={() => setOpenSheet(null)} />
      )}
    </>
  );
}
