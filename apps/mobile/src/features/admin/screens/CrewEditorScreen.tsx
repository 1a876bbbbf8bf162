import { buildEdit, crewFieldsSchema, MAX_NAME_LENGTH } from "@meterway/domain";
import type { CrewFields } from "@meterway/domain";
import { useState } from "react";
import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useCommandRunner } from "../../../connected/requests/useCommandRunner";
import { useAppSelector, useCommands } from "../../../connected/runtime";
import { useServices } from "../../../platform/ServicesProvider";
import type { ScreenPropsOf } from "../../../shared/navigation";
import {
  Banner,
  Button,
  Card,
  DiscardSheet,
  FormTextField,
  ItemList,
  Screen,
  SearchField,
  SectionLabel,
  StackHeader,
  useDiscardGuard,
  useSchemaForm,
  useToast,
} from "../../../shared/ui";
import { selectCrewById, selectUsers } from "../../../store";
import { MemberRow } from "../components/MemberRow";
import { filterUsers } from "../filterUsers";

const NEW_CREW: CrewFields = { name: "", memberIds: [] };
const MIN_SEARCHABLE_USER_COUNT = 8;

export function CrewEditorScreen({ navigation, route }: ScreenPropsOf<"CrewEditor">): ReactElement {
  const { t } = useTranslation(["team", "common"]);
  const { device } = useServices();
  const { submitMutations } = useCommands();
  const { showToast } = useToast();
  const runCommand = useCommandRunner();
  // The record as it was when the form opened, which the edit is compared with.
  const [crew] = useState(useAppSelector((state) => selectCrewById(state, route.params.crewId)));
  const [query, setQuery] = useState("");
  const form = useSchemaForm(crewFieldsSchema, crew ?? NEW_CREW);
  const { field: memberIds, fieldState } = useController({
    control: form.control,
    name: "memberIds",
  });
  const { discardSheetProps, allowLeaving } = useDiscardGuard(form.formState.isDirty);
  const candidates = useAppSelector(selectUsers).filter(
    ({ id, role, active }) => (role === "technician" && active) || crew?.memberIds.includes(id),
  );

  function toggleMember(userId: string): void {
    const otherIds = memberIds.value.filter((id) => id !== userId);
    memberIds.onChange(memberIds.value.includes(userId) ? otherIds : [...otherIds, userId].sort());
  }

  const submitForm = form.handleSubmit(async (fields) => {
    const entityId = crew?.id ?? device.createId();
    const change = crew ? buildEdit<CrewFields>(crew, fields) : { payload: fields };
    if (
      await runCommand(() =>
        submitMutations([{ entity: "crew", entityId, op: "upsert", ...change }]),
      )
    ) {
      showToast(t("crew.saved", { name: fields.name }));
      allowLeaving();
      navigation.goBack();
    }
  });

  return (
    <Screen
      body="fixed"
      header={<StackHeader title={crew?.name ?? t("crew.new")} />}
      actionBar={<Button label={t("common:actions.save")} onPress={submitForm} />}
    >
      <ItemList
        data={filterUsers(candidates, query)}
        keyExtractor={({ id }) => id}
        renderItem={({ item: user }) => (
          <MemberRow
            user={user}
            isMember={memberIds.value.includes(user.id)}
            onToggle={() => toggleMember(user.id)}
          />
        )}
        ListHeaderComponent={
          <>
            <Card>
              <FormTextField
                control={form.control}
                name="name"
                label={t("crew.name")}
                icon="groups"
                maxLength={MAX_NAME_LENGTH}
                autoCapitalize="words"
                autoComplete="off"
              />
            </Card>
            <SectionLabel>
              {t("crew.members", { memberCount: memberIds.value.length })}
            </SectionLabel>
            {fieldState.error?.message !== undefined && (
              <Banner tone="error" message={fieldState.error.message} />
            )}
            {candidates.length >= MIN_SEARCHABLE_USER_COUNT && (
              <SearchField placeholder={t("searchUsers")} value={query} onChangeText={setQuery} />
            )}
          </>
        }
        ListEmptyComponent={
          <Banner message={query ? t("common:states.noMatches") : t("crew.noTechnicians")} />
        }
      />
      <DiscardSheet {...discardSheetProps} />
    </Screen>
  );
}
