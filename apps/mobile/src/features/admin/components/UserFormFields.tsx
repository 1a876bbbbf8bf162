import { MAX_EMAIL_LENGTH, MAX_NAME_LENGTH, ROLES } from "@meterway/domain";
import type { UserFields } from "@meterway/domain";
import type { ReactElement } from "react";
import type { UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormField, FormTextField, SelectField } from "../../../shared/ui";

interface UserFormFieldsProps {
  form: UseFormReturn<UserFields, unknown, UserFields>;
}

export function UserFormFields({ form: { control, setFocus } }: UserFormFieldsProps): ReactElement {
  const { t } = useTranslation(["team", "common"]);
  const roleOptions = ROLES.map((role) => ({
    value: role,
    label: t(`common:role.${role}`),
    description: t(`user.roleDescription.${role}`),
  }));

  // Autofill is off, since it would offer the admin's own details.
  return (
    <>
      <FormTextField
        control={control}
        name="displayName"
        label={t("user.name")}
        icon="person-outline"
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        autoComplete="off"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("email")}
      />
      <FormTextField
        control={control}
        name="email"
        label={t("user.email")}
        icon="mail-outline"
        maxLength={MAX_EMAIL_LENGTH}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
      <FormField
        control={control}
        name="role"
        render={(binding) => (
          <SelectField
            {...binding}
            label={t("user.role")}
            icon="work-outline"
            options={roleOptions}
          />
        )}
      />
    </>
  );
}
