import { websiteLimits } from '@trade-service/domain';
import { radii } from '@trade-service/theme';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useBusiness } from '../../sync/account-context.ts';
import { TextButton } from '../../ui/buttons/text-button.tsx';
import { Icon } from '../../ui/icon.tsx';
import { Card } from '../../ui/lists/card.tsx';
import { Row } from '../../ui/lists/row.tsx';
import { Section } from '../../ui/lists/section.tsx';
import { Sheet, useCloseSheet } from '../../ui/overlays/sheet.tsx';
import { Text } from '../../ui/text.tsx';
import { useAction } from '../../ui/use-action.ts';
import { PhotoGrid } from '../photos/photo-grid.tsx';
import { StoredImage } from '../photos/stored-image.tsx';
import { useRemoveListItem } from './use-remove-list-item.ts';
import { useEditWebsite } from './use-website.ts';

export function PhotoSection({ fileIds }: { fileIds: string[] }): ReactElement {
  const businessId = useBusiness().id;
  const editWebsite = useEditWebsite();
  const removeListItem = useRemoveListItem();
  const [isChoosingCover, setIsChoosingCover] = useState(false);
  const freeCount = websiteLimits.photoCount - fileIds.length;

  const removePhoto = useAction((fileId: string) => removeListItem('photoFileIds', fileId, 'Photo removed'));
  const setCover = useAction((fileId: string) =>
    editWebsite(({ photoFileIds }) => ({ photoFileIds: [fileId, ...photoFileIds.filter((id) => id !== fileId)] })),
  );

  return (
    <Section
      title="Photos"
      trailing={fileIds.length > 1 && <TextButton label="Change cover" onPress={() => setIsChoosingCover(true)} />}
    >
      <PhotoGrid
        fileIds={fileIds}
        selectionLimit={freeCount}
        getCaption={(fileId) => (fileId === fileIds[0] ? 'Cover photo' : undefined)}
        destination={freeCount > 0 ? { kind: 'website', businessId } : undefined}
        onDelete={removePhoto.run}
      />
      <Text variant="secondary" color="textSecondary">
        Up to {websiteLimits.photoCount} photos of your work. The first is the cover.
      </Text>
      {isChoosingCover && (
        <Sheet title="Cover photo" onClose={() => setIsChoosingCover(false)}>
          <CoverOptions fileIds={fileIds} onChoose={setCover.run} />
        </Sheet>
      )}
    </Section>
  );
}

function CoverOptions({ fileIds, onChoose }: { fileIds: string[]; onChoose: (fileId: string) => void }): ReactElement {
  const closeSheet = useCloseSheet();
  return (
    <Card>
      {fileIds.map((fileId, index) => (
        <Row
          key={fileId}
          leading={<StoredImage fileId={fileId} isThumbnail style={styles.thumbnail} />}
          title={`Photo ${index + 1}`}
          trailing={index === 0 ? <Icon glyph={Check} color="primary" /> : null}
          onPress={() => closeSheet(() => onChoose(fileId))}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ thumbnail: { width: 64, height: 48, borderRadius: radii.badge } });
