import type { Crew } from "@meterway/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAppSelector } from "../../../connected/runtime";
import { useAppNavigation } from "../../../shared/navigation";
import { Chip, EmptyState, IconTile, ItemList, ListRow } from "../../../shared/ui";
import { selectCrews, selectUsers } from "../../../store";

export function CrewList(): ReactElement {
  const { t } = useTranslation("team");
  const navigation = useAppNavigation();
  const crews = useAppSelector(selectCrews);
  const users = useAppSelector(selectUsers);

  function renderCrew({ item: crew }: { item: Crew }): ReactElement {
    const members = users.filter(
      ({ id, role, active }) => crew.memberIds.includes(id) && role === "technician" && active,
    );
    return (
      <ListRow
        title={crew.name}
        subtitle={members.map(({ displayName }) => displayName).join(", ") || t("crew.noMembers")}
        leading={<IconTile icon="groups" tone="primary" />}
        trailing={<Chip label={t("people", { count: members.length })} />}
        onPress={() => navigation.navigate("CrewEditor", { crewId: crew.id })}
      />
    );
  }

  return (
    <ItemList
      data={crews}
      keyExtractor={({ id }) => id}
      renderItem={renderCrew}
      ListEmptyComponent={
        <EmptyState
          icon="groups"
          title={t("firstCrew.title")}
          message={t("firstCrew.message")}
          action={{
            label: t("firstCrew.action"),
            icon: "add",
            onPress: () => navigation.navigate("CrewEditor", {}),
          }}
        />
      }
    />
  );
}
