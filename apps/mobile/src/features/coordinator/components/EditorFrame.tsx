import type { ReactElement, ReactNode } from "react";
import { Banner, Button, DiscardSheet, Screen, StackHeader } from "../../../shared/ui";
import type { EditorState } from "../hooks/useEditorExit";

interface EditorFrameProps {
  title: string;
  subtitle?: string;
  submitLabel: string;
  editor: EditorState;
  children: ReactNode;
}

/** The screen around the job, site and contract forms. */
export function EditorFrame({
  title,
  subtitle,
  submitLabel,
  editor: { errorMessage, discardSheetProps, submitForm },
  children,
}: EditorFrameProps): ReactElement {
  return (
    <Screen
      header={<StackHeader title={title} subtitle={subtitle} />}
      actionBar={
        <>
          {errorMessage ? <Banner tone="error" message={errorMessage} /> : null}
          <Button icon="check" label={submitLabel} onPress={submitForm} />
        </>
      }
    >
      {children}
      <DiscardSheet {...discardSheetProps} />
    </Screen>
  );
}
