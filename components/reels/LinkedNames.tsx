import type { ReactNode } from 'react';
import { Platform, Text, type GestureResponderEvent, type TextStyle } from 'react-native';
import type { PersonRef } from '@/contract/schemas/news';
import { useOpenSubject } from '@/hooks/useOpenSubject';
import { withNames } from '@/lib/reels/names';

/** In a browser an underline would otherwise cut through the foot of Hangul. */
const UNDERLINE = {
  textDecorationLine: 'underline',
  ...Platform.select({ web: { textUnderlineOffset: '0.2em', textDecorationThickness: '0.06em' } }),
} as TextStyle;

interface Props {
  children: string;
  people: PersonRef[];
  /** Of the underline. */
  color: string;
}

/** Inside a text: its words, with each person's name leading to their page. */
export function LinkedNames({ children, people, color }: Props): ReactNode {
  const open = useOpenSubject();
  return withNames(children, people).map(({ text, person }) => {
    if (!person) return text;
    function follow(event: GestureResponderEvent | undefined): void {
      event?.preventDefault();
      open({ kind: 'person', id: person!.id });
    }
    return (
      <Text
        key={person.id}
        role="link"
        {...Platform.select({ web: { href: `/app/person/${encodeURIComponent(person.id)}` } })}
        onPress={follow}
        style={[UNDERLINE, { textDecorationColor: color }]}>
        {text}
      </Text>
    );
  });
}
