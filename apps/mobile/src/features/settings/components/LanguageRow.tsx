import { useState } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useCommandRunner } from "../../../connected/requests/useCommandRunner";
import { useLanguage, useRuntime } from "../../../connected/runtime";
import { LANGUAGE_NAMES, LANGUAGES } from "../../../shared/i18n";
import { IconTile, ListRow, OptionSheet } from "../../../shared/ui";

const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

export function LanguageRow(): ReactElement {
  const { t } = useTranslation("settings");
  const language = useLanguage();
  const { setLanguage } = useRuntime();
  const runCommand = useCommandRunner();
  const [isChoosing, setIsChoosing] = useState(false);

  return (
    <>
      <ListRow
        chevron
        title={t("language")}
        subtitle={LANGUAGE_NAMES[language]}
        leading={<IconTile icon="translate" tone="primary" />}
        onPress={() => setIsChoosing(true)}
      />
      <OptionSheet
        visible={isChoosing}
        title={t("language")}
        options={LANGUAGE_OPTIONS}
        value={language}
        onSelect={(newLanguage) => void runCommand(() => setLanguage(newLanguage))}
        onClose={() => setIsChoosing(false)}
      />
    </>
  );
}
