import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "../display/Card";
import { AppText } from "../primitives/AppText";
import { Row } from "../primitives/Row";

interface HeaderCardProps {
  eyebrow?: string;
  title: string;
  /** Icon buttons or a chip. They wrap below the title when they do not fit beside it. */
  actions?: ReactNode;
  children?: ReactNode;
}

export function HeaderCard({ eyebrow, title, actions, children }: HeaderCardProps): ReactElement {
  return (
    <Card>
      <Row wrap>
        <View style={styles.titles}>
          {eyebrow ? <AppText variant="eyebrow">{eyebrow}</AppText> : null}
          <AppText variant="title" role="heading">
            {title}
          </AppText>
        </View>
        {actions ? <Row>{actions}</Row> : null}
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  titles: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
});
