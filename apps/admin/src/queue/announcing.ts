import { isRefusal } from '../api/client';
import { useWords } from '../i18n';
import { describeError } from '../i18n/problems';
import { toast } from '../ui/toast';

interface Outcomes<Reply> {
  onSuccess: (reply: Reply) => Promise<void>;
  onError: (error: unknown) => Promise<void>;
}

type Announcing = <Reply = unknown>(done: string | ((reply: Reply) => string)) => Outcomes<Reply>;

/** A decision's mutation options: say what happened and move on, also if a colleague got there first. */
export function useAnnouncing(onDecided: () => Promise<void>): Announcing {
  const words = useWords();
  return (done) => ({
    async onSuccess(reply): Promise<void> {
      toast(typeof done === 'string' ? done : done(reply), 'money');
      await onDecided();
    },
    // Any other failure stays in the dialog, where it can be retried.
    async onError(error): Promise<void> {
      if (!isRefusal(error, 'already_decided')) return;
      toast(describeError(error, words), 'attention');
      await onDecided();
    },
  });
}
