import { getErrorCode, type XeroAccountsResponse, type XeroOrganisation } from '@trade-service/domain';
import { router } from 'expo-router';
import Building2 from 'lucide-react-native/icons/building-2';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Plug from 'lucide-react-native/icons/plug';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Unplug from 'lucide-react-native/icons/unplug';
import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { useAccount } from '../../sync/account-context.ts';
import type { Account } from '../../sync/account.ts';
import { IconTile } from '../../ui/icon-tile.tsx';
import { EditorHeader } from '../../ui/layout/headers.tsx';
import { Screen, ScrollBody } from '../../ui/layout/screen.tsx';
import { Card } from '../../ui/lists/card.tsx';
import { Row } from '../../ui/lists/row.tsx';
import { Section } from '../../ui/lists/section.tsx';
import { EmptyState } from '../../ui/states/empty-state.tsx';
import { Skeleton } from '../../ui/states/skeleton.tsx';
import { describeFailure } from '../../ui/use-action.ts';
import { fetchXeroAccounts, fetchXeroOrganisations } from './xero-commands.ts';
import { findXeroSummary } from './xero-queries.ts';
import { SETUP_TITLE, XeroSetupForm } from './xero-setup-form.tsx';

type SetupStep =
  | { name: 'loading' }
  | { name: 'disconnected' }
  | { name: 'failed'; message: string }
  | { name: 'wrong_currency'; hasOtherOrganisations: boolean }
  | { name: 'organisation'; organisations: XeroOrganisation[] }
  | { name: 'accounts'; organisation: XeroOrganisation; accounts: XeroAccountsResponse; isFirstSetup: boolean };

const integrationsAction = {
  label: 'Go to Integrations',
  icon: Plug,
  onPress: () => router.dismissTo('/settings/integrations'),
};

export function XeroSetupScreen(): ReactElement {
  const account = useAccount();
  const [step, setStep] = useState<SetupStep>({ name: 'loading' });
  useEffect(() => void loadStep(account, null).then(setStep), [account]);

  function showStep(organisation: XeroOrganisation | null): void {
    setStep({ name: 'loading' });
    void loadStep(account, organisation).then(setStep);
  }

  if (step.name === 'accounts') return <XeroSetupForm {...step} />;
  return (
    <StepScreen>
      {step.name === 'loading' && <Skeleton />}
      {step.name === 'disconnected' && (
        <EmptyState
          icon={Unplug}
          title="Xero isn't connected"
          message="Connect it first, then choose your accounts."
          action={integrationsAction}
        />
      )}
      {step.name === 'wrong_currency' && (
        <EmptyState
          icon={CircleAlert}
          title="Not in Australian dollars"
          message={`This Xero organisation uses another currency. ${step.hasOtherOrganisations ? 'Choose' : 'Disconnect it, then connect'} one that uses AUD.`}
          action={
            step.hasOtherOrganisations
              ? { label: 'Choose another', icon: Building2, onPress: () => showStep(null) }
              : integrationsAction
          }
        />
      )}
      {step.name === 'failed' && (
        <EmptyState
          icon={CircleAlert}
          title="Your accounts didn't load"
          message={step.message}
          action={{ label: 'Try again', icon: RotateCw, onPress: () => showStep(null) }}
        />
      )}
      {step.name === 'organisation' && (
        <Section title="Which organisation?">
          <Card>
            {step.organisations.map((organisation) => (
              <Row
                key={organisation.id}
                leading={<IconTile icon={Building2} />}
                title={organisation.name}
                lineCount={0}
                onPress={() => showStep(organisation)}
              />
            ))}
          </Card>
        </Section>
      )}
    </StepScreen>
  );
}

function StepScreen({ children }: PropsWithChildren): ReactElement {
  return (
    <Screen header={<EditorHeader title={SETUP_TITLE} />}>
      <ScrollBody>{children}</ScrollBody>
    </Screen>
  );
}

/** Asks for the organisation only if none is chosen or set up, and the consent covers several. */
async function loadStep(account: Account, chosenOrganisation: XeroOrganisation | null): Promise<SetupStep> {
  try {
    const organisations = chosenOrganisation ? [chosenOrganisation] : await fetchXeroOrganisations(account);
    const currentId = (await findXeroSummary(account.database.reader))?.connection.organisation?.id;
    const organisation =
      organisations.length === 1 ? organisations[0] : organisations.find(({ id }) => id === currentId);
    if (!organisation) return { name: 'organisation', organisations };
    const accounts = await fetchXeroAccounts(account, organisation.id);
    return { name: 'accounts', organisation, accounts, isFirstSetup: organisation.id !== currentId };
  } catch (error) {
    const errorCode = getErrorCode(error);
    if (errorCode === 'xero_not_connected') return { name: 'disconnected' };
    if (errorCode === 'xero_not_aud')
      return { name: 'wrong_currency', hasOtherOrganisations: chosenOrganisation !== null };
    return { name: 'failed', message: describeFailure(error) };
  }
}
