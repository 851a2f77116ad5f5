/** Text lengths, in Unicode code points. */
export const TEXT_LIMITS = {
  name: 40,
  homeName: 30,
  homeNotes: 1000,
  crystalNote: 200,
  dateTitle: 60,
  question: 200,
  chatMessage: 1000,
  reportComment: 500,
  minPassword: 8,
  maxPassword: 128,
} as const;

/** Chat messages are counted per local date; palm and room readings per account. */
export const FREE_ALLOWANCES = { chat: 5, palm: 1, room: 1 } as const;

/** Generations per local date. These apply to paying seekers too. */
export const DAILY_CEILINGS = { daily: 3, spread: 200, palm: 200, room: 200, chat: 500 } as const;

/** Failed attempts on one allowance in 24 hours. They are free to the seeker, but call the engine. */
export const MAX_UNCHARGED_ATTEMPTS = 250;

export const SYNC_LIMITS = {
  changesPerRequest: 200,
  rowsPerResponse: 500,
  /** About what one exchange carries each way, so that a slow connection finishes it in time. */
  bytesPerPage: 512 * 1024,
  bytesPerRecord: 128 * 1024,
  bytesPerRequest: 4 * 1024 * 1024,
  recordsPerAccount: 200_000,
} as const;

/** Limit on the long side of a photo, in pixels. */
export const MAX_IMAGE_SIDE = 1600;

export const MINIMUM_AGE_YEARS = 18;

/** The server's deadline for one generation, its retry included. Clients must wait longer. */
export const GENERATION_TIMEOUT_MS = 30_000;
