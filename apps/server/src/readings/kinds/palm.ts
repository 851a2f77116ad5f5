import type { PalmFacts } from '@fsf/contract/palm';
import { PALM_SECTIONS } from '@fsf/lore/palm';
import { KUA_PALACES, PALM_LINES, type Element, type HandTraits } from '@fsf/metaphysics';
import type { Dependencies } from '../../dependencies';
import { assertPalmConsent } from '../../privacy/consents';
import type { ReadingContext, ReadingPlan, ReadingResult, RequestOfKind } from '../reading-plan';
import { confirmHandShape, findHandTraits, saveHandTraits } from './hand-traits';
import { planCorrection, planPhotoReading } from './photo-plan';

type PalmDependencies = Pick<
  Dependencies,
  'db' | 'engine' | 'imageStore' | 'photoAnalyzer' | 'settings'
>;
type PalmRequest = RequestOfKind<'palm'>;

async function generatePalmText(
  { engine }: PalmDependencies,
  { chart, date }: ReadingContext,
  fields: PalmRequest & { facts: PalmFacts },
  jpeg: Buffer,
): Promise<ReadingResult> {
  const inputs = { date, sections: PALM_SECTIONS, facts: fields.facts };
  const result = await engine.generateFromPhoto('palm', chart, inputs, jpeg);
  return result.status === 'done' ? { ...result, fields } : result;
}

/** Stored traits may lack a line that this photo shows. It is not read, so it is not drawn. */
function omitUnreadLines(overlay: PalmFacts['overlay'], traits: HandTraits): PalmFacts['overlay'] {
  const readLines = PALM_LINES.filter((line) => traits.lines[line] && overlay.lines[line]);
  return {
    ...overlay,
    lines: Object.fromEntries(readLines.map((line) => [line, overlay.lines[line]])),
  };
}

function planMeasurement(
  dependencies: PalmDependencies,
  context: ReadingContext,
  request: PalmRequest,
): ReadingPlan {
  const { hand } = request.inputs;
  return planPhotoReading(dependencies, context, request, async (jpeg) => {
    const { analysis } = await dependencies.photoAnalyzer.analyzePhoto('palm', jpeg);
    if (analysis.status === 'no_subject') return analysis;

    // Measurements vary between photos of one hand, so the first ones are reused.
    const handKey = { userId: context.userId, side: analysis.side };
    const storedTraits =
      hand === 'own' ? await findHandTraits(dependencies.db, handKey) : undefined;
    const traits = storedTraits ?? {
      shape: analysis.shape,
      isShapeConfirmed: false,
      lines: analysis.lineTraits,
    };
    const isOwnHand = hand !== 'other';
    const facts: PalmFacts = {
      side: analysis.side,
      isOwnHand,
      usesStoredTraits: storedTraits !== undefined,
      traits,
      kuaPalace: isOwnHand ? KUA_PALACES[context.chart.kua] : undefined,
      correctionCount: 0,
      overlay: omitUnreadLines(analysis.overlay, traits),
    };

    const result = await generatePalmText(dependencies, context, { ...request, facts }, jpeg);
    if (result.status === 'no_subject' || !isOwnHand) return result;
    return {
      ...result,
      async onSave(tx) {
        // Looked up again under the lock: another reading may have stored traits meanwhile.
        if (hand === 'own' && (await findHandTraits(tx, handKey))) return;
        await saveHandTraits(tx, handKey, traits);
      },
    };
  });
}

function planShapeCorrection(
  dependencies: PalmDependencies,
  context: ReadingContext,
  request: PalmRequest,
  shape: Element,
): ReadingPlan {
  return planCorrection(dependencies, context, request, async (original, jpeg) => {
    const facts: PalmFacts = {
      ...original.facts,
      traits: { ...original.facts.traits, shape, isShapeConfirmed: true },
      correctionCount: original.facts.correctionCount + 1,
    };
    const fields = { ...request, facts };
    const result: ReadingResult =
      shape === original.facts.traits.shape
        ? { status: 'done', fields, sections: original.sections }
        : await generatePalmText(dependencies, context, fields, jpeg);
    if (!facts.isOwnHand) return result;
    const handKey = { userId: context.userId, side: facts.side };
    return { ...result, onSave: (tx) => confirmHandShape(tx, handKey, shape) };
  });
}

export function planPalmReading(
  dependencies: PalmDependencies,
  context: ReadingContext,
  request: PalmRequest,
): ReadingPlan {
  const { correction } = request.inputs;
  const plan = correction
    ? planShapeCorrection(dependencies, context, request, correction.shape)
    : planMeasurement(dependencies, context, request);
  return {
    ...plan,
    async onReserve(tx) {
      await assertPalmConsent(tx, context.userId);
      await plan.onReserve?.(tx);
    },
  };
}
