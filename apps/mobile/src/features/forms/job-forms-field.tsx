import type { FormChoices } from '@trade-service/domain';
import { useState, type ReactElement } from 'react';
import { useLiveQuery } from '../../sync/use-live-query.ts';
import { Button } from '../../ui/buttons/button.tsx';
import { SwitchRow } from '../../ui/inputs/switch-row.tsx';
import { Card } from '../../ui/lists/card.tsx';
import { ValueRow } from '../../ui/lists/row.tsx';
import { Sheet, useCloseSheet } from '../../ui/overlays/sheet.tsx';
import { describeTemplate } from './form-wording.ts';
import { listTemplateOptions, type TemplateOption } from './template-queries.ts';

interface JobFormsFieldProps {
  jobId: string;
  choices: FormChoices | undefined;
  onChange: (choices: FormChoices) => void;
}

/** The job editor's choice of forms. */
export function JobFormsField({ jobId, choices, onChange }: JobFormsFieldProps): ReactElement | null {
  const query = useLiveQuery(listTemplateOptions, { jobId });
  const [isOpen, setIsOpen] = useState(false);
  if (query.status !== 'success' || query.data.length === 0) return null;

  const isChosen = ({ template, isAttached }: TemplateOption): boolean => choices?.[template.id] ?? isAttached;
  const chosenNames = query.data.filter(isChosen).map(({ template }) => template.name);

  return (
    <>
      <Card>
        <ValueRow label="Forms" value={chosenNames.join(', ') || 'None'} onPress={() => setIsOpen(true)} />
      </Card>
      {isOpen && (
        <Sheet title="Forms" subtitle="Turning one off keeps any answers it has." onClose={() => setIsOpen(false)}>
          <Card>
            {query.data.map((option) => (
              <SwitchRow
                key={option.template.id}
                label={option.template.name}
                hint={describeTemplate(option.template)}
                value={isChosen(option)}
                onChange={(value) => onChange({ ...choices, [option.template.id]: value })}
              />
            ))}
          </Card>
          <DoneButton />
        </Sheet>
      )}
    </>
  );
}

function DoneButton(): ReactElement {
  const closeSheet = useCloseSheet();
  return <Button label="Done" onPress={() => closeSheet()} />;
}
