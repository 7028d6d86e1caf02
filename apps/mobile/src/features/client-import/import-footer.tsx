import type { ReactElement } from 'react';
import { Button } from '../../ui/buttons/button.tsx';
import { formatCount } from '../../ui/format-count.ts';
import { ProgressBar } from '../../ui/progress-bar.tsx';
import { Text } from '../../ui/text.tsx';
import type { ClientImport } from './use-client-import.ts';

interface ImportFooterProps {
  clientImport: ClientImport;
  /** How many clients the button would import. */
  clientCount: number;
  onPress: () => void;
}

export function ImportFooter({ clientImport, clientCount, onPress }: ImportFooterProps): ReactElement {
  const { progress, isRunning } = clientImport;
  if (progress === null) return <Button label={`Import ${formatCount(clientCount, 'client')}`} onPress={onPress} />;
  return (
    <>
      <Text variant="secondary" color="textSecondary" isNumeric isCentered aria-live="polite">
        {`${progress.doneCount.toLocaleString('en-AU')} of ${formatCount(progress.totalCount, 'client')} imported`}
      </Text>
      <ProgressBar label="Import progress" {...progress} />
      <Button label={isRunning ? 'Importing…' : 'Import the rest'} isBusy={isRunning} onPress={onPress} />
    </>
  );
}
