import type { ConsentKind } from '@fsf/contract/consents';
import { useCallback, useState, type ReactNode } from 'react';

import { ConsentPromptContext } from '../../data/consents';
import { ConsentSheet } from './consent-sheet';

interface Prompt {
  kind: ConsentKind;
  resolve: (isGranted: boolean) => void;
}

export function ConsentPromptProvider({ children }: { children: ReactNode }) {
  // Several requests can wait at once. A grant settles those of its kind, and a refusal all.
  const [prompts, setPrompts] = useState<Prompt[]>([]);
  const promptForConsent = useCallback(
    (kind: ConsentKind) =>
      new Promise<boolean>((resolve) => setPrompts((queued) => [...queued, { kind, resolve }])),
    [],
  );
  const openKind = prompts[0]?.kind;

  function closePrompt(isGranted: boolean) {
    const answered = prompts.filter(({ kind }) => !isGranted || kind === openKind);
    setPrompts((queued) => queued.filter((prompt) => !answered.includes(prompt)));
    for (const { resolve } of answered) resolve(isGranted);
  }

  return (
    <ConsentPromptContext value={promptForConsent}>
      {children}
      {openKind && <ConsentSheet kind={openKind} onClose={closePrompt} />}
    </ConsentPromptContext>
  );
}
