import type { ReactElement } from 'react';
import { ClubBadge } from '@/components/ui/ClubBadge';
import { ListRow } from '@/components/ui/ListRow';
import { Tag } from '@/components/ui/Tag';
import { NEWS } from '@/constants/strings/news';
import type { ClubRef } from '@/contract/schemas/common';
import type { DevelopmentSummary } from '@/contract/schemas/news';
import type { EventStep } from '@/contract/steps';
import { useNow } from '@/hooks/useNow';
import { useOpen } from '@/hooks/useOpen';
import { creditOf, dotted } from '@/lib/byline';
import { postedAgo } from '@/lib/time';

const TONES: Partial<Record<EventStep, 'action' | 'hot' | 'danger'>> = {
  ...{ done: 'action', fit: 'action', cleared: 'action' },
  ...{
    bid_accepted: 'hot',
    agreed: 'hot',
    personal_terms: 'hot',
    here_we_go: 'hot',
    medical: 'hot',
  },
  ...{
    off: 'danger',
    bid_rejected: 'danger',
    sacked: 'danger',
    out: 'danger',
    surgery: 'danger',
    banned: 'danger',
  },
};

interface Props {
  name: string;
  club?: ClubRef | null;
  /** Said before the development's own fact. */
  note?: string | null;
  development: DevelopmentSummary;
  divided: boolean;
}

/** Where one matter stands, with who reported that and when. It opens the report. */
export function StepRow({ name, club, note, development, divided }: Props): ReactElement {
  const { label, step, fact, lead, sourceCount } = development;
  const open = useOpen('/news/[id]');
  const credit = dotted(
    lead.gossip && NEWS.gossip,
    creditOf(lead).name,
    sourceCount > 1 && NEWS.otherSources(sourceCount - 1),
    postedAgo(lead, useNow()),
  );
  return (
    <ListRow
      label={name}
      detail={[dotted(note, fact), credit].filter(Boolean).join('\n')}
      leading={club && <ClubBadge club={club} size={28} decorative />}
      trailing={label && <Tag label={label} tone={(step && TONES[step]) ?? 'secondary'} />}
      divided={divided}
      onPress={() => open(lead.id)}
    />
  );
}
