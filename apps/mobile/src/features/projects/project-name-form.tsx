import { zodResolver } from '@hookform/resolvers/zod';
import { projectSchema, type Project } from '@trade-service/domain';
import type { ReactElement } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { FormTextField } from '../../ui/forms/form-fields.tsx';
import { FormModal } from '../../ui/forms/form-screen.tsx';

type ProjectNameForm = UseFormReturn<Pick<Project, 'name'>>;

export function useProjectNameForm(name: string): ProjectNameForm {
  return useForm({ resolver: zodResolver(projectSchema.pick({ name: true })), defaultValues: { name } });
}

export function ProjectNameField({ form }: { form: ProjectNameForm }): ReactElement {
  return (
    <FormTextField
      control={form.control}
      name="name"
      label="Project name"
      kind="sentence"
      placeholder="Such as Bathroom renovation"
      autoFocus
    />
  );
}

interface ProjectNameModalProps {
  name: string;
  onSave: (name: string) => Promise<void>;
  onClose: () => void;
}

export function ProjectNameModal({ name, onSave, onClose }: ProjectNameModalProps): ReactElement {
  const form = useProjectNameForm(name);
  return (
    <FormModal
      title="Rename project"
      submitLabel="Save project"
      form={form}
      onSubmit={(values) => onSave(values.name)}
      onClose={onClose}
    >
      <ProjectNameField form={form} />
    </FormModal>
  );
}
