import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/FontAwesome.json';
import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

interface Props {
  name: keyof typeof glyphs;
  size: number;
  color: string;
}

/** Draws from the page's own cut-down icon font, so the full one is never fetched. */
export function Glyph({ name, size, color }: Props): ReactElement {
  return (
    <Text aria-hidden style={[styles.glyph, { color, fontSize: size, lineHeight: size }]}>
      {String.fromCodePoint(glyphs[name])}
    </Text>
  );
}

const styles = StyleSheet.create({ glyph: { fontFamily: 'FontAwesome', userSelect: 'none' } });
