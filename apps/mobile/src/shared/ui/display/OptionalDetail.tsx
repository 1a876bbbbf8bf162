import type { ReactElement } from "react";
import { Divider } from "./Divider";
import { LabelledValue } from "./LabelledValue";

interface OptionalDetailProps {
  label: string;
  value: string | null;
}

/** A card's labelled value below a divider, or nothing if `value` is blank. */
export function OptionalDetail({ label, value }: OptionalDetailProps): ReactElement | null {
  return value ? (
    <>
      <Divider />
      <LabelledValue label={label} value={value} />
    </>
  ) : null;
}
