/** Who leads a clause about a move. */
export const BUYS = { kind: 'move', lead: 'buyer' } as const;
export const SELLS = { kind: 'move', lead: 'seller' } as const;
/** The words do not say which way the player goes. The rest of the post may. */
export const DEALS = { kind: 'move', lead: 'party' } as const;
export const MOVES = { kind: 'move', lead: 'person' } as const;
export const LEAVES = { kind: 'exit', lead: 'person' } as const;
/** A club and a player, who may be its own. */
export const WITH_PLAYER = { kind: 'unclearDeal', lead: 'party', direct: true } as const;
/** The clause leaves its player to the label before it: "Jo Bloggs: Leeds reject Hull bid". */
export const UNSAID = { name: null } as const;
