import useRetainedState from '../navigation/useRetainedState';

export const DEFAULT_PERSON = {subject: 'self', label: ''};

/** Returns the `{subject, label}` that the current analysis is for, and its setter. */
export default function useAnalysisPerson() {
  return useRetainedState('analysisPerson', DEFAULT_PERSON);
}
