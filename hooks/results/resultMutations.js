import * as resultsApi from '../../services/api/results';
import useSessionMutation from '../sessions/useSessionMutation';

export function useSaveResults(sessionId) {
  return useSessionMutation((body) => resultsApi.saveResults(sessionId, body));
}

export function useConfirmResults(sessionId) {
  return useSessionMutation((revision) => resultsApi.confirmResults(sessionId, { revision }));
}

export function useDisputeResults(sessionId, options) {
  return useSessionMutation((body) => resultsApi.disputeResults(sessionId, body), options);
}
