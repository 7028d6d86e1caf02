import { spacing } from '@trade-service/theme';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/buttons/button.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Text } from '../../ui/text.tsx';
import { ShareBar } from '../reports/share-bar.tsx';
import { ConnectionNotice } from '../sync-status/connection-notice.tsx';
import type { DownloadProgress } from './download-archive.ts';
import { describeProgress, getProgressFraction } from './download-progress.ts';
import type { ArchiveExport } from './use-archive-export.ts';

export function ExportFooter({ label, archive }: { label: string; archive: ArchiveExport }): ReactElement {
  const { state } = archive;

  if (state.status === 'running') {
    return (
      <>
        <ExportProgress progress={state.progress} />
        <Button label="Cancel" variant="secondary" onPress={archive.resetExport} />
      </>
    );
  }
  if (state.status === 'ready') {
    return (
      <>
        <Notice tone="success" icon={CircleCheck} title="Your export is ready" />
        <Button label="Share or save" icon={Share} onPress={() => archive.shareArchive(state.uri)} />
      </>
    );
  }
  return (
    <>
      {state.status === 'failed' && (
        <Notice tone="danger" icon={CircleAlert} title="Not exported" detail={state.message} />
      )}
      {state.status === 'idle' && <ConnectionNotice />}
      <Button label={state.status === 'failed' ? 'Try again' : label} icon={Download} onPress={archive.startExport} />
    </>
  );
}

function ExportProgress({ progress }: { progress: DownloadProgress | null }): ReactElement {
  const fraction = progress ? getProgressFraction(progress) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Export"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      style={styles.progress}
    >
      <View style={styles.line}>
        <Text variant="bodyStrong">{progress ? 'Downloading' : 'Getting your records ready'}</Text>
        <Text variant="secondary" color="textSecondary" isNumeric>
          {progress && describeProgress(progress)}
        </Text>
      </View>
      <ShareBar fraction={fraction} />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.sm, paddingVertical: spacing.xs },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', justifyContent: 'space-between' },
});
