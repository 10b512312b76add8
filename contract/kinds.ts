export const CATEGORIES = ['transfer', 'player', 'team', 'league'] as const;
export type Category = (typeof CATEGORIES)[number];

/** The steps of a transfer, in the order that they happen. */
export const TRANSFER_STEPS = ['offer', 'personal_terms', 'medical', 'official'] as const;
export const TRANSFER_STAGES = ['none', ...TRANSFER_STEPS] as const;
export type TransferStage = (typeof TRANSFER_STAGES)[number];

/** A held item waits for a moderator to say whether it is league news. Only the console shows it. */
export const ITEM_STATUSES = ['pending', 'published', 'failed', 'hidden', 'held'] as const;
export type ItemStatus = (typeof ITEM_STATUSES)[number];

export const ENGINES = ['writer', 'model', 'moderator'] as const;
export type Engine = (typeof ENGINES)[number];

export const REACTION_KINDS = ['like', 'fire', 'doubt'] as const;
export type ReactionKind = (typeof REACTION_KINDS)[number];

export const COMMENT_TARGETS = ['news', 'poll', 'match'] as const;
export type CommentTarget = (typeof COMMENT_TARGETS)[number];

export const COMMENT_STATUSES = ['visible', 'hidden_by_mod', 'deleted'] as const;
export type CommentStatus = (typeof COMMENT_STATUSES)[number];

/** What members write, report and have hidden. */
export const POST_KINDS = ['comment', 'chat'] as const;
export type PostKind = (typeof POST_KINDS)[number];

export const REPORT_STATES = ['open', 'upheld', 'dismissed'] as const;

export const REPORT_REASONS = ['spam_ad', 'abuse', 'harassment_hate', 'sexual', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

/** What a reader finds wrong with an item's Korean. */
export const TRANSLATION_FAULTS = ['meaning', 'name', 'number', 'awkward'] as const;
export type TranslationFault = (typeof TRANSLATION_FAULTS)[number];

export const CURRENCIES = ['GBP', 'EUR', 'USD'] as const;
export type Currency = (typeof CURRENCIES)[number];
export const CURRENCIES_KO = { GBP: '파운드', EUR: '유로', USD: '달러' } as const;

export const PROVIDERS = ['kakao', 'apple', 'google'] as const;
export type Provider = (typeof PROVIDERS)[number];

export const MATCH_STATUSES = ['scheduled', 'live', 'finished', 'postponed'] as const;
export type MatchStatus = (typeof MATCH_STATUSES)[number];

/** The states that can turn bad, and need the operator. */
export const PROBLEMS = [
  'database',
  'publishing',
  'sources',
  'model',
  'waiting',
  'reports',
  'poll',
] as const;
export type Problem = (typeof PROBLEMS)[number];

export const MODERATION_ACTIONS = [
  'reports_upheld',
  'reports_dismissed',
  'comment_hidden',
  'comment_restored',
  'chat_hidden',
  'chat_restored',
  'member_suspended',
  'member_reinstated',
  'poll_written',
  'poll_removed',
  'poll_closed',
  'won_rate_set',
  'notice_posted',
  'notice_removed',
  'source_polled',
  'source_tried',
  'source_added',
  'source_paused',
  'source_resumed',
  'source_removed',
  'item_retried',
  'items_retried',
  'item_corrected',
  'item_hidden',
  'item_restored',
  'item_written',
  'item_added',
  'item_dismissed',
  'item_released',
  'translation_kept',
  'name_added',
  'moderator_added',
  'moderator_reset',
  'moderator_removed',
] as const;
export type ModerationAction = (typeof MODERATION_ACTIONS)[number];
