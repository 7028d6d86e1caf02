import { describeDnsProblem, hasUnpublishedChanges, isDomainConnected, type Website } from '@trade-service/domain';
import type { BadgeProps } from '../../ui/badge.tsx';

export function getWebsiteBadge(website: Website): BadgeProps {
  if (website.publishedContent === null) return { label: 'Not published', tone: 'neutral' };
  return hasUnpublishedChanges(website)
    ? { label: 'Changes to publish', tone: 'warning' }
    : { label: 'Live', tone: 'success' };
}

export function getDomainBadge(website: Website): BadgeProps {
  if (isDomainConnected(website)) return { label: 'Connected', tone: 'success' };
  return website.dnsRecords.some((record) => describeDnsProblem(record) !== null)
    ? { label: 'Not connected', tone: 'warning' }
    : { label: 'Needs setup', tone: 'info' };
}

/** Removes the scheme, as a browser's address bar does. */
export function formatUrl(url: string): string {
  return url.replace(/^https?:\/\//, '');
}
