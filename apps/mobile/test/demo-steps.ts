import { screen } from '@testing-library/react-native';
import { fillFields, pressByLabel, pressByText } from './render-app.tsx';

// Each step starts on the Today screen of the demo business.

/** Searches for `title`, and opens its result in the section `sectionTitle`. */
export async function openSearchResult(title: string, sectionTitle: string): Promise<void> {
  await pressByLabel('Search');
  await fillFields({ 'Search everything': title });
  await screen.findByText(sectionTitle);
  await pressByText(title);
}

/** Opens two modals over a draft quote, the client picker and its form, and types `name` in the form. */
export async function typeNewClientName(name: string): Promise<void> {
  await pressByText('Send quote to Sam O’Brien');
  await screen.findByText('Add item');
  await pressByText('Sam O’Brien', 'New client');
  await fillFields({ Name: name });
}

/** Creates a weekly series that is billed $176.00 per visit, and opens the sheet of today's visit. */
export async function openNewSeriesVisit(): Promise<void> {
  await pressByLabel('Create');
  await pressByText('Job', 'Mia Chen');
  await fillFields({ Title: 'Pool service' });
  await pressByText('Recurring', 'Call-out and first hour', 'Save job');
  await pressByLabel('Visit options');
}
