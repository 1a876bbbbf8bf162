import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAppTheme } from "../../theme";
import { TextField, type TextFieldProps } from "./TextField";

interface SearchFieldProps extends Omit<TextFieldProps, "label"> {
  /** Also the accessible name. */
  placeholder: string;
  value: string;
  onChangeText: (query: string) => void;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const clearAction: TextFieldProps["action"] = {
    icon: "close",
    label: t("fields.clearSearch"),
    onPress: () => props.onChangeText(""),
  };

  return (
    <TextField
      role="searchbox"
      label={props.placeholder}
      hideLabel
      icon="search"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      action={props.value ? clearAction : undefined}
      boxStyle={{ backgroundColor: colors.surface }}
      {...props}
    />
  );
}
