import { useServices } from '../../services/services-context.ts';
import { useAction } from '../../ui/use-action.ts';

export function useCopyText(): (text: string) => void {
  const { clipboard, feedback } = useServices();
  return useAction(async (text: string) => {
    await clipboard.copy(text);
    feedback.showToast('Copied', 'success');
  }).run;
}
