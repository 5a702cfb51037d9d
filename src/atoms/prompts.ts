import {atom} from 'jotai';

import type {ProFeature} from '@/models/Entitlement';

/** A sheet that any screen can raise and wait for. */
export type AppPrompt =
  | {kind: 'paywall'; feature: ProFeature | null}
  | {kind: 'safetyNotes'}
  | {kind: 'permission'; of: 'location' | 'microphone' | 'bluetooth'};

interface OpenPrompt {
  prompt: AppPrompt;
  answer: (accepted: boolean) => void;
}

export const openPromptAtom = atom<OpenPrompt | null>(null);

/** Resolves once the sheet has gone, since iOS shows one modal at a time. */
export const askAtom = atom(null, (get, set, prompt: AppPrompt) => {
  get(openPromptAtom)?.answer(false);
  return new Promise<boolean>(answer => set(openPromptAtom, {prompt, answer}));
});
