import { MIN_PASSWORD_LENGTH, passwordUpdateRequestSchema } from "@meterway/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useCommandRunner } from "../../../connected/requests/useCommandRunner";
import { useAppSelector, useCommands } from "../../../connected/runtime";
import type { ScreenPropsOf } from "../../../shared/navigation";
import {
  AppText,
  Banner,
  Button,
  Card,
  DiscardSheet,
  FormTextField,
  Screen,
  StackHeader,
  useDiscardGuard,
  useSchemaForm,
  useToast,
} from "../../../shared/ui";
import { selectCurrentUser, selectIsOffline } from "../../../store";

export function PasswordUpdateScreen({
  navigation,
}: ScreenPropsOf<"PasswordUpdate">): ReactElement {
  const { t } = useTranslation(["settings", "common"]);
  const { showToast } = useToast();
  const { updatePassword } = useCommands();
  const runCommand = useCommandRunner();
  const { email } = useAppSelector(selectCurrentUser);
  const isOffline = useAppSelector(selectIsOffline);
  const form = useSchemaForm(passwordUpdateRequestSchema, { currentPassword: "", newPassword: "" });
  const { discardSheetProps, allowLeaving } = useDiscardGuard(form.formState.isDirty);

  const submitForm = form.handleSubmit(async (passwords) => {
    const isSaved = await runCommand(() => updatePassword(passwords), {
      wrong_current_password: (message) =>
        form.setError("currentPassword", { message }, { shouldFocus: true }),
    });
    if (isSaved) {
      showToast(t("password.saved"));
      allowLeaving();
      navigation.goBack();
    }
  });

  return (
    <Screen
      header={<StackHeader title={t("password.title")} subtitle={email} />}
      actionBar={<Button label={t("password.save")} onPress={submitForm} />}
    >
      {isOffline && (
        <Banner tone="info" icon="cloud-off" message={t("common:offline.needsConnection")} />
      )}
      <Card>
        <FormTextField
          secureTextEntry
          control={form.control}
          name="currentPassword"
          label={t("password.current")}
          icon="lock-outline"
          autoComplete="current-password"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus("newPassword")}
        />
        <FormTextField
          secureTextEntry
          control={form.control}
          name="newPassword"
          label={t("password.new")}
          hint={t("password.hint", { minimum: MIN_PASSWORD_LENGTH })}
          icon="lock-reset"
          autoComplete="new-password"
        />
      </Card>
      <AppText variant="secondary" align="center">
        {t("password.otherPhones")}
      </AppText>
      <DiscardSheet {...discardSheetProps} />
    </Screen>
  );
}
