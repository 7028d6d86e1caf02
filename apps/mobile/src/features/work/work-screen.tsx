import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { SegmentedControl } from '../../ui/inputs/segmented-control.tsx';
import { JobList } from '../jobs/job-list.tsx';
import { LeadList } from '../leads/lead-list.tsx';
import { ProjectList } from '../projects/project-list.tsx';
import { QuoteList } from '../quotes/quote-list.tsx';
import { TabScreen } from '../shell/tab-screen.tsx';

const sectionOptions = [
  { value: 'leads', label: 'Leads' },
  { value: 'quotes', label: 'Quotes' },
  { value: 'jobs', label: 'Jobs' },
  { value: 'projects', label: 'Projects' },
] as const;

export function WorkScreen(): ReactElement {
  // The section is in the route, so that Today can open the leads.
  const params = useLocalSearchParams<{ section?: string }>();
  const section = sectionOptions.find(({ value }) => value === params.section)?.value ?? 'quotes';
  return (
    <TabScreen
      title="Work"
      toolbar={
        <SegmentedControl
          label="Work"
          options={sectionOptions}
          value={section}
          onChange={(value) => router.setParams({ section: value })}
        />
      }
    >
      {section === 'leads' && <LeadList />}
      {section === 'quotes' && <QuoteList />}
      {section === 'jobs' && <JobList />}
      {section === 'projects' && <ProjectList />}
    </TabScreen>
  );
}
