import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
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

type WorkSection = (typeof sectionOptions)[number]['value'];

export function WorkScreen(): ReactElement {
  const section = useSection();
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

/** The section is a route parameter, so that Today can open the leads. A tap on the tab has none, and keeps the last. */
function useSection(): WorkSection {
  const params = useLocalSearchParams<{ section?: string }>();
  const [lastSection, setLastSection] = useState<WorkSection>('quotes');
  const section = sectionOptions.find(({ value }) => value === params.section)?.value ?? lastSection;
  if (section !== lastSection) setLastSection(section);
  return section;
}
