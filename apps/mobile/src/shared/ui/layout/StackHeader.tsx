import { NavigationContext } from "@react-navigation/native";
import { useContext, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { IconButton } from "../controls/IconButton";
import { AppText } from "../primitives/AppText";
import { Row } from "../primitives/Row";

interface StackHeaderProps {
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
}

export function StackHeader({ title, subtitle, trailing }: StackHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useContext(NavigationContext);

  return (
    <Row gap={10}>
      <IconButton
        icon="arrow-back"
        variant="surface"
        label={t("actions.back")}
        onPress={() => navigation?.goBack()}
      />
      <View style={styles.titles}>
        <AppText variant="heading" role="heading" numberOfLines={2}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="secondary" numberOfLines={2}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing ? <Row style={styles.trailing}>{trailing}</Row> : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1 },
  trailing: { maxWidth: "50%" },
});
