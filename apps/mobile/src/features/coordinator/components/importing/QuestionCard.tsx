import type { ImportQuestion } from "@meterway/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useFormatters } from "../../../../shared/format";
import { spacing } from "../../../../shared/theme";
import { Card, IconTile, ListRow, Row, SelectField, TitleBlock } from "../../../../shared/ui";
import type { ImportAnswer } from "../../hooks/importing/importChoices";

interface QuestionCardProps {
  question: ImportQuestion;
  answer: ImportAnswer | undefined;
  onAnswer: (answer: ImportAnswer) => void;
}

export function QuestionCard({ question, answer, onAnswer }: QuestionCardProps): ReactElement {
  const { t } = useTranslation("importing");
  const { formatDate, formatReading } = useFormatters();
  const { option, rowNumber, value, choices } = question;
  const title = t(`questions.${option}.title`, { value });

  function formatPreview(preview: string): string {
    switch (option) {
      case "dateOrder":
        return formatDate(preview);
      case "decimalSeparator":
        return formatReading(Number(preview));
      case "encoding":
        return preview;
    }
  }

  const options = choices.map((choice) => ({
    value: choice.value,
    label: formatPreview(choice.preview),
    description: t(`answers.${choice.value}`),
  }));

  if (answer) {
    return (
      <Card>
        <SelectField label={title} options={options} value={answer} onChange={onAnswer} />
      </Card>
    );
  }
  return (
    <Card>
      <Row gap={spacing.md} align="flex-start">
        <IconTile icon="help-outline" tone="warning" />
        <TitleBlock title={title} subtitle={t(`questions.${option}.cause`, { rowNumber })} />
      </Row>
      <View role="radiogroup" aria-label={title} style={styles.choices}>
        {options.map((choice) => (
          <ListRow
            key={choice.value}
            variant="inset"
            title={choice.label}
            subtitle={choice.description}
            selected={false}
            selectionRole="radio"
            onPress={() => onAnswer(choice.value)}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  choices: { gap: spacing.sm },
});
