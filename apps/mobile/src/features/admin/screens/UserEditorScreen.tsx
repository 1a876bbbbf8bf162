import { buildEdit, userFieldsSchema } from "@meterway/domain";
import type { TemporaryPasswordResponse, User, UserFields } from "@meterway/domain";
import { useState } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useCommandRunner } from "../../../connected/requests/useCommandRunner";
import { useApiClient, useAppSelector, useCommands } from "../../../connected/runtime";
import type { ScreenPropsOf } from "../../../shared/navigation";
import {
  Banner,
  Button,
  Card,
  DiscardSheet,
  FormField,
  Screen,
  StackHeader,
  SwitchRow,
  useDiscardGuard,
  useSchemaForm,
  useToast,
} from "../../../shared/ui";
import { selectIsOffline, selectUserById } from "../../../store";
import { buildNewUserRequest } from "../accountRequests";
import { AccessSection } from "../components/AccessSection";
import { TemporaryPasswordSheet } from "../components/TemporaryPasswordSheet";
import { UserFormFields } from "../components/UserFormFields";

const NEW_USER: UserFields = { displayName: "", email: "", role: "technician", active: true };

export function UserEditorScreen({ navigation, route }: ScreenPropsOf<"UserEditor">): ReactElement {
  const { t } = useTranslation(["team", "common"]);
  const api = useApiClient();
  const { cacheRecords, submitMutations } = useCommands();
  const { showToast } = useToast();
  const runCommand = useCommandRunner();
  const isOffline = useAppSelector(selectIsOffline);
  // The record as it was when the form opened, which the edit is compared with.
  const [user] = useState(useAppSelector((state) => selectUserById(state, route.params.userId)));
  const [createdAccount, setCreatedAccount] = useState<TemporaryPasswordResponse | null>(null);
  const form = useSchemaForm(userFieldsSchema, user ?? NEW_USER);
  const { discardSheetProps, allowLeaving } = useDiscardGuard(form.formState.isDirty);

  function leaveScreen(): void {
    allowLeaving();
    navigation.goBack();
  }

  async function createUser(fields: UserFields): Promise<void> {
    const account = await api.request(buildNewUserRequest(fields));
    setCreatedAccount(account);
    await cacheRecords({ users: [account.user] });
  }

  async function updateUser(editedUser: User, fields: UserFields): Promise<void> {
    const edit = buildEdit<UserFields>(editedUser, fields);
    await submitMutations([{ entity: "user", entityId: editedUser.id, op: "upsert", ...edit }]);
    showToast(t("user.saved", { name: fields.displayName }));
    leaveScreen();
  }

  const submitForm = form.handleSubmit((fields) =>
    runCommand(() => (user ? updateUser(user, fields) : createUser(fields)), {
      duplicate_email: (message) => form.setError("email", { message }, { shouldFocus: true }),
      last_admin: (message) => form.setError("role", { message }),
    }),
  );

  return (
    <Screen
      header={<StackHeader title={user?.displayName ?? t("user.new")} subtitle={user?.email} />}
      actionBar={
        <Button label={user ? t("common:actions.save") : t("user.create")} onPress={submitForm} />
      }
    >
      {!user && isOffline && (
        <Banner tone="info" icon="cloud-off" message={t("user.needsConnection")} />
      )}
      <Card>
        <UserFormFields form={form} />
        {user && (
          <FormField
            control={form.control}
            name="active"
            render={({ value, onChange }) => (
              <SwitchRow
                title={t("user.active")}
                subtitle={t(value ? "user.activeOn" : "user.activeOff")}
                value={value}
                onChange={onChange}
              />
            )}
          />
        )}
      </Card>
      {user && <AccessSection user={user} />}
      {createdAccount && <TemporaryPasswordSheet account={createdAccount} onClose={leaveScreen} />}
      <DiscardSheet {...discardSheetProps} />
    </Screen>
  );
}
