import { phrases } from './phrases';

export const WOMEN = phrases(`
  wsl2?; nwsl; uswnt; lioness; uwcl; women; womens; lionesses; ladies; feminin*; femeni*; frauen; lyonnes
`);
/** They have no men's side. */
export const WOMENS_CLUBS =
  /\b(?:Angel City|Bay FC|Gotham|Glasgow City|Houston Dash|Kansas City Current|Orlando Pride|Portland Thorns|Racing Louisville|Roseng[aå]rd|San Diego Wave|Seattle Reign|Utah Royals|Washington Spirit)\b/;
export const BOTH_TEAMS = phrases(
  "men ('s )?(and|or) women; women ('s )?(and|or) men; men 's (team|side)",
);
export const FEMININE = phrases('she; her; herself');
export const MASCULINE = phrases('he; his; him; himself');

/** A woman who owns a club, governs, reports, supports or is family is in the men's news too. */
export const OFF_THE_PITCH = phrases(`
  owners?; stake; consortium; takeover; chair*; chief; director; executive; ceo; employee; secretary; minister; mps?
  police; court; trial; fraud; presenter; pundit; photographer; referee; mascot; supporter
  wife; girlfriend; partner; mother; mum; daughter; widow; woman; father; dad
`);

/** Players and managers whose names do not show it. */
export const WOMEN_IN_FOOTBALL: ReadonlySet<string> = new Set([
  'alex greenwood',
  'andree jeglertz',
  'bunny shaw',
  'dominique janssen',
  'jordan nobbs',
  'kerolin',
  'kim little',
  'marc skinner',
  'martin ho',
  'sam coffey',
  'sam kerr',
  'sydney lohmann',
  'taylor hinds',
  'toni duggan',
]);
