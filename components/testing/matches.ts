const club = (id, nameKo) => ({
  ...{ id, nameKo, shortKo: nameKo },
  ...{ color: '#EF0107', badgeUrl: `/badges/${id}.svg` },
});

/** Arsenal lead Chelsea 1-0 after half an hour. */
export function liveMatch(fields = {}) {
  return {
    ...{ id: 'm1', externalId: '1', homeTeam: '아스날', awayTeam: '첼시' },
    ...{ home: club('arsenal', '아스날'), away: club('chelsea', '첼시') },
    ...{ kickoffAt: '2027-01-09T15:00:00.000Z', kickoffDateOnly: false },
    ...{ status: 'live', minute: 30, addedMinute: null, pause: null, homeScore: 1, awayScore: 0 },
    ...{ resultPending: false, stale: false, updatedAt: '2027-01-09T15:30:00.000Z' },
    ...{ lineups: [], stats: [], events: [] },
    ...fields,
  };
}
