import type { Profile } from '@fsf/contract/profile';
import type { DailyReading, ReadingResponse } from '@fsf/contract/readings';
import { getDailyReadingId, PROFILE_ID } from '@fsf/contract/records';
import { pickLuckyItems } from '@fsf/lore/lucky-items';
import { getItemAt } from '@fsf/metaphysics';
import { runLeasedJob } from '../../allowances/leased-job';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/api-error';
import { assertAiConsent } from '../../privacy/consents';
import { prepareLoadRecord } from '../../records/record-loader';
import { findRecord, writeRecords } from '../../records/record-store';
import { createDoneResponse } from '../reading-pipeline';
import { loadSeekerFacts } from '../seeker-facts';

type DailyDependencies = Pick<Dependencies, 'db' | 'engine'>;

const HEADLINE = { key: 'headline', title: 'Today' };
const FORECAST = { key: 'forecast', title: 'Forecast' };
const TIP = { key: 'tip', title: 'Feng shui tip' };
export const DAILY_SECTIONS = [HEADLINE, FORECAST, TIP];

function createDailyResponse(data: DailyReading): ReadingResponse {
  const sections = [
    { ...HEADLINE, text: data.headline },
    { ...FORECAST, text: data.forecast },
    { ...TIP, title: data.tipTitle, text: data.tip },
  ];
  return createDoneResponse(sections, {
    kind: 'dailyReading',
    id: getDailyReadingId(data.date),
    data,
  });
}

async function generateDailyReading(
  { db, engine }: DailyDependencies,
  userId: string,
  profile: Profile,
  date: string,
): Promise<DailyReading> {
  const facts = await loadSeekerFacts(db, { userId, profile, date });
  const { chart } = facts;
  const sections = await engine.generateSections('daily', chart, {
    date,
    sections: DAILY_SECTIONS,
    facts,
  });
  const tip = getItemAt(sections, 2);
  return {
    date,
    birthDate: profile.birthDate,
    gender: profile.gender,
    headline: getItemAt(sections, 0).text,
    forecast: getItemAt(sections, 1).text,
    auraColor: facts.day.aura.color,
    luckyItems: pickLuckyItems(chart, date),
    tipTitle: tip.title,
    tip: tip.text,
    createdAt: new Date().toISOString(),
  };
}

/** A daily reading is generated once per seeker, date and chart, and then served from storage. */
export function prepareDailyReading(dependencies: DailyDependencies) {
  const { db, engine } = dependencies;
  const loadRecord = prepareLoadRecord(db);

  return async function getDailyReading(userId: string, date: string): Promise<ReadingResponse> {
    const id = getDailyReadingId(date);
    const [storedProfile, storedReading] = await Promise.all([
      loadRecord(userId, 'profile', PROFILE_ID),
      loadRecord(userId, 'dailyReading', id),
    ]);
    const profile = storedProfile?.data;
    if (!profile) throw new ApiError('profile_required');
    const reading = storedReading?.data;
    if (reading?.birthDate === profile.birthDate && reading.gender === profile.gender) {
      return createDailyResponse(reading);
    }

    const outcome = await runLeasedJob(db, {
      userId,
      date,
      claim: { kind: 'daily' },
      // Requests that would replace the same stored version share one generation.
      key: `${id}:${storedReading?.seq ?? 0}`,
      request: null,
      onReserve: (tx) => assertAiConsent(tx, userId, engine.providerName),
      async generate() {
        const data = await generateDailyReading(dependencies, userId, profile, date);
        return {
          status: 'done',
          save: (tx) => writeRecords(tx, userId, [{ kind: 'dailyReading', id, data }]),
        };
      },
    });
    if (outcome.status !== 'done') return outcome;

    const data = await findRecord(db, userId, 'dailyReading', id);
    if (!data) throw new ApiError('not_found');
    return createDailyResponse(data);
  };
}
