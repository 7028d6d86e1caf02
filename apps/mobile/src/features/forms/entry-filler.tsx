import { getSignature, joinDetails, type FormField, type SingleAnswer } from '@trade-service/domain';
import Check from 'lucide-react-native/icons/check';
import { useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useServices } from '../../services/services-context.ts';
import { useBusiness } from '../../sync/account-context.ts';
import { Button } from '../../ui/buttons/button.tsx';
import { RecordHeader } from '../../ui/layout/headers.tsx';
import { Screen, ScrollBody } from '../../ui/layout/screen.tsx';
import { useOfferUndo } from '../../ui/overlays/snackbar.tsx';
import { Text } from '../../ui/text.tsx';
import { useConcurrentAction } from '../../ui/use-action.ts';
import { AnswerCard } from './answer-card.tsx';
import { EntryHeading } from './entry-heading.tsx';
import { EntryMenu } from './entry-menu.tsx';
import type { EntryDetail } from './entry-queries.ts';
import { describePreviousAnswers, hasAnswers } from './form-wording.ts';
import { PhotoAnswer } from './photo-answer.tsx';
import { SignatureAnswer } from './signature-answer.tsx';
import { useCompleteEntry } from './use-complete-entry.ts';
import { useEntryEditor } from './use-entry-editor.ts';

const SCROLL_MARGIN = 12;

export function EntryFiller(detail: EntryDetail): ReactElement {
  const { entry, job, previousEntries } = detail;
  const { timezone } = useBusiness();
  const { feedback } = useServices();
  const offerUndo = useOfferUndo();
  const editor = useEntryEditor(entry);
  const saveAnswer = useConcurrentAction(editor.saveAnswer);

  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const fieldOffsets = useRef(new Map<string, number>());
  const scrollToField = ({ id }: FormField): void =>
    scrollRef.current?.scrollTo({ y: (fieldOffsets.current.get(id) ?? 0) - SCROLL_MARGIN });
  const { completeEntry, errors } = useCompleteEntry(entry, editor, scrollToField);
  const invalidLabels = entry.fields.filter(({ id }) => errors.has(id)).map(({ label }) => label);

  // Both withdraw Undo, which could otherwise restore a removed signature below an answer that it never covered.
  function typeAnswer(field: FormField, text: string): void {
    offerUndo(null);
    editor.typeText(field, text);
  }
  function chooseAnswer({ id }: FormField, answer: SingleAnswer | null): void {
    offerUndo(null);
    feedback.playSelectionHaptic();
    saveAnswer(id, answer);
  }

  function renderFileInput(field: FormField): ReactElement {
    if (field.type === 'photo') return <PhotoAnswer entry={entry} field={field} />;
    return (
      <SignatureAnswer
        label={field.label}
        subject={joinDetails(entry.name, job.title)}
        signature={getSignature(entry.answers[field.id])}
        onChange={(signature) => editor.saveAnswer(field.id, signature)}
      />
    );
  }

  const footer = (
    <>
      {invalidLabels.length > 0 && (
        <Text variant="secondaryStrong" color="danger" role="alert" numberOfLines={3}>
          Still to answer: {joinDetails(...invalidLabels)}
        </Text>
      )}
      <Button label="Complete form" icon={Check} isBusy={completeEntry.isRunning} onPress={completeEntry.run} />
    </>
  );
  const headerActions = (
    <>
      {hasAnswers(entry) && (
        <Text variant="caption" color="textSecondary">
          {editor.hasUnsavedText ? 'Editing' : 'Saved'}
        </Text>
      )}
      <EntryMenu {...detail} editor={editor} />
    </>
  );

  return (
    <Screen header={<RecordHeader title={entry.name} trailing={headerActions} />} footer={footer}>
      <ScrollBody ref={scrollRef}>
        <EntryHeading
          detail={detail}
          badge={
            hasAnswers(entry) ? { label: 'In progress', tone: 'warning' } : { label: 'Not started', tone: 'neutral' }
          }
          note={`${Object.keys(entry.answers).length} of ${entry.fields.length} answered`}
        />
        {entry.fields.map((field) => (
          <View key={field.id} onLayout={({ nativeEvent }) => fieldOffsets.current.set(field.id, nativeEvent.layout.y)}>
            <AnswerCard
              field={field}
              answer={entry.answers[field.id]}
              typedText={editor.typedAnswers[field.id]?.text}
              previousAnswers={describePreviousAnswers(field, previousEntries, timezone)}
              error={errors.get(field.id)}
              renderFileInput={renderFileInput}
              onType={(text) => typeAnswer(field, text)}
              onAnswer={(answer) => chooseAnswer(field, answer)}
            />
          </View>
        ))}
      </ScrollBody>
    </Screen>
  );
}
