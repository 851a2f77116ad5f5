import type { IdentityProviderId } from '@fsf/contract/auth';
import type { ChatContext, ChatTurn } from '@fsf/contract/chat';
import type { RetakeReason } from '@fsf/contract/images';
import type { PalmFacts } from '@fsf/contract/palm';
import type { RoomFacts } from '@fsf/contract/room';
import type { Section } from '@fsf/contract/sections';
import type { SeekerFacts } from '@fsf/contract/seeker-facts';
import type { SpreadId } from '@fsf/lore/spreads';
import type { DerivedChart } from '@fsf/metaphysics';
import type { PhotoAnalyzer } from '@fsf/vision/photo-analyzer';

interface CommonInputs {
  /** The seeker's local date. */
  date: string;
  /** The sections to write, in order. The keys are fixed; an engine may reword a title. */
  sections: readonly Pick<Section, 'key' | 'title'>[];
}

/** The calculated facts of each kind. None has a field for a name, an address or an account id. */
export interface EngineInputs {
  daily: CommonInputs & { facts: SeekerFacts };
  spread: CommonInputs & { spreadId: SpreadId; cardNumbers: number[]; question?: string };
  palm: CommonInputs & { facts: PalmFacts };
  room: CommonInputs & { facts: RoomFacts };
  chat_summary: CommonInputs & { facts: SeekerFacts; turns: ChatTurn[] };
}

export type EngineKind = keyof EngineInputs;

export type EngineResult =
  { status: 'done'; sections: Section[] } | { status: 'no_subject'; reason?: RetakeReason };

/** Writes prose about given facts. It throws on failure and never retries: the server does. */
export interface ReadingEngine {
  /** The outside AI provider that receives the data. When set, seekers must consent first. */
  providerName?: string;
  generate<Kind extends EngineKind>(
    kind: Kind,
    chart: DerivedChart,
    inputs: EngineInputs[Kind],
    /** An upright JPEG without metadata, for `palm` and `room`. */
    image?: Uint8Array,
    signal?: AbortSignal,
  ): Promise<EngineResult>;
  chat(text: string, context: ChatContext, signal?: AbortSignal): Promise<string>;
}

/**
 * Keeps JPEG files under `users/{userId}/`, and restore markers, which are empty files, under
 * `markers/`. Deleting what does not exist succeeds.
 */
export interface ImageStore {
  putImage(userId: string, imageId: string, jpeg: Uint8Array): Promise<void>;
  getImage(userId: string, imageId: string): Promise<Buffer | undefined>;
  deleteImage(userId: string, imageId: string): Promise<void>;
  deleteUserImages(userId: string): Promise<void>;
  putMarker(name: string): Promise<void>;
  /** One page of the names that sort after `afterName`, ascending. It is empty only at the end. */
  listMarkers(afterName: string): Promise<string[]>;
  deleteMarker(name: string): Promise<void>;
}

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  sendMail(message: MailMessage): Promise<void>;
}

/** An OpenID Connect issuer. The server verifies its ID tokens against these values. */
export interface IdentityProvider {
  issuers: string[];
  /** Our client ids. */
  audiences: string[];
  jwksUrl: string;
  /** Apple requires an app to revoke its grant when the account is deleted. */
  grants?: {
    /** Returns the refresh token. `clientId` is the verified ID token's audience. */
    exchangeCode(authorizationCode: string, clientId: string): Promise<string>;
    revokeToken(refreshToken: string, clientId: string): Promise<void>;
  };
}

export interface StorePurchase {
  /** `subscription` or `spread.<id>`. */
  productId: string;
  /** The end of access, including any grace period. Null for a permanent purchase. */
  expiresAt: Date | null;
  isSandbox: boolean;
}

/** The store's record of purchases, keyed by account id. It is the only source of entitlements. */
export interface StoreService {
  /** Returns current and expired purchases, and no refunded ones. */
  getPurchases(userId: string, signal: AbortSignal): Promise<StorePurchase[]>;
  /** Succeeds for an unknown customer. */
  deleteCustomer(userId: string, signal: AbortSignal): Promise<void>;
  /**
   * Enables `POST /webhooks/store`. Returns the customer ids that the event names, or undefined
   * if `authorization` is wrong. The server reads the purchases of those that are its accounts.
   */
  parseWebhook?(authorization: string | undefined, body: unknown): string[] | undefined;
}

export interface Monitoring {
  /** `error.message` may quote a seeker's text: send only the type, the stack frames and `tags`. */
  captureError(error: unknown, tags: Record<string, string>): void;
  /** Sends buffered reports. The server awaits it as the last step of closing. */
  flush?(): Promise<void>;
}

export interface RateLimits {
  /** Per client address and server process, on every API route. */
  requestsPerMinute: number;
  /** Per client address, on the `/auth` routes that need no token. */
  authRequestsPerHour: number;
  /** Per e-mail address. */
  failedSignInsPerHour: number;
  /** Per e-mail address. */
  codesPerHour: number;
}

export interface ServerSettings {
  databaseUrl: string;
  /** Connections per process. Defaults to 10. */
  databasePoolSize?: number;
  /** A copy of `apps/server/migrations`. */
  migrationsDirectory: string;
  /** Keys the HMAC of mailed codes. It must be the same in every process. */
  secret: string;
  /** Overrides the defaults in `http/rate-limits.ts`. */
  rateLimits?: Partial<RateLimits>;
  /** The addresses or CIDR ranges of the proxies whose `X-Forwarded-For` is believed. */
  trustedProxies?: string[];
  /** The deadline over both attempts of one generation. Defaults to 30 s, which is its maximum. */
  generationTimeoutMs?: number;
  /** For each call to the mailer, the store, the image store or an issuer. Defaults to 10 s. */
  serviceTimeoutMs?: number;
  /** How often expired rows are removed and unfinished deletions retried. Defaults to 60 s. */
  maintenanceIntervalMs?: number;
  /** Origins besides the server's own that may call the API from a browser; `true` allows all. */
  corsOrigins?: string[] | true;
  /** The web build to serve, and the third-party origins that it loads from or connects to. */
  web?: { directory: string; extraOrigins: string[] };
  /** JSON lines go to `stream`, or to standard output. Without `log` nothing is written. */
  log?: { level: string; stream?: { write(line: string): void } };
}

/** What an entry point hands to `createServer`. */
export interface Services {
  settings: ServerSettings;
  engine: ReadingEngine;
  imageStore: ImageStore;
  /** The server closes it when it shuts down. */
  photoAnalyzer: PhotoAnalyzer;
  mailer: Mailer;
  identityProviders: Partial<Record<IdentityProviderId, IdentityProvider>>;
  store: StoreService;
  monitoring: Monitoring;
}
