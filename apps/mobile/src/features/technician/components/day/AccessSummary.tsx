import type { Site } from "@meterway/domain";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { AppText, Icon, Row } from "../../../../shared/ui";

interface AccessSummaryProps {
  site: Site;
}

/** The office's access notes and the last visit's hint, in at most two lines each. */
export function AccessSummary({ site }: AccessSummaryProps): ReactElement {
  const notes = [
    { text: site.accessNotes, icon: "key", tone: "warning" },
    { text: site.lastVisit?.accessHint, icon: "lightbulb-outline", tone: "primary" },
  ] as const;

  return (
    <>
      {notes
        .filter(({ text }) => text)
        .map(({ text, icon, tone }) => (
          <Row key={icon}>
            <Icon name={icon} size={18} tone={tone} />
            <AppText variant="label" tone={tone} numberOfLines={2} style={styles.text}>
              {text}
            </AppText>
          </Row>
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
