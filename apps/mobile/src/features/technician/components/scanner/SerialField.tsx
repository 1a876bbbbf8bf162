import { MAX_LABEL_LENGTH } from "@meterway/domain";
import type { ReactElement } from "react";
import { TextField } from "../../../../shared/ui";
import type { TextFieldProps } from "../../../../shared/ui";

export function SerialField(props: TextFieldProps): ReactElement {
  return (
    <TextField
      textVariant="monoSmall"
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      returnKeyType="done"
      maxLength={MAX_LABEL_LENGTH}
      {...props}
    />
  );
}
