import { joinDetails, type FormAnswer, type FormField, type SingleAnswer } from '@trade-service/domain';
import { radii, spacing } from '@trade-service/theme';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Field } from '../../ui/inputs/field.tsx';
import { TextField } from '../../ui/inputs/text-field.tsx';
import { createStyles } from '../../ui/theme.ts';
import { CheckboxAnswer, YesNoAnswer } from './choice-answers.tsx';
import { NumberAnswer } from './number-answer.tsx';

export interface AnswerCardProps {
  field: FormField;
  answer: FormAnswer | undefined;
  /** What is being typed, which is shown in place of `answer`. */
  typedText?: string;
  previousAnswers?: string | null;
  error?: string;
  onAnswer: (answer: SingleAnswer | null) => void;
  onType: (text: string) => void;
  /** Renders the control of a photo or signature field, which stores files and so differs in a preview. */
  renderFileInput: (field: FormField) => ReactElement;
}

export function AnswerCard(props: AnswerCardProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, props.error !== undefined && styles.invalidCard]}>
      <AnswerInput {...props} />
    </View>
  );
}

function AnswerInput({
  field,
  answer,
  typedText,
  previousAnswers,
  error,
  onAnswer,
  onType,
  renderFileInput,
}: AnswerCardProps): ReactElement {
  const { label, type, isRequired } = field;
  const fieldProps = { label, error, hint: joinDetails(isRequired && 'Required', previousAnswers) || undefined };
  const text = typedText ?? (typeof answer === 'string' || typeof answer === 'number' ? String(answer) : '');

  switch (type) {
    case 'checkbox':
      return (
        <CheckboxAnswer
          {...fieldProps}
          isChecked={answer === true}
          onChange={(isChecked) => onAnswer(isChecked || null)}
        />
      );
    case 'yes_no':
      return <YesNoAnswer {...fieldProps} value={typeof answer === 'boolean' ? answer : null} onChange={onAnswer} />;
    case 'text':
      return (
        <TextField {...fieldProps} kind="paragraph" placeholder="Type your answer" value={text} onChangeText={onType} />
      );
    case 'number':
      return <NumberAnswer {...fieldProps} text={text} onChangeText={onType} />;
    case 'photo':
    case 'signature':
      return (
        <Field {...fieldProps} hint={answer === undefined ? fieldProps.hint : undefined}>
          {renderFileInput(field)}
        </Field>
      );
  }
}

const useStyles = createStyles((colors) => ({
  card: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
    borderWidth: 1.5,
    borderColor: colors.surface,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  invalidCard: { borderColor: colors.danger },
}));
