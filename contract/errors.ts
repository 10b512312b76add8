/** Every refusal of the API and the socket. Clients act on the code and show their own words. */
export const REFUSALS = {
  bad_request: { status: 400, message: 'The request is not valid' },
  bad_cursor: { status: 400, message: 'The cursor is malformed: pass a nextCursor unchanged' },
  nickname_invalid: { status: 400, message: 'A nickname has 2 to 12 visible characters' },
  body_empty: { status: 400, message: 'The text is empty' },
  body_too_long: { status: 400, message: 'The text is too long' },
  personal_data: {
    status: 400,
    message: 'The text holds what looks like a phone number. Personal data cannot be posted',
  },
  stacked_marks: { status: 400, message: 'A character has too many accents or joined parts' },
  abusive_text: { status: 400, message: 'The text holds a word that is not allowed here' },
  cannot_block_self: { status: 400, message: 'You cannot block yourself' },
  too_many_blocks: { status: 400, message: 'The block list is full' },
  cannot_report_self: { status: 400, message: 'You cannot report your own post' },
  sign_in_required: { status: 401, message: 'Sign in to do this' },
  sign_in_failed: { status: 401, message: 'The sign-in could not be verified' },
  onboarding_required: { status: 403, message: 'Choose a nickname first' },
  suspended: { status: 403, message: 'Suspended users can read but cannot post' },
  forbidden: { status: 403, message: 'This is not yours to change' },
  not_found: { status: 404, message: 'Not found' },
  nickname_taken: { status: 409, message: 'This nickname is already taken' },
  nickname_reserved: { status: 409, message: 'This nickname could pass for the staff' },
  poll_closed: { status: 409, message: 'This poll has closed' },
  already_voted: { status: 409, message: 'You have already voted in this poll' },
  already_reported: { status: 409, message: 'You have already reported this' },
  chat_closed: { status: 409, message: 'Chat is open only while the match is live' },
  conflict: { status: 409, message: 'This has changed in the meantime' },
  too_large: { status: 413, message: 'The request is too large' },
  comment_rate: { status: 429, message: 'Comments are limited to 10 per minute' },
  chat_rate: { status: 429, message: 'Chat is limited to 1 message per 3 seconds' },
  rate_limited: { status: 429, message: 'Too many requests. Try again shortly' },
  unavailable: { status: 503, message: 'The server could not do this. Try again shortly' },
} as const satisfies Record<string, { status: number; message: string }>;

export type ErrorCode = keyof typeof REFUSALS;

export interface ErrorBody {
  code: ErrorCode;
  message: string;
}

/** What can be wrong with one field of a console form. Each is a 400 that names the field. */
export const FIELD_FAULTS = {
  field_empty: 'is empty',
  field_too_long: 'is too long',
  too_many_sentences: 'has more sentences than a summary may',
  option_repeated: 'repeats an earlier option',
  closes_before_opening: 'must come after the opening',
  opens_in_the_past: 'is more than a day ago',
  not_a_rate: 'must be a number from 500 to 5,000',
  closes_in_the_past: 'has already passed',
  not_a_link: 'must be an http or https address',
  link_taken: 'is the link of an item that is already here',
  private_address: 'is a private address, which only the SOURCES file can allow',
  source_taken: 'is already a source',
  too_many_sources: 'would be one source more than the limit',
  not_a_time_zone: 'must be a zone such as Europe/London',
  not_past: 'must be a time that has passed, in this century',
  unknown_club: 'names a club that the glossary lacks',
  not_latin: 'must be a name in Latin letters',
  not_hangul: 'must be a name in Hangul',
} as const;

export type FieldFaultCode = keyof typeof FIELD_FAULTS;

export interface FieldFaultBody {
  code: FieldFaultCode;
  message: string;
  /** Such as `question` or `options.2`. */
  field: string;
}
