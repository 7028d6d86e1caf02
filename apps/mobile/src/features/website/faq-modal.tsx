import { faqSchema, type Faq } from '@trade-service/domain';
import { isEqual } from 'es-toolkit/predicate';
import type { ReactElement } from 'react';
import { TextButton } from '../../ui/buttons/text-button.tsx';
import { FormTextField } from '../../ui/forms/form-fields.tsx';
import { FormModal } from '../../ui/forms/form-screen.tsx';
import { useAction } from '../../ui/use-action.ts';
import { useBackedUpForm } from '../edit-backups/use-backed-up-form.ts';
import { useRemoveListItem } from './use-remove-list-item.ts';
import { useEditWebsite } from './use-website.ts';

interface FaqModalProps {
  /** Null adds a question. */
  faq: Faq | null;
  onClose: () => void;
}

export function FaqModal({ faq, onClose }: FaqModalProps): ReactElement {
  const editWebsite = useEditWebsite();
  const removeListItem = useRemoveListItem();
  const form = useBackedUpForm({
    backupKey: `website question ${faq?.question ?? ''}`,
    schema: faqSchema,
    defaultValues: faq ?? { question: '', answer: '' },
  });

  // If another device has changed the question meanwhile, both versions are kept.
  const saveFaq = (editedFaq: Faq): Promise<void> =>
    editWebsite(({ faqs }) => {
      const editedIndex = faqs.findIndex((item) => isEqual(item, faq));
      if (editedIndex === -1) return { faqs: [...faqs, editedFaq] };
      return { faqs: faqs.map((item, index) => (index === editedIndex ? editedFaq : item)) };
    });
  const removeFaq = useAction(async (removedFaq: Faq) => {
    await removeListItem('faqs', removedFaq, 'Question removed');
    onClose();
  });

  return (
    <FormModal
      title={faq ? 'Edit question' : 'New question'}
      submitLabel="Save"
      form={form}
      onSubmit={saveFaq}
      onClose={onClose}
    >
      <FormTextField control={form.control} name="question" label="Question" kind="sentence" autoFocus={!faq} />
      <FormTextField control={form.control} name="answer" label="Answer" kind="article" />
      {faq && <TextButton label="Remove question" color="danger" onPress={() => removeFaq.run(faq)} />}
    </FormModal>
  );
}
