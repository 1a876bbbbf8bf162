import { useState } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAppSelector } from "../../../connected/runtime";
import { useAppNavigation } from "../../../shared/navigation";
import { EmptyState, ItemList, SearchField } from "../../../shared/ui";
import { selectUsers } from "../../../store";
import { filterUsers } from "../filterUsers";
import { useLastSyncTimes } from "../hooks/useLastSyncTimes";
import { UserRow } from "./UserRow";

export function UserList(): ReactElement {
  const { t } = useTranslation(["team", "common"]);
  const navigation = useAppNavigation();
  const users = useAppSelector(selectUsers);
  const { timesByUserId } = useLastSyncTimes();
  const [query, setQuery] = useState("");
  const isOnlyUser = users.length === 1;

  return (
    <ItemList
      data={filterUsers(users, query)}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <UserRow user={item} lastSyncAt={timesByUserId.get(item.id)} />}
      ListHeaderComponent={
        isOnlyUser ? null : (
          <SearchField placeholder={t("searchUsers")} value={query} onChangeText={setQuery} />
        )
      }
      ListEmptyComponent={
        <EmptyState
          icon="search-off"
          title={t("common:states.noMatches")}
          action={{ label: t("showEveryone"), onPress: () => setQuery("") }}
        />
      }
      ListFooterComponent={
        isOnlyUser ? (
          <EmptyState
            icon="person-add"
            title={t("firstUser.title")}
            message={t("firstUser.message")}
            action={{
              label: t("firstUser.action"),
              icon: "add",
              onPress: () => navigation.navigate("UserEditor", {}),
            }}
          />
        ) : null
      }
    />
  );
}
