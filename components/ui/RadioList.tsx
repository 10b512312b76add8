import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZE, SPACE } from '@/constants/metrics';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface Props<Value extends string> {
  label: string;
  /** Each value with its words, in the order shown. */
  options: Record<Value, string>;
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function RadioList<Value extends string>(props: Props<Value>): ReactElement {
  const { label, options, value, onChange } = props;
  return (
    <View role="radiogroup" aria-label={label}>
      {(Object.keys(options) as Value[]).map((option) => {
        const chosen = option === value;
        return (
          <Touchable
            key={option}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option)}
            style={styles.option}>
            <Icon
              name={chosen ? 'check-circle' : 'circle-thin'}
              size="large"
              tone={chosen ? 'action' : 'secondary'}
            />
            <AppText variant={chosen ? 'strong' : 'body'} style={styles.words}>
              {options[option]}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  option: { minHeight: SIZE.touch, flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  words: { flex: 1 },
});
