import type { RoomCorrection } from '@fsf/contract/room';
import { ROOM_SECTIONS } from '@fsf/lore/room';
import {
  getChineseYear,
  getRoomChart,
  type Furnishing,
  type PhotoRoomType,
  type RoomContents,
  type RoomItem,
} from '@fsf/metaphysics';
import type { Dependencies } from '../../dependencies';
import type { ReadingContext, ReadingPlan, ReadingResult, RequestOfKind } from '../reading-plan';
import { planCorrection, planPhotoReading } from './photo-plan';

type RoomDependencies = Pick<
  Dependencies,
  'db' | 'engine' | 'imageStore' | 'photoAnalyzer' | 'settings'
>;

/** The detector confuses these, and the room type tells them apart. */
const LOOKALIKES: Partial<Record<PhotoRoomType, { detected: Furnishing; actual: Furnishing }>> = {
  bedroom: { detected: 'sofa', actual: 'bed' },
  living_room: { detected: 'bed', actual: 'sofa' },
  office: { detected: 'table', actual: 'desk' },
};

/** Relabels a lookalike, unless the furnishing that it resembles was found too. */
function resolveItems(items: RoomItem[], roomType: PhotoRoomType): RoomItem[] {
  const lookalike = LOOKALIKES[roomType];
  if (!lookalike || items.some(({ furnishing }) => furnishing === lookalike.actual)) return items;
  return items.map((item) =>
    item.furnishing === lookalike.detected ? { ...item, furnishing: lookalike.actual } : item,
  );
}

function applyCorrection(
  contents: RoomContents,
  { furnishings, clutter }: RoomCorrection,
): RoomContents {
  const items = [...new Set(furnishings)].map(
    (furnishing) => contents.items.find((item) => item.furnishing === furnishing) ?? { furnishing },
  );
  return { ...contents, items, clutter };
}

export function planRoomReading(
  dependencies: RoomDependencies,
  context: ReadingContext,
  request: RequestOfKind<'room'>,
): ReadingPlan {
  const { chart, date } = context;
  const { correction, facing, roomType } = request.inputs;

  async function generateRoomText(
    contents: RoomContents,
    correctionCount: number,
    jpeg: Buffer,
  ): Promise<ReadingResult> {
    const roomChart = getRoomChart(chart, getChineseYear(date), { roomType, facing, contents });
    const facts = { ...roomChart, correctionCount };
    const inputs = { date, sections: ROOM_SECTIONS, facts };
    const result = await dependencies.engine.generateFromPhoto('room', chart, inputs, jpeg);
    return result.status === 'done' ? { ...result, fields: { ...request, facts } } : result;
  }

  if (correction) {
    return planCorrection(dependencies, context, request, ({ facts }, jpeg) =>
      generateRoomText(
        applyCorrection(facts.contents, correction),
        facts.correctionCount + 1,
        jpeg,
      ),
    );
  }
  return planPhotoReading(dependencies, context, request, async (jpeg) => {
    const { analysis } = await dependencies.photoAnalyzer.analyzePhoto('room', jpeg);
    if (analysis.status === 'no_subject') return analysis;
    // A photo without furniture may show an empty room, which only the engine can tell.
    const items = resolveItems(analysis.contents.items, roomType);
    return generateRoomText({ ...analysis.contents, items }, 0, jpeg);
  });
}
