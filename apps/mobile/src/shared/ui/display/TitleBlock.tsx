import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { TextVariant, Tone } from "../../theme";
import { AppText } from "../primitives/AppText";

export interface TitleBlockProps {
  title: string;
  subtitle?: string;
  titleVariant?: TextVariant;
  titleTone?: Tone;
  /** By default the title wraps without limit. */
  titleLineCount?: number;
}

/** A title over a muted subtitle, filling the free width of a row. */
export function TitleBlock({
  title,
  subtitle,
  titleVariant = "rowTitle",
  titleTone,
  titleLineCount,
}: TitleBlockProps): ReactElement {
  return (
    <View style={styles.block}>
      <AppText variant={titleVariant} tone={titleTone} numberOfLines={titleLineCount}>
        {title}
      </AppText>
      {subtitle ? <AppText variant="secondary">{subtitle}</AppText> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { flex: 1 },
});
