import FileText from 'lucide-react-native/icons/file-text';
import FolderKanban from 'lucide-react-native/icons/folder-kanban';
import Inbox from 'lucide-react-native/icons/inbox';
import Plus from 'lucide-react-native/icons/plus';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ScanLine from 'lucide-react-native/icons/scan-line';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Wrench from 'lucide-react-native/icons/wrench';
import { useState, type ReactElement } from 'react';
import { IconButton } from '../../ui/buttons/icon-button.tsx';
import { ActionSheet } from '../../ui/overlays/action-sheet.tsx';
import { useCreateRecord } from './use-create-record.ts';

export function CreateButton(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { openNewLead, openNewQuote, openNewJob, openNewInvoice, openNewExpense, openNewClient, openNewProject } =
    useCreateRecord();
  return (
    <>
      <IconButton label="Create" icon={Plus} variant="primary" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ActionSheet
          title="Create"
          onClose={() => setIsOpen(false)}
          actions={[
            { label: 'Quote', subtitle: 'Price a job for a client', icon: FileText, onPress: openNewQuote },
            { label: 'Job', subtitle: 'Book in some work', icon: Wrench, onPress: openNewJob },
            { label: 'Invoice', subtitle: 'Bill for work done', icon: ReceiptText, onPress: openNewInvoice },
            { label: 'Expense', subtitle: 'Scan a receipt, or type it in', icon: ScanLine, onPress: openNewExpense },
            { label: 'Project', subtitle: 'Group jobs and milestones', icon: FolderKanban, onPress: openNewProject },
            { label: 'Lead', subtitle: 'Note down an enquiry', icon: Inbox, onPress: openNewLead },
            { label: 'Client', subtitle: 'Add a person or business', icon: UserPlus, onPress: () => openNewClient() },
          ]}
        />
      )}
    </>
  );
}
