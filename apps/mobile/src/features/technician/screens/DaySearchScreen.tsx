import { MAX_NAME_LENGTH } from "@meterway/domain";
import { useState } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState, Screen, SearchField, StackHeader } from "../../../shared/ui";
import { DayList } from "../components/day/DayList";

export function DaySearchScreen(): ReactElement {
  const { t } = useTranslation(["myDay", "common"]);
  const [query, setQuery] = useState("");
  const header = (
    <>
      <StackHeader title={t("search.title")} />
      <SearchField
        autoFocus
        placeholder={t("search.placeholder")}
        maxLength={MAX_NAME_LENGTH}
        value={query}
        onChangeText={setQuery}
      />
    </>
  );
  const emptyState = (
    <EmptyState
      icon="search-off"
      title={t("common:states.noMatches")}
      message={t("search.noMatchMessage")}
    />
  );

  return (
    <Screen body="fixed" header={header}>
      <DayList query={query} emptyState={emptyState} />
    </Screen>
  );
}
