import { finishCompetition, pairRound, undoRound } from '../../services/api/competitions';
import { requestConfirmation } from '../../state/dialogStore';
import { showToast } from '../../state/toastStore';
import useCompetitionMutation from './useCompetitionMutation';

async function replaceRound(eventId, roundNumber) {
  await undoRound(eventId, roundNumber);
  return pairRound(eventId, { roundNumber });
}

/** The organiser's actions on the whole competition. `onProgress` follows each that succeeds. */
export default function useRoundActions({ eventId, roundCount }, onProgress) {
  const options = { onSuccess: onProgress };
  const finishing = useCompetitionMutation(eventId, finishCompetition, options);
  const replacing = useCompetitionMutation(eventId, replaceRound, options);
  const undoing = useCompetitionMutation(eventId, undoRound, options);
  const pairing = useCompetitionMutation(eventId, pairRound, {
    ...options,
    meta: { showsOwnError: true },
    onError: (error) =>
      error.code === 'no_pairing_available' ? offerFinish(error) : showToast(error.message, { tone: 'error' }),
  });

  async function mutateIfConfirmed(mutation, dialog) {
    if (await requestConfirmation({ cancelLabel: 'Not now', ...dialog })) {
      mutation.mutate(roundCount);
    }
  }

  function offerFinish(error) {
    mutateIfConfirmed(finishing, {
      title: 'No new pairings left',
      message: `${error.message}. Finish with the current standings?`,
      confirmLabel: 'Finish',
    });
  }

  return {
    isBusy: [finishing, replacing, undoing, pairing].some((mutation) => mutation.isPending),
    pairNextRound: () => pairing.mutate({ roundNumber: roundCount + 1 }),
    confirmFinish: () =>
      mutateIfConfirmed(finishing, {
        title: 'Finish the competition?',
        message: 'The standings become final and go on each player’s record. Results can’t be changed afterwards.',
        confirmLabel: 'Finish',
      }),
    confirmReplaceRound: () =>
      mutateIfConfirmed(replacing, {
        title: `Pair round ${roundCount} again?`,
        message: 'Everyone who is checked in gets a new table, and a notification.',
        confirmLabel: 'Pair again',
      }),
    confirmUndoRound: () =>
      mutateIfConfirmed(undoing, {
        title: `Undo round ${roundCount}?`,
        message: 'Its pairings are removed.',
        confirmLabel: 'Undo round',
        isDestructive: true,
      }),
  };
}
