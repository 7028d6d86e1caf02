import { zodResolver } from '@hookform/resolvers/zod';
import {
  errorWording,
  getErrorCode,
  slugifyText,
  slugRequestSchema,
  suggestSlug,
  WEBSITE_PATH,
} from '@trade-service/domain';
import Signpost from 'lucide-react-native/icons/signpost';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useServices } from '../../services/services-context.ts';
import { useAccount, useBusiness } from '../../sync/account-context.ts';
import { FormTextField } from '../../ui/forms/form-fields.tsx';
import { FormModal } from '../../ui/forms/form-screen.tsx';
import { IconTile } from '../../ui/icon-tile.tsx';
import { Card } from '../../ui/lists/card.tsx';
import { Row } from '../../ui/lists/row.tsx';
import { ConnectionNotice } from '../sync-status/connection-notice.tsx';
import { changeSlug } from './website-commands.ts';
import { formatUrl } from './website-wording.ts';

export function SlugModal({ slug, onClose }: { slug: string; onClose: () => void }): ReactElement {
  const { serverUrl } = useServices();
  const account = useAccount();
  const suggestedSlug = suggestSlug(useBusiness().name);
  const form = useForm({ resolver: zodResolver(slugRequestSchema), defaultValues: { requestedSlug: slug } });
  const typedSlug = slugifyText(useWatch({ control: form.control, name: 'requestedSlug' }));

  async function saveSlug({ requestedSlug }: { requestedSlug: string }): Promise<void> {
    try {
      await changeSlug(account, requestedSlug);
    } catch (error) {
      if (getErrorCode(error) !== 'slug_taken') throw error;
      form.setError('requestedSlug', { message: errorWording.slug_taken });
    }
  }

  return (
    <FormModal title="Web address" submitLabel="Save address" form={form} onSubmit={saveSlug} onClose={onClose}>
      <ConnectionNotice />
      <FormTextField
        control={form.control}
        name="requestedSlug"
        label="End of the address"
        kind="url"
        hint={formatUrl(`${serverUrl}${WEBSITE_PATH}/${typedSlug}`)}
      />
      <Card>
        {!typedSlug.startsWith(suggestedSlug) && (
          <Row
            leading={<IconTile icon={Store} tone="success" />}
            title="Use my business name"
            subtitle={suggestedSlug}
            lineCount={0}
            onPress={() => form.setValue('requestedSlug', suggestedSlug, { shouldDirty: true, shouldValidate: true })}
          />
        )}
        <Row
          leading={<IconTile icon={Signpost} tone="info" />}
          title="Old links keep working"
          subtitle="Anyone who uses your old address is taken to the new one."
          lineCount={0}
        />
      </Card>
    </FormModal>
  );
}
