import { useState, type ReactElement } from 'react';
import { SegmentedControl } from '../../ui/inputs/segmented-control.tsx';
import { JobList } from '../jobs/job-list.tsx';
import { ProjectList } from '../projects/project-list.tsx';
import { QuoteList } from '../quotes/quote-list.tsx';
import { TabScreen } from '../shell/tab-screen.tsx';

const sectionOptions = [
  { value: 'quotes', label: 'Quotes' },
  { value: 'jobs', label: 'Jobs' },
  { value: 'projects', label: 'Projects' },
] as const;

export function WorkScreen(): ReactElement {
  const [section, setSection] = useState<(typeof sectionOptions)[number]['value']>('quotes');
  return (
    <TabScreen
      title="Work"
      toolbar={<SegmentedControl label="Work" options={sectionOptions} value={section} onChange={setSection} />}
    >
      {section === 'quotes' && <QuoteList />}
      {section === 'jobs' && <JobList />}
      {section === 'projects' && <ProjectList />}
    </TabScreen>
  );
}
