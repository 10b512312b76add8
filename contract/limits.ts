export const PAGE_SIZE = 20;
export const HOME_ISSUES = 5;
export const ALL_ISSUES = 30;

export const SUMMARY_MAX_SENTENCES = 2;
export const SUMMARY_MAX_LENGTH = 120;
export const MAX_WRITE_ATTEMPTS = 3;

export const NICKNAME_LENGTH = { min: 2, max: 12 } as const;
export const COMMENT_MAX_LENGTH = 500;
export const COMMENTS_PER_MINUTE = 10;
export const REPORTS_TO_HIDE = 5;
export const REPORT_NOTE_MAX_LENGTH = 200;
export const MINIMUM_AGE = 14;
export const POLL_OPTIONS = { min: 2, max: 4 } as const;

export const CHAT_MAX_LENGTH = 200;
export const CHAT_INTERVAL_SECONDS = 3;
export const CHAT_KEPT_HOURS = 24;
export const MATCH_NEWS_HOURS = 48;

export const SAVED_FEED_ITEMS = 100;

/** Won for one pound, euro or dollar. The range stops a slipped digit. */
export const WON_RATE = { least: 500, most: 5000, keptDays: 30 } as const;

export const LONGEST_SUSPENSION_DAYS = 3650;
/** The most characters in each thing that a moderator types. */
export const CONSOLE_LENGTHS = {
  question: 100,
  option: 40,
  title: 100,
  notice: 4000,
  detail: 1000,
  name: 60,
  sourceName: 100,
  link: 2000,
  headline: 300,
  post: 2000,
} as const;
export const MOST_ITEM_CLUBS = 20;
