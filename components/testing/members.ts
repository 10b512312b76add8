import { useBlockList } from '@/hooks/stores/blockList';
import { forgetDrafts } from '@/hooks/stores/drafts';
import { useSession } from '@/hooks/stores/session';
import { useSignInGate } from '@/hooks/stores/signInGate';

export const aProfile = (fields = {}) => ({
  userId: 'me',
  nickname: '새벽축구',
  teamId: 'tottenham',
  createdAt: '2027-01-01T00:00:00.000Z',
  status: 'active',
  suspendedUntil: null,
  provider: 'kakao',
  ...fields,
});

/** Starts the member stores afresh: as a guest's, or signed in with this profile. */
export function startAs(profile) {
  useSession.setState({ token: profile && 'token', profile });
  useSignInGate.setState({ open: false, waiting: null });
  useBlockList.setState({ blocked: [] });
  forgetDrafts();
}
