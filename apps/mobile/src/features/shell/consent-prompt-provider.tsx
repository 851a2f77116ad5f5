import type { ConsentKind } from '@fsf/contract/consents';
import { useCallback, useState, type ReactNode } from 'react';

import { ConsentPromptContext } from '../../data/consents';
import { OverlayPortal } from '../../ui/overlay-portal';
import { ConsentSheet } from './consent-sheet';

interface Prompt {
  kind: ConsentKind;
  resolve: (isGranted: boolean) => void;
}

export function ConsentPromptProvider({ children }: { children: ReactNode }) {
  const [prompt, setPrompt] = useState<Prompt>();
  const promptForConsent = useCallback(
    (kind: ConsentKind) => new Promise<boolean>((resolve) => setPrompt({ kind, resolve })),
    [],
  );

  function closePrompt(isGranted: boolean) {
    setPrompt(undefined);
    prompt?.resolve(isGranted);
  }

  return (
    <ConsentPromptContext value={promptForConsent}>
      {children}
      {prompt && (
        <OverlayPortal>
          <ConsentSheet kind={prompt.kind} onClose={closePrompt} />
        </OverlayPortal>
      )}
    </ConsentPromptContext>
  );
}
