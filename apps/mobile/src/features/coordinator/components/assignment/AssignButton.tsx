import type { Job } from "@meterway/domain";
import { useState } from "react";
import type { ReactElement } from "react";
import { Button } from "../../../../shared/ui";
import type { ButtonVariant } from "../../../../shared/ui";
import { AssignSheet } from "./AssignSheet";

interface AssignButtonProps {
  label: string;
  jobs: readonly Job[];
  variant?: ButtonVariant;
}

/** Opens `AssignSheet` for `jobs`. */
export function AssignButton({ label, jobs, variant }: AssignButtonProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button variant={variant} label={label} onPress={() => setIsOpen(true)} />
      <AssignSheet visible={isOpen} jobs={jobs} onClose={() => setIsOpen(false)} />
    </>
  );
}
