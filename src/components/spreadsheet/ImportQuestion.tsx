import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Formatter } from '@/domain/formatter';
import type { DateOrder, DecimalSeparator } from '@/domain/input/localeConventions';
import { useFormatter } from '@/hooks/useFormatter';
import type { CsvQuestion } from '@/validations/csv/csvResult';
import type { InputConventions } from '@/validations/supply';

import { RadioRow } from '../form/RadioRow';
import { DetailScreen } from '../layout/DetailScreen';
import { Button } from '../ui/Button';
import { CardList } from '../ui/CardList';
import { Typography } from '../ui/Typography';

const CONVENTION_LABELS: Record<DateOrder | DecimalSeparator, string> = {
  DMY: 'The day comes first',
  MDY: 'The month comes first',
  YMD: 'The year comes first',
  '.': 'Decimals follow a point',
  ',': 'Decimals follow a comma',
};

interface AnswerOption {
  title: string;
  subtitle: string;
  answer: InputConventions;
}

function listOptions(question: CsvQuestion, formatter: Formatter): AnswerOption[] {
  return question.option === 'dateOrder'
    ? question.choices.map(({ convention, value }) => ({
        title: formatter.formatDate(value),
        subtitle: CONVENTION_LABELS[convention],
        answer: { dateOrder: convention },
      }))
    : question.choices.map(({ convention, value }) => ({
        title: formatter.formatInput(value),
        subtitle: CONVENTION_LABELS[convention],
        answer: { decimalSeparator: convention },
      }));
}

interface ImportQuestionProps {
  question: CsvQuestion;
  isBusy: boolean;
  onAnswer: (answer: InputConventions) => void;
  onCancel: () => void;
}

export function ImportQuestion({
  question,
  isBusy,
  onAnswer,
  onCancel,
}: ImportQuestionProps): ReactElement {
  const options = listOptions(question, useFormatter());
  const [selectedIndex, setSelectedIndex] = useState(-1);
  const selectedOption = options[selectedIndex];
  const noun = question.option === 'dateOrder' ? 'date' : 'number';
  const title = `Which ${noun} is “${question.example}”?`;

  return (
    <DetailScreen
      title="Import supplies"
      onBack={onCancel}
      footer={
        <Button
          label="Continue"
          isDisabled={!selectedOption}
          isBusy={isBusy}
          onPress={() => selectedOption && onAnswer(selectedOption.answer)}
        />
      }
    >
      <Typography role="heading" variant="heading">
        {title}
      </Typography>
      <Typography isSecondary>
        It is in row {question.rowNumber}. Your answer applies to every {noun} in the file.
      </Typography>
      <View role="radiogroup" aria-label={title}>
        <CardList>
          {options.map((option, index) => (
            <RadioRow
              key={option.subtitle}
              title={option.title}
              subtitle={option.subtitle}
              isSelected={index === selectedIndex}
              onSelect={() => setSelectedIndex(index)}
            />
          ))}
        </CardList>
      </View>
    </DetailScreen>
  );
}
