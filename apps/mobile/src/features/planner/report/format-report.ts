import { formatDay, formatFullDay } from '@fsf/lore/dates';
import {
  AFFLICTED_ROOMS_TEXT,
  NO_CHANGEOVER_DAY_TEXT,
  describeAfflictedRoom,
  describeCureMove,
} from '@fsf/lore/home/changeover';
import {
  formatFacing,
  formatPieceUsers,
  formatRoomName,
  listUserNames,
} from '@fsf/lore/home/labels';
import { listLayers } from '@fsf/lore/home/layers';
import {
  COMPASS_SENSITIVE_TEXT,
  VERDICT_NAMES,
  describeCompensation,
  describeForm,
  formatPlacement,
} from '@fsf/lore/home/placement';
import { explainUserRating } from '@fsf/lore/home/placement-reasons';
import { createYearLayer } from '@fsf/lore/home/star-layers';
import { describeTask, formatTaskLocation } from '@fsf/lore/home/tasks';
import { SECTOR_NAMES, formatList } from '@fsf/lore/names';
import type { CalendarDay, DerivedChart } from '@fsf/metaphysics';
import { getSideDirection, type Furniture } from '@fsf/metaphysics/home';
import {
  findCompensations,
  evaluatePiece,
  listPiecesToPlace,
  listTasks,
  planChangeover,
  solvePiece,
  type HomeAnalysis,
  type HomeTask,
} from '@fsf/metaphysics/home/advice';
import escapeHtml from 'escape-html';

import type { Size } from '../../../ui/floor-plan/viewport';
import type { Scene } from '../advice/draw-scene';
import type { HouseholdMember } from '../use-household-candidates';
import type { TaskStatus } from '../use-task-statuses';
import { formatSceneSvg } from './format-svg';
import { REPORT_STYLES } from './report-styles';

interface Report {
  homeName: string;
  analysis: HomeAnalysis;
  residents: HouseholdMember[];
  getTaskStatus: (key: string) => TaskStatus;
  seekerChart: DerivedChart;
  today: CalendarDay;
}

/** All text enters the document through this function, so a name is never read as markup. */
function formatElement(tag: string, text: string): string {
  return `<${tag}>${escapeHtml(text)}</${tag}>`;
}

function formatItem(title: string, lines: readonly string[]): string {
  return `<div class="item">${formatElement('h3', title)}${lines.map((line) => formatElement('p', line)).join('')}</div>`;
}

function formatPlanFigure(scene: Scene, size: Size, caption: string): string {
  return `<figure>${formatSceneSvg(scene, size)}${formatElement('figcaption', caption)}</figure>`;
}

function formatPieceItem(piece: Furniture, { analysis, residents }: Report): string {
  const verdict = evaluatePiece(analysis, piece);
  const solution = solvePiece(analysis, piece);
  const suggestions = solution.status === 'solved' ? solution.suggestions : [];
  const improvements = suggestions.some(({ isCurrent }) => isCurrent)
    ? []
    : suggestions.slice(0, 1);

  return formatItem(
    `${formatPieceUsers(piece, residents)}: ${formatPlacement(verdict).toLowerCase()}`,
    [
      `${formatRoomName(analysis.plan, piece.roomId)}. ${VERDICT_NAMES[verdict.rating]}. ${describeForm(verdict)}`,
      ...verdict.userRatings
        .map((userRating) => explainUserRating(userRating, residents))
        .map(({ title, text }) => `${title}. ${text}`),
      ...findCompensations(analysis, verdict).map((compensation) =>
        describeCompensation(compensation, residents),
      ),
      ...improvements.map(
        (best) =>
          `Suggested instead: ${formatPlacement(best).toLowerCase()} (${formatRoomName(analysis.plan, best.piece.roomId)}).`,
      ),
      ...(verdict.isCompassSensitive ? [COMPASS_SENSITIVE_TEXT] : []),
    ],
  );
}

