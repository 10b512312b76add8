import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ClubBadge } from '@/components/ui/ClubBadge';
import { SIZE, SPACE } from '@/constants/metrics';
import { PICTURE } from '@/constants/reelPicture';
import { OPENING, REELS } from '@/constants/strings/reels';
import { paintOfPicture } from '@/contract/picture';
import type { TeamId } from '@/contract/teams';
import { useNow } from '@/hooks/useNow';
import { useSampleMode } from '@/hooks/useSampleMode';
import { useTeams } from '@/hooks/useTeams';
import { dotted } from '@/lib/byline';
import { tallyClubs, type Fixtures } from '@/lib/reels/night';
import type { Reel } from '@/lib/reels/reel';
import { koreanDay } from '@/lib/time';
import { FixtureCard, FIXTURE_HEIGHT } from './FixtureCard';
import type { Frame } from './frame';
import { Panel } from './pictures/Panel';
import { PictureText } from './pictures/PictureText';
import { ReelGround } from './ReelGround';

const PANEL = { least: 130, roomy: 250 };
const HEADLINE_HEIGHT = 44;
const MOST_HEADLINES = 5;
/** The words around the count, in ems of the count. */
const WORDS_EMS = 1.5;
const TALLY = { badge: 34, width: 62 };

interface Props {
  /** The cards that follow, in their order. */
  reels: Reel[];
  /** The chosen team, or else the member's. */
  team: TeamId | null;
  fixtures: Fixtures;
  frame: Frame;
  onBegin: () => void;
}

/** The night in one card: how many stories follow, and the team's last result and next match. */
export function OpeningCard({ reels, team, fixtures, frame, onBegin }: Props): ReactElement {
  const club = useTeams().find(({ id }) => id === team) ?? null;
  const { fill, ink } = paintOfPicture({ club, halted: false });
  const ofTeam = reels.filter(({ item }) => team && item.teamIds.includes(team)).length;

  const room = (frame.height - frame.top - SIZE.mainButton - SPACE.xxl) / frame.fontScale;
  const matches = [fixtures.last, fixtures.next]
    .filter((match) => match !== undefined)
    .slice(0, Math.max(Math.floor((room - PANEL.least) / FIXTURE_HEIGHT), 0));
  const spare = room - matches.length * FIXTURE_HEIGHT - PANEL.roomy;
  const headlines = reels.slice(
    0,
    Math.min(Math.max(Math.floor((spare - SPACE.xl) / HEADLINE_HEIGHT), 0), MOST_HEADLINES),
  );
  const roomy = spare >= 0;
  const inner = frame.width - 2 * (SPACE.lg + PICTURE.padding);
  const countEms = WORDS_EMS + String(reels.length).length / 2;
  const count = Math.min(PICTURE.digits * (roomy ? 1.5 : 0.8), inner / countEms);

  return (
    <View testID="opening" style={[styles.card, { paddingTop: frame.top + SPACE.xs }]}>
      <ReelGround color={fill} />
      <Panel club={club} halted={false} style={[styles.panel, !roomy && styles.tight]}>
        <PictureText variant="strong" size={PICTURE.club} color={ink}>
          {dotted(koreanDay(useNow()), useSampleMode() && REELS.sample)}
        </PictureText>
        <View>
          <View
            accessible
            role="heading"
            aria-level={2}
            aria-label={OPENING.title(reels.length)}
            style={styles.count}>
            <PictureText size={count / 3} color={ink}>
              {OPENING.lead}
            </PictureText>
            <PictureText variant="figureHero" size={count} leading={1.05} color={ink}>
              {String(reels.length)}
            </PictureText>
            <PictureText size={count / 3} color={ink}>
              {OPENING.unit}
            </PictureText>
          </View>
          {club && ofTeam > 0 && ofTeam < reels.length && (
            <PictureText variant="lead" size={PICTURE.club} color={ink}>
              {OPENING.ofTeam(club.shortKo, ofTeam)}
            </PictureText>
          )}
        </View>
        {roomy && (
          <View style={styles.tallies}>
            {tallyClubs(reels)
              .slice(0, Math.floor(inner / TALLY.width))
              .map((tally) => (
                <View key={tally.club.id} style={styles.tally}>
                  <ClubBadge club={tally.club} size={TALLY.badge} />
                  <PictureText variant="figureHero" size={PICTURE.state} color={ink}>
                    {String(tally.count)}
                  </PictureText>
                </View>
              ))}
          </View>
        )}
      </Panel>
      {matches.map((match) => (
        <FixtureCard key={match.id} match={match} />
      ))}
      {headlines.length > 0 && (
        <Card style={styles.headlines}>
          {headlines.map(({ id, item }, at) => (
            <View key={id} style={styles.headline}>
              <AppText variant="figure" tone="action">
                {at + 1}
              </AppText>
              <AppText variant="label" numberOfLines={2} style={styles.fill}>
                {item.titleKo}
              </AppText>
            </View>
          ))}
        </Card>
      )}
      <Button label={OPENING.begin} icon="angle-double-up" onPress={onBegin} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
  panel: { flex: 1, justifyContent: 'space-between', padding: PICTURE.padding },
  tight: { paddingVertical: SPACE.md },
  count: { flexDirection: 'row', alignItems: 'baseline', gap: SPACE.xs + 2 },
  tallies: { flexDirection: 'row' },
  tally: { width: TALLY.width, flexDirection: 'row', alignItems: 'center', gap: 2 },
  headlines: { paddingTop: SPACE.sm, paddingBottom: SPACE.sm },
  headline: {
    minHeight: HEADLINE_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
  },
  fill: { flex: 1 },
});
