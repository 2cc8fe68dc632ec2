import { create } from 'zustand';

/** Due from an account's first sign-in until the rider gives a display name or skips it. */
export const useNamePromptStore = create(() => ({ isDue: false }));

export function setNamePromptDue(isDue: boolean) {
  useNamePromptStore.setState({ isDue });
}
