import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { BackHeader } from '@/components/ui/Header';
import { ScreenBody } from '@/components/ui/Screen';
import { ErrorState, LoadingState } from '@/components/ui/States';
import { TextField } from '@/components/ui/TextField';
import { SPACE } from '@/constants/metrics';
import { LOOKUP, SEARCH } from '@/constants/strings/lookup';
import { SEARCH_MAX_LENGTH } from '@/contract/steps';
import { useFollows } from '@/hooks/stores/follows';
import { rememberSearch } from '@/hooks/stores/recentSearches';
import { useSearch } from '@/hooks/useLookup';
import { RecentSearches } from './RecentSearches';
import { SearchFindings } from './SearchFindings';
import { SubjectRows } from './SubjectRows';

function Answer({ words }: { words: string }): ReactElement {
  const { value, error, refresh } = useSearch(words);
  if (error) return <ErrorState error={error} onRetry={refresh} />;
  return value ? <SearchFindings results={value} /> : <LoadingState />;
}

/** Searches as the reader types. A search is remembered once it is entered, or left for a result. */
export function SearchPanel(): ReactElement {
  const [typed, setTyped] = useState('');
  // The field is uncontrolled, so choosing a recent search makes it anew.
  const [chosen, setChosen] = useState({ words: '', round: 0 });
  const { follows } = useFollows();
  const tooLong = typed.trim().length > SEARCH_MAX_LENGTH;
  const words = tooLong ? '' : typed.trim();

  const latest = useRef(words);
  useEffect(() => void (latest.current = words), [words]);
  const remember = useCallback(() => void (latest.current && rememberSearch(latest.current)), []);
  useFocusEffect(useCallback(() => remember, [remember]));

  function choose(recent: string): void {
    setTyped(recent);
    setChosen(({ round }) => ({ words: recent, round: round + 1 }));
  }

  return (
    <>
      <BackHeader>
        <View style={styles.field}>
          <TextField
            key={chosen.round}
            label={SEARCH.field}
            labelHidden
            placeholder={SEARCH.placeholder}
            defaultValue={chosen.words}
            error={tooLong ? SEARCH.tooLong(SEARCH_MAX_LENGTH) : null}
            autoFocus={chosen.round === 0}
            autoCapitalize="none"
            autoCorrect={false}
            clearButtonMode="while-editing"
            enterKeyHint="search"
            onChangeText={setTyped}
            onSubmitEditing={remember}
          />
        </View>
      </BackHeader>
      <ScreenBody>
        {words ? (
          <Answer words={words} />
        ) : (
          <>
            <AppText variant="caption" tone="secondary">
              {SEARCH.hint}
            </AppText>
            <RecentSearches onChoose={choose} />
            <SubjectRows title={LOOKUP.follows} rows={follows} />
          </>
        )}
      </ScreenBody>
    </>
  );
}

const styles = StyleSheet.create({ field: { paddingVertical: SPACE.sm, paddingRight: SPACE.md } });
