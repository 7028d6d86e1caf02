import type { FormAnswers, FormDefinition, FormField, SingleAnswer } from '@trade-service/domain';
import { omit } from 'es-toolkit/object';
import Eye from 'lucide-react-native/icons/eye';
import { useState, type ReactElement } from 'react';
import { useServices } from '../../services/services-context.ts';
import { EditorHeader } from '../../ui/layout/headers.tsx';
import { Screen, ScrollBody } from '../../ui/layout/screen.tsx';
import { Notice } from '../../ui/notice.tsx';
import { PageModal } from '../../ui/overlays/page-modal.tsx';
import { Text } from '../../ui/text.tsx';
import { AnswerCard } from './answer-card.tsx';
import { fieldTypes } from './field-types.ts';
import { FilePrompt } from './file-prompt.tsx';

/** Shows a template as it will be filled in. Answers last until it closes. */
export function PreviewModal({
  definition,
  onClose,
}: {
  definition: FormDefinition;
  onClose: () => void;
}): ReactElement {
  const { feedback } = useServices();
  const [answers, setAnswers] = useState<FormAnswers>({});
  const setAnswer = ({ id }: FormField, answer: SingleAnswer | null): void =>
    setAnswers(answer === null ? omit(answers, [id]) : { ...answers, [id]: answer });
  const renderFilePrompt = ({ type }: FormField): ReactElement => (
    <FilePrompt
      label={type === 'photo' ? 'Add photos' : 'Tap to sign'}
      icon={fieldTypes[type].icon}
      onPress={() => feedback.showToast('Photos and signatures work once the form is on a job', 'success')}
    />
  );

  return (
    <PageModal onRequestClose={onClose}>
      <Screen header={<EditorHeader title="Preview" closeLabel="Close" onClose={onClose} />}>
        <ScrollBody>
          <Text variant="title" role="heading">
            {definition.name.trim() || 'Untitled form'}
          </Text>
          <Notice tone="info" icon={Eye} title="Try it out" detail="Nothing here is saved" />
          {definition.fields.map((field) => (
            <AnswerCard
              key={field.id}
              field={field}
              answer={answers[field.id]}
              onAnswer={(answer) => setAnswer(field, answer)}
              onType={(text) => setAnswer(field, text)}
              renderFileInput={renderFilePrompt}
            />
          ))}
        </ScrollBody>
      </Screen>
    </PageModal>
  );
}
