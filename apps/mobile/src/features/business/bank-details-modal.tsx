import type { ReactElement } from 'react';
import { FormModal } from '../../ui/forms/form-screen.tsx';
import { useModalDismissal } from '../../ui/overlays/use-modal-dismissal.ts';
import { BankDetailsFields, useBankDetailsForm } from './bank-details-form.tsx';

interface BankDetailsModalProps {
  /** Called after Save or Cancel, once the modal has left the screen, so it can open a sheet. */
  onClose: () => void;
}

/** Asks for the bank details on the way to sending an invoice. */
export function BankDetailsModal({ onClose }: BankDetailsModalProps): ReactElement {
  const { form, saveBankDetails } = useBankDetailsForm();
  const { closeModal, modalProps } = useModalDismissal(onClose);
  return (
    <FormModal
      title="Bank details"
      submitLabel="Save and continue"
      form={form}
      isVisible={modalProps.isVisible}
      onSubmit={saveBankDetails}
      onClose={() => closeModal()}
      onDismiss={modalProps.onDismiss}
    >
      <BankDetailsFields form={form} />
    </FormModal>
  );
}
