import { findSpread, type Spread } from '@fsf/lore/spreads';
import { drawCardNumbers } from '@fsf/metaphysics';
import { randomUUID } from 'expo-crypto';
import { Redirect, useLocalSearchParams, useRouter } from 'expo-router';

import { useSpreadDraft, type SpreadDraw } from '../../data/spread-draft';
import { useSpreadRequest } from '../../data/spread-request';
import { QuestionStep } from './question-step';
import { TurnStep } from './turn-step';

function SpreadFlow({ spread }: { spread: Spread }) {
  const router = useRouter();
  const { draft, saveDraft } = useSpreadDraft(spread.id);
  const request = useSpreadRequest();
  const { draw } = draft;

  function requestReading(
    { readingId, cardNumbers }: SpreadDraw,
    question: string,
    onSuccess?: () => void,
  ) {
    const inputs = question ? { question } : {};
    request.mutate({ readingId, spreadId: spread.id, cardNumbers, inputs }, { onSuccess });
  }

  function drawCards(question: string) {
    const readingId = randomUUID();
    const newDraw = {
      readingId,
      cardNumbers: drawCardNumbers(spread.cardCount, readingId),
      turnedIndexes: [],
    };
    saveDraft({ question, draw: newDraw });
    // The reading is written while the seeker turns the cards.
    requestReading(newDraw, question);
  }

  function openReading({ readingId }: SpreadDraw) {
    router.replace(`/readings/${readingId}`);
  }

  if (!draw) {
    return (
      <QuestionStep
        spread={spread}
        initialQuestion={draft.question}
        onQuestionChange={(question) => saveDraft({ question })}
        onDraw={drawCards}
      />
    );
  }
  return (
    <TurnStep
      spread={spread}
      question={draft.question}
      draw={draw}
      isWriting={request.isPending}
      error={request.error}
      onTurn={(turnedIndexes) => saveDraft({ ...draft, draw: { ...draw, turnedIndexes } })}
      onRead={() =>
        request.isSuccess
          ? openReading(draw)
          : requestReading(draw, draft.question, () => openReading(draw))
      }
      onRestart={() => saveDraft({ question: draft.question })}
    />
  );
}

export function SpreadScreen() {
  const spread = findSpread(useLocalSearchParams<{ spreadId: string }>().spreadId);
  return spread ? <SpreadFlow key={spread.id} spread={spread} /> : <Redirect href="/oracle" />;
}
