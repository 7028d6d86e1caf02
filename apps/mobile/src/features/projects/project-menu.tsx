import type { Project } from '@trade-service/domain';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useServices } from '../../services/services-context.ts';
import { useAccount } from '../../sync/account-context.ts';
import { goBack } from '../../ui/layout/headers.tsx';
import { MoreMenu } from '../../ui/overlays/action-sheet.tsx';
import { useAction } from '../../ui/use-action.ts';
import { ProjectNameModal } from './project-name-form.tsx';

export function ProjectMenu({ project }: { project: Project }): ReactElement {
  const { feedback } = useServices();
  const { mutate } = useAccount();
  const [isRenaming, setIsRenaming] = useState(false);

  const deleteProject = useAction(async () => {
    const isConfirmed = await feedback.confirm({
      title: `Delete ${project.name}?`,
      message: 'Its milestones go too. Its jobs, invoices and expenses are kept.',
      confirmLabel: 'Delete',
      cancelLabel: 'Cancel',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await mutate('deleteProject', { projectId: project.id });
    goBack();
  });

  return (
    <>
      <MoreMenu
        title={project.name}
        actions={[
          { label: 'Rename project', icon: Pencil, onPress: () => setIsRenaming(true) },
          { label: 'Delete project', icon: Trash, isDestructive: true, onPress: deleteProject.run },
        ]}
      />
      {isRenaming && (
        <ProjectNameModal
          name={project.name}
          onSave={(name) => mutate('renameProject', { projectId: project.id, name })}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </>
  );
}
