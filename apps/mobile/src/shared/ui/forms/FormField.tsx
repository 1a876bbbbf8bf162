import type { ReactElement, Ref } from "react";
import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
} from "react-hook-form";
import type { FieldHandle } from "./FieldFrame";

interface FieldBinding<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error: string | undefined;
  ref: Ref<FieldHandle>;
}

interface FormFieldProps<Values extends FieldValues, Name extends FieldPath<Values>, Output> {
  control: Control<Values, unknown, Output>;
  name: Name;
  /** Spread `binding` on a `SelectField`, `DateField`, `SegmentedControl` or `SwitchRow`. */
  render: (binding: FieldBinding<FieldPathValue<Values, Name>>) => ReactElement;
}

export function FormField<Values extends FieldValues, Name extends FieldPath<Values>, Output>({
  control,
  name,
  render,
}: FormFieldProps<Values, Name, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return render({
    value: field.value,
    onChange: field.onChange,
    error: fieldState.error?.message,
    ref: field.ref,
  });
}
