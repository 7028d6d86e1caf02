import type { Visit } from '@trade-service/domain';
import { router } from 'expo-router';

/** Opens a visit's job, with the footer's buttons acting on that visit instead of the job's next one. */
export function openVisitJob({ id, jobId }: Visit): void {
  router.push(`/jobs/${jobId}?visitId=${id}`);
}
