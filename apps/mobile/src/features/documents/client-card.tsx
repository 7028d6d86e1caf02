import { formatShortAddress, joinDetails } from '@trade-service/domain';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useLiveQuery } from '../../sync/use-live-query.ts';
import { SelectRow } from '../../ui/inputs/select-row.tsx';
import { Card } from '../../ui/lists/card.tsx';
import { LinkRow, Row } from '../../ui/lists/row.tsx';
import { PageModal } from '../../ui/overlays/page-modal.tsx';
import { ClientPicker } from '../clients/client-picker.tsx';
import { findClientDetail } from '../clients/client-queries.ts';
import { ClientRow } from '../clients/client-row.tsx';
import { LocationModal } from '../clients/location-modal.tsx';
import type { ClientSelection } from '../clients/new-client-form.tsx';

interface ClientCardProps {
  selection: ClientSelection;
  isClientLocked?: boolean;
  onChange: (selection: ClientSelection) => void;
  /** Further rows of the card. */
  children?: ReactNode;
}

/** The top card of an editor: who the work is for, and where. */
export function ClientCard({
  selection: { clientId, locationId },
  isClientLocked,
  onChange,
  children,
}: ClientCardProps): ReactElement {
  const [openModal, setOpenModal] = useState<'client' | 'location' | null>(null);
  const closeModal = (): void => setOpenModal(null);
  const query = useLiveQuery(findClientDetail, { clientId });
  const detail = query.status === 'success' ? query.data : null;
  const locations = detail?.locations.filter(({ id, isArchived }) => !isArchived || id === locationId) ?? [];
  const location = locations.find(({ id }) => id === locationId) ?? null;
  const hasOtherLocations = locations.some(({ id }) => id !== locationId);

  return (
    <>
      <Card>
        {detail ? (
          <ClientRow
            summary={{ client: detail.client, location: hasOtherLocations ? null : location }}
            onPress={isClientLocked ? undefined : () => setOpenModal('client')}
          />
        ) : (
          // The blank lines keep the row's height while the client loads.
          <Row
            title={query.status === 'loading' ? ' ' : 'Choose a client'}
            subtitle=" "
            onPress={() => setOpenModal('client')}
          />
        )}
        {hasOtherLocations && (
          <SelectRow
            label="Address"
            options={locations.map(({ id, label, address }) => ({
              value: id,
              label: joinDetails(label, formatShortAddress(address)),
            }))}
            value={locationId}
            onChange={(chosenId) => onChange({ clientId, locationId: chosenId })}
          />
        )}
        {detail && locations.length === 0 && (
          <LinkRow label="Add address" icon={CirclePlus} onPress={() => setOpenModal('location')} />
        )}
        {children}
      </Card>
      {openModal === 'client' && (
        <PageModal onRequestClose={closeModal}>
          <ClientPicker
            onCancel={closeModal}
            onSelect={(selection) => {
              if (selection.clientId !== clientId) onChange(selection);
              closeModal();
            }}
          />
        </PageModal>
      )}
      {openModal === 'location' && (
        <LocationModal
          clientId={clientId}
          location={null}
          onCreated={(createdId) => onChange({ clientId, locationId: createdId })}
          onClose={closeModal}
        />
      )}
    </>
  );
}
