import { mentionsSelfHarm, writeCrisisReply } from '@fsf/lore/care/self-harm';
import { findSpread, getSpreadSections } from '@fsf/lore/spreads';
import { drawCardNumbers } from '@fsf/metaphysics';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/api-error';
import type { ReadingContext, ReadingPlan, RequestOfKind } from '../reading-plan';

export function planSpreadReading(
  { engine }: Pick<Dependencies, 'engine'>,
  { userId, readingId, date, profile, chart }: ReadingContext,
  request: RequestOfKind<'spread'>,
): ReadingPlan {
  const spread = findSpread(request.spreadId);
  if (!spread) throw new ApiError('invalid_request', 'That spread doesn’t exist.');
  if (mentionsSelfHarm(request.inputs.question ?? '')) {
    throw new ApiError('invalid_request', writeCrisisReply(profile.country));
  }

  // Seeding the draw with the idempotency key gives a retry the same cards.
  const cardNumbers =
    request.cardNumbers ?? drawCardNumbers(spread.cardCount, `${userId}:${readingId}`);
  if (cardNumbers.length !== spread.cardCount || new Set(cardNumbers).size !== spread.cardCount) {
    throw new ApiError(
      'invalid_request',
      `A spread needs a different card for each position, and this one has ${spread.cardCount}.`,
    );
  }

  const fields = { kind: request.kind, spreadId: spread.id, cardNumbers, inputs: request.inputs };
  return {
    claim: { kind: 'spread', productId: spread.productId },
    draft: fields,
    async generate() {
      const sections = await engine.generateSections('spread', chart, {
        date,
        sections: getSpreadSections(spread),
        spreadId: spread.id,
        cardNumbers,
        question: request.inputs.question,
      });
      return { status: 'done', fields, sections };
    },
  };
}
