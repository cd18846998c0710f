import { TEXT_LIMITS } from '@horse-marketplace/domain/limits';
import { useRef, useState, type FocusEvent, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type TextInput } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { SearchField } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/metrics';
import { useKeywords } from '@/hooks/useKeywords';
import { RecentSearches } from './RecentSearches';
import type { SearchProps } from './searchProps';

/** On the web, Tab can carry the focus from the input to the recent searches, which must stay for it. */
function movesWithin(event: unknown) {
  const { currentTarget, relatedTarget } = event as FocusEvent;
  return Platform.OS === 'web' && currentTarget.contains(relatedTarget);
}

export function KeywordField({ search, edit, trailing }: SearchProps & { trailing?: ReactNode }) {
  const keywords = useKeywords(search.q ?? '', edit);
  const input = useRef<TextInput>(null);
  const [offering, setOffering] = useState(false);

  function submit(typed: string) {
    keywords.submit(typed);
    setOffering(false);
    input.current?.blur();
  }

  return (
    <View onBlur={(event) => movesWithin(event) || setOffering(false)}>
      <SearchField
        ref={input}
        label="Search horses"
        placeholder="Try “15.2hh cob under 8k”"
        maxLength={TEXT_LIMITS.keywords.max}
        value={keywords.text}
        trailing={trailing}
        onChangeText={keywords.type}
        onSubmitEditing={() => keywords.submit(keywords.text)}
        onKeyPress={({ nativeEvent }) => nativeEvent.key === 'Escape' && setOffering(false)}
        onFocus={() => setOffering(true)}
        onBlur={() => {
          keywords.leave();
          if (Platform.OS !== 'web') setOffering(false);
        }}
      />
      <View aria-live="polite">
        {keywords.hints.map((hint) => (
          <View key={hint} style={styles.hint}>
            <Icon name="information-circle-outline" size="sm" colour="accentText" />
            <Text variant="small" style={styles.words}>
              {hint}
            </Text>
          </View>
        ))}
      </View>
      {offering && keywords.text === '' && keywords.recent.length > 0 && (
        <RecentSearches searches={keywords.recent} onPick={submit} onClear={keywords.forgetRecent} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingTop: space.sm,
    paddingHorizontal: space.sm,
  },
  words: { flex: 1 },
});
