import { useMutation } from '@tanstack/react-query';
import { createReport } from '../../services/api/safety';
import { removeUnobservedQueries } from '../../services/cache/removeUnobservedQueries';
import { showToast } from '../../state/toastStore';

/** The mutation takes the report form's values, and joins `category` and `details` into the reason. */
export default function useSendReport({ targetKind, targetId }) {
  return useMutation({
    mutationFn: ({ category, details, shouldBlock }) =>
      createReport({ targetKind, targetId, shouldBlock, reason: details ? `${category}: ${details}` : category }),
    onSuccess(report, { shouldBlock }) {
      if (shouldBlock) {
        removeUnobservedQueries();
      }
      showToast(shouldBlock ? 'Reported and blocked. Thank you.' : 'Report sent. Thank you.');
    },
  });
}
