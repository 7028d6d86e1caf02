import { getWebsiteUrl, hasUnpublishedChanges, type Website } from '@trade-service/domain';
import Copy from 'lucide-react-native/icons/copy';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { useServices } from '../../services/services-context.ts';
import { useAccount } from '../../sync/account-context.ts';
import { isUnreachableError } from '../../sync/api-client.ts';
import { ButtonRow } from '../../ui/buttons/button-row.tsx';
import { Button } from '../../ui/buttons/button.tsx';
import { BackHeader } from '../../ui/layout/headers.tsx';
import { Screen, ScrollBody } from '../../ui/layout/screen.tsx';
import { MoreMenu } from '../../ui/overlays/action-sheet.tsx';
import { describeFailure, useAction } from '../../ui/use-action.ts';
import { OfflineBanner } from '../sync-status/offline-banner.tsx';
import { AccentPicker } from './accent-picker.tsx';
import { ContentCard } from './content-card.tsx';
import { FaqSection } from './faq-section.tsx';
import { OptionsSection } from './options-section.tsx';
import { PhotoSection } from './photo-section.tsx';
import { SiteCard } from './site-card.tsx';
import { useCopyText } from './use-copy-text.ts';
import { createPreviewUrl, publishWebsite, unpublishWebsite } from './website-commands.ts';

export function WebsiteEditor({ website }: { website: Website }): ReactElement {
  const { serverUrl } = useServices();
  const liveUrl = website.publishedContent && getWebsiteUrl(website, serverUrl);
  const isUpToDate = liveUrl !== null && !hasUnpublishedChanges(website);

  return (
    <Screen
      header={<BackHeader title="Website" trailing={liveUrl !== null && <LiveMenu url={liveUrl} />} />}
      footer={isUpToDate ? <LiveButtons url={liveUrl} /> : <DraftButtons website={website} />}
    >
      <ScrollBody>
        <OfflineBanner />
        <SiteCard website={website} liveUrl={liveUrl} />
        <AccentPicker accent={website.accent} />
        <ContentCard website={website} />
        <PhotoSection fileIds={website.photoFileIds} />
        <FaqSection faqs={website.faqs} />
        <OptionsSection website={website} />
      </ScrollBody>
    </Screen>
  );
}

function DraftButtons({ website }: { website: Website }): ReactElement {
  const { browser, feedback } = useServices();
  const account = useAccount();
  const previewDraft = useAction(async () => browser.open(await createPreviewUrl(account, website)));
  const publishDraft = useAction(async () => {
    try {
      await publishWebsite(account, website);
    } catch (error) {
      if (!isUnreachableError(error)) throw error;
      return feedback.showToast(`${describeFailure(error)} Your draft is saved.`, 'error');
    }
    feedback.playSuccessHaptic();
    feedback.showToast('Your website is live', 'success');
  });
  return (
    <ButtonRow>
      <Button
        label="Preview"
        variant="secondary"
        icon={Eye}
        isBusy={previewDraft.isRunning}
        onPress={previewDraft.run}
      />
      <Button label="Publish" shouldGrow isBusy={publishDraft.isRunning} onPress={publishDraft.run} />
    </ButtonRow>
  );
}

function LiveButtons({ url }: { url: string }): ReactElement {
  const { browser } = useServices();
  const copyText = useCopyText();
  const openWebsite = useAction(() => browser.open(url));
  return (
    <ButtonRow>
      <Button label="Copy link" variant="secondary" icon={Copy} onPress={() => copyText(url)} />
      <Button label="View" icon={ExternalLink} shouldGrow onPress={openWebsite.run} />
    </ButtonRow>
  );
}

function LiveMenu({ url }: { url: string }): ReactElement {
  const { browser, feedback } = useServices();
  const account = useAccount();
  const copyText = useCopyText();
  const openWebsite = useAction(() => browser.open(url));
  const confirmUnpublish = useAction(async () => {
    const isConfirmed = await feedback.confirm({
      title: 'Unpublish your website?',
      message: 'Visitors will see “Page not found”. Your draft and your address are kept for when you publish again.',
      confirmLabel: 'Unpublish',
      cancelLabel: 'Cancel',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await unpublishWebsite(account);
    feedback.showToast('Website unpublished', 'success');
  });
  return (
    <MoreMenu
      title="Website"
      actions={[
        { label: 'View live website', icon: ExternalLink, onPress: openWebsite.run },
        { label: 'Copy link', icon: Copy, onPress: () => copyText(url) },
        { label: 'Unpublish', icon: EyeOff, isDestructive: true, onPress: confirmUnpublish.run },
      ]}
    />
  );
}
