import { LOOKUP } from '@/constants/strings/lookup';
import { type Follow, isSameFollow } from '@/lib/follows';
import { arrayOf, isText, objectWith } from '@/lib/shape';
import { createSavedStore } from './savedStore';
import { showToast } from './toast';

const MOST_FOLLOWS = 200;

/** They belong to the device, so a guest has them too. */
export const useFollows = createSavedStore<{ follows: Follow[] }>(
  {
    name: 'follows',
    version: 1,
    fields: { follows: arrayOf(objectWith({ kind: isText, id: isText, name: isText })) },
  },
  () => ({ follows: [] }),
);

export function toggleFollow(subject: Follow): void {
  const { follows } = useFollows.getState();
  const others = follows.filter((follow) => !isSameFollow(follow, subject));
  if (others.length < follows.length) return void useFollows.setState({ follows: others });
  if (follows.length >= MOST_FOLLOWS) return showToast(LOOKUP.tooManyFollows(MOST_FOLLOWS));
  useFollows.setState({ follows: [subject, ...follows] });
  showToast(LOOKUP.followed(subject.name));
}
