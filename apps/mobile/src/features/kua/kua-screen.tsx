import { useState } from 'react';

import { useSession } from '../../data/client-context';
import { KuaForm } from './kua-form';
import { createKuaInput, type KuaInput } from './kua-input';
import { KuaResult } from './kua-result';

/** Opens on the seeker's own result, or on the form for a guest. */
export function KuaScreen() {
  const { profile } = useSession();
  const [enteredInput, setEnteredInput] = useState<KuaInput>();
  const [isEditing, setIsEditing] = useState(false);
  const input = enteredInput ?? (profile && createKuaInput(profile));

  function showResult(submitted: KuaInput) {
    setEnteredInput(submitted);
    setIsEditing(false);
  }

  if (input && !isEditing) return <KuaResult input={input} onEdit={() => setIsEditing(true)} />;
  return (
    <KuaForm
      initialInput={input}
      onSubmit={showResult}
      onBack={input ? () => setIsEditing(false) : undefined}
    />
  );
}
