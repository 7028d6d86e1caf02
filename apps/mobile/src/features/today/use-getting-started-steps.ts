import type { Tone } from '@trade-service/theme';
import { compact } from 'es-toolkit/array';
import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import Globe from 'lucide-react-native/icons/globe';
import Landmark from 'lucide-react-native/icons/landmark';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { IconGlyph } from '../../ui/icon.tsx';
import { useCreateRecord } from '../shell/use-create-record.ts';
import type { GettingStartedProgress } from './getting-started-queries.ts';

export interface GettingStartedStep {
  isDone: boolean;
  title: string;
  subtitle: string;
  /** Replaces the title and the subtitle once the step is done. */
  doneTitle: string;
  icon: IconGlyph;
  tone: Tone;
  onPress: () => void;
}

export function useGettingStartedSteps(progress: GettingStartedProgress): GettingStartedStep[] {
  const { openNewClient, openNewQuote } = useCreateRecord();
  const { onlyClientId, draftQuoteId } = progress;

  function openFirstQuote(): void {
    if (draftQuoteId !== null) router.push(`/quotes/${draftQuoteId}`);
    else openNewQuote(onlyClientId === null ? undefined : { clientId: onlyClientId });
  }

  return compact<GettingStartedStep | false>([
    {
      isDone: progress.hasClient,
      title: 'Add your first client',
      subtitle: 'A name is enough',
      doneTitle: 'First client added',
      icon: UserPlus,
      tone: 'info',
      onPress: () => openNewClient({ shouldReturn: 'true' }),
    },
    !progress.isQuoteStepOmitted && {
      isDone: progress.hasSentQuote,
      title: 'Send your first quote',
      subtitle: draftQuoteId === null ? 'They accept it online' : 'Finish your draft',
      doneTitle: 'First quote sent',
      icon: FileText,
      tone: 'warning',
      onPress: openFirstQuote,
    },
    {
      isDone: progress.hasBankDetails,
      title: 'Add your bank details',
      subtitle: 'So clients can pay you',
      doneTitle: 'Bank details added',
      icon: Landmark,
      tone: 'success',
      onPress: () => router.push('/settings/bank'),
    },
    {
      isDone: progress.hasPublishedWebsite,
      title: 'Publish your website',
      subtitle: 'Written for your trade',
      doneTitle: 'Website published',
      icon: Globe,
      tone: 'info',
      onPress: () => router.push('/settings/website'),
    },
  ]);
}
