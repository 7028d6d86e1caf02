import { businessSetupSchema, emptyResponseSchema, timezoneSchema } from '@trade-service/domain';
import { radii, spacing } from '@trade-service/theme';
import { useEffect, useState, type ReactElement } from 'react';
import { BackHandler, View } from 'react-native';
import { useServices } from '../../services/services-context.ts';
import { useAccount } from '../../sync/account-context.ts';
import { ButtonRow } from '../../ui/buttons/button-row.tsx';
import { Button } from '../../ui/buttons/button.tsx';
import { TextButton } from '../../ui/buttons/text-button.tsx';
import { RestoredNotice } from '../../ui/forms/restored-notice.tsx';
import { Screen, ScrollBody } from '../../ui/layout/screen.tsx';
import { createStyles } from '../../ui/theme.ts';
import { useAction } from '../../ui/use-action.ts';
import { DeleteEmptyAccountButton } from '../account/delete-account-controls.tsx';
import { useSessionManager, useSignInEmail } from '../auth/session-context.ts';
import { useBackedUpForm } from '../edit-backups/use-backed-up-form.ts';
import { ContactStep, IdentityStep } from './setup-steps.tsx';

export function SetupScreen(): ReactElement {
  const { getDeviceTimezone } = useServices();
  const { api } = useAccount();
  const sessionManager = useSessionManager();
  const signInEmail = useSignInEmail();
  const [stepNumber, setStepNumber] = useState<1 | 2>(1);
  const form = useBackedUpForm({
    backupKey: 'business setup',
    schema: businessSetupSchema,
    mode: 'onTouched',
    defaultValues: {
      name: '',
      abn: '',
      gstRegistered: true,
      defaultGstCode: 'GST',
      logoFileId: null,
      email: signInEmail ?? '',
      phone: '',
      invoicePrefix: 'INV-',
      timezone: timezoneSchema.safeParse(getDeviceTimezone()).data ?? 'Australia/Sydney',
    },
  });

  const continueToContact = useAction(async () => {
    if (await form.trigger(['name', 'abn'], { shouldFocus: true })) setStepNumber(2);
  });
  const createBusiness = useAction(
    form.handleSubmit(async (setup) => {
      await form.backup.runSave(() => api.post('/api/business', setup, emptyResponseSchema));
      await sessionManager.recordBusinessCreated();
    }),
  );
  const signOut = useAction(() => sessionManager.signOut());

  useEffect(() => {
    if (stepNumber === 1) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setStepNumber(1);
      return true;
    });
    return () => subscription.remove();
  }, [stepNumber]);

  if (stepNumber === 1) {
    return (
      <Screen header={<Progress stepNumber={1} />} footer={<Button label="Continue" onPress={continueToContact.run} />}>
        <ScrollBody key="identity">
          <RestoredNotice backup={form.backup} />
          <IdentityStep form={form} onSubmit={continueToContact.run} />
          <TextButton label="Use a different account" onPress={signOut.run} />
          <DeleteEmptyAccountButton />
        </ScrollBody>
      </Screen>
    );
  }
  return (
    <Screen
      header={<Progress stepNumber={2} />}
      footer={
        <ButtonRow>
          <Button label="Back" variant="secondary" onPress={() => setStepNumber(1)} />
          <Button
            label="Start 7-day free trial"
            shouldGrow
            isBusy={createBusiness.isRunning}
            onPress={createBusiness.run}
          />
        </ButtonRow>
      }
    >
      <ScrollBody key="contact">
        <ContactStep form={form} onSubmit={createBusiness.run} />
      </ScrollBody>
    </Screen>
  );
}

function Progress({ stepNumber }: { stepNumber: number }): ReactElement {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={`Step ${stepNumber} of 2`} style={styles.progress}>
      <View style={[styles.segment, styles.reachedSegment]} />
      <View style={[styles.segment, stepNumber === 2 && styles.reachedSegment]} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  progress: { flexDirection: 'row', gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: 20 },
  segment: { flex: 1, height: 4, borderRadius: radii.round, backgroundColor: colors.border },
  reachedSegment: { backgroundColor: colors.primary },
}));
