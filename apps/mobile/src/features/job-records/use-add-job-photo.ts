import { useAccount } from '../../sync/account-context.ts';

/** Returns the function that adds a saved file to a job's photos. */
export function useAddJobPhoto(jobId: string): (fileId: string) => Promise<void> {
  const { mutate, createId } = useAccount();
  return (fileId) => mutate('createJobPhoto', { jobPhotoId: createId(), jobId, fileId });
}