function formatTaskItem(task: HomeTask, { analysis, residents, getTaskStatus }: Report): string {
  const { action, observation } = describeTask(task.reason, residents, analysis.chineseYear);
  return formatItem(`${getTaskStatus(task.key) === 'done' ? '✓' : '○'} ${action}`, [
    `${formatTaskLocation(task, analysis.plan)}. ${observation}.`,
    ...(task.isCompassSensitive ? [COMPASS_SENSITIVE_TEXT] : []),
  ]);
}

function formatChangeover({ analysis, residents, today }: Report): string[] {
  const { chineseYear, deadline, moves, afflictedRooms, day } = planChangeover(
    analysis,
    today,
    residents,
  );
  return [
    formatElement('h2', `To move by ${formatDay(deadline)}`),
    formatItem('A day that suits the household', [
      day ? formatFullDay(day.date) : NO_CHANGEOVER_DAY_TEXT,
    ]),
    ...moves
      .map((move) => describeCureMove(move, analysis.plan))
      .map(({ title, text }) => formatItem(title, [text])),
    ...afflictedRooms
      .map((room) => describeAfflictedRoom(room, analysis.plan, chineseYear))
      .map(({ title, text }) => formatItem(title, [`${text}. ${AFFLICTED_ROOMS_TEXT}`])),
  ];
}

/** A self-contained HTML document for the device to print as a PDF. */
export function formatReport(report: Report): string {
  const { homeName, analysis, residents, getTaskStatus, seekerChart, today } = report;
  const { plan, chineseYear } = analysis;
  const { grid, chart: houseChart } = analysis.orientation;
  const pieces = [...listPiecesToPlace(analysis, 'bed'), ...listPiecesToPlace(analysis, 'desk')];
  const featuredPieces = pieces
    .filter(({ userIds }) => userIds.length > 0)
    .map((piece) => ({ piece, userNames: listUserNames(piece, residents) }));
  const yearLayer = createYearLayer(seekerChart.kua, chineseYear);
  const otherLayers = listLayers({ seekerChart, residents, houseChart, today }).filter(
    ({ id }) => id !== yearLayer.id,
  );

  const body = [
    `<div class="brand">Feng Shui Fortune · ${formatDay(today)}</div>`,
    formatElement('h1', homeName),
    formatElement('p', `Facing: ${formatFacing(analysis.orientation)}`),
    formatElement(
      'p',
      formatList(residents.map(({ name, kua }) => (kua ? `${name} (Kua ${kua})` : name))),
    ),
    formatPlanFigure(
      { plan, grid, layer: yearLayer, featuredPieces },
      { width: 640, height: 440 },
      `${SECTOR_NAMES[getSideDirection(plan.facing, 'top')]} is at the top. ${yearLayer.caption}: ● lucky, – neutral, ▲ caution.`,
    ),
    pieces.length > 0 ? formatElement('h2', 'Beds and desks') : '',
    ...pieces.map((piece) => formatPieceItem(piece, report)),
    formatElement('h2', 'To do'),
    ...listTasks(analysis)
      .filter(({ key }) => getTaskStatus(key) !== 'dismissed')
      .map((task) => formatTaskItem(task, report)),
    ...formatChangeover(report),
    '<div class="layers">',
    formatElement('h2', 'The nine sectors'),
    ...otherLayers.map((layer) =>
      formatPlanFigure(
        { plan, grid, layer },
        { width: 400, height: 330 },
        `${layer.name}. ${layer.caption}.`,
      ),
    ),
    '</div>',
    formatElement(
      'footer',
      'Traditional guidance, for reflection. Keep exits clear, and anything flammable away from the stove.',
    ),
  ];

  return `<!doctype html><html lang="en-GB"><head><meta charset="utf-8">${formatElement('title', homeName)}<style>${REPORT_STYLES}</style></head><body>${body.join('')}</body></html>`;
}
