import { signInRequestSchema } from "@meterway/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useSubmission } from "../../../connected/requests/useSubmission";
import { useRuntime } from "../../../connected/runtime";
import { Banner, Button, Card, FormTextField, useSchemaForm } from "../../../shared/ui";

export function SignInForm(): ReactElement {
  const { t } = useTranslation("auth");
  const { signIn } = useRuntime();
  const { runCommand, errorCode, errorMessage } = useSubmission();
  const form = useSchemaForm(signInRequestSchema, { email: "", password: "" });
  const { isSubmitting } = form.formState;
  const isOffline = errorCode === "network";

  function submitForm(): void {
    if (!isSubmitting) {
      void form.handleSubmit((credentials) => runCommand(() => signIn(credentials)))();
    }
  }

  return (
    <Card>
      <FormTextField
        control={form.control}
        name="email"
        label={t("email")}
        icon="mail-outline"
        inputMode="email"
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("password")}
      />
      <FormTextField
        control={form.control}
        name="password"
        label={t("password")}
        icon="lock-outline"
        secureTextEntry
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
      {errorMessage !== null && (
        <Banner
          tone="error"
          icon={isOffline ? "wifi-off" : undefined}
          message={isOffline ? t("noNetwork") : errorMessage}
        />
      )}
      <Button label={t("signIn")} loading={isSubmitting} onPress={submitForm} />
    </Card>
  );
}
