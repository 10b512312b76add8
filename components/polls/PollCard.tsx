import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Tag } from '@/components/ui/Tag';
import { RADIUS, SPACE } from '@/constants/metrics';
import { ERRORS } from '@/constants/strings/errors';
import { POLLS } from '@/constants/strings/polls';
import type { Poll } from '@/contract/schemas/polls';
import { useMember } from '@/hooks/stores/session';
import { useMemberAction } from '@/hooks/useMemberAction';
import { useNow } from '@/hooks/useNow';
import { useOnline } from '@/hooks/useOnline';
import { useLiveTally } from '@/hooks/usePolls';
import { dotted } from '@/lib/byline';
import { isOpen, totalVotes } from '@/lib/polls';
import { koreanDateTime } from '@/lib/time';
import { Ballot } from './Ballot';
import { PollResults } from './PollResults';

/** Once signed in, the reader gets the ballot in place of the results. */
const showBallot = (): void => undefined;

/** The ballot for a member who can still vote, and the live results for everyone else. */
export function PollCard({ poll, children }: { poll: Poll; children?: ReactNode }): ReactElement {
  const now = useNow();
  const online = useOnline();
  const member = useMember();
  const signIn = useMemberAction(showBallot);
  useLiveTally(poll.id);

  const open = isOpen(poll, now);
  const chosenId = member && poll.myOptionId;
  const canVote = open && member?.status === 'active' && !chosenId;
  return (
    <Card role="article" style={styles.card}>
      <View style={styles.facts}>
        <Tag label={open ? POLLS.open : POLLS.closed} tone={open ? 'action' : 'secondary'} />
        <AppText variant="small" tone="secondary" style={styles.fill}>
          {dotted(
            POLLS.votes(totalVotes(poll)),
            POLLS.closesAt(koreanDateTime(poll.closesAt, now)),
          )}
        </AppText>
      </View>
      <AppText role="heading" aria-level={2} variant="title">
        {poll.question}
      </AppText>
      {canVote ? (
        <Ballot key={poll.id} poll={poll} />
      ) : (
        <PollResults poll={poll} chosenId={chosenId} />
      )}
      {open && !member && (
        <Button label={POLLS.signInToVote} disabled={!online} onPress={() => signIn()} />
      )}
      {(!open || member?.status === 'suspended') && (
        <AppText variant="caption" tone="secondary" centered>
          {open ? ERRORS.suspended : ERRORS.poll_closed}
        </AppText>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.md, borderRadius: RADIUS.lead },
  facts: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  fill: { flex: 1 },
});
