import { useRef, useState } from 'react';
import { View } from 'react-native';
import { FOCUS_LANDING } from '@/components/ui/focusStyles';
import { Loading, LoadingBlock } from '@/components/ui/Loading';
import { Text } from '@/components/ui/Text';
import { useLaterParts } from '@/components/useLaterParts';
import { radius, size, space } from '@/constants/metrics';
import { useSearchResults } from '@/hooks/useSearchResults';
import { themedStyles } from '@/hooks/useTheme';
import { useTuckOnScroll } from '@/hooks/useTuckOnScroll';
import { useWidthClass } from '@/hooks/useWidthClass';
import { FloatingControls, USUAL_CONTROLS_HEIGHT } from './FloatingControls';
import { KeywordField } from './KeywordField';
import { MarketSwitch } from './MarketSwitch';
import { OpenFiltersButton } from './OpenFiltersButton';
import { ResultsList } from './ResultsList';
import type { SearchProps } from './searchProps';
import { SkipToResults } from './SkipToResults';

const FILTER_COLUMN_WIDTH = 300;

export function BrowseView(props: SearchProps) {
  return useWidthClass().wide ? <BesideFilters {...props} /> : <UnderControls {...props} />;
}

function UnderControls(props: SearchProps) {
  const results = useSearchResults(props.search);
  const [controlsHeight, setControlsHeight] = useState(USUAL_CONTROLS_HEIGHT);
  const { onScroll, ...tuck } = useTuckOnScroll(controlsHeight - size.search);
  return (
    <View style={useStyles().clipped}>
      <FloatingControls
        {...tuck}
        onHeight={setControlsHeight}
        field={<KeywordField {...props} trailing={<OpenFiltersButton {...props} />} />}
        marketSwitch={<MarketSwitch {...props} summary={results.summary} />}
      />
      <ResultsList {...props} results={results} topInset={controlsHeight} onScroll={onScroll} />
    </View>
  );
}

function BesideFilters(props: SearchProps) {
  const styles = useStyles();
  const results = useSearchResults(props.search);
  // The column's code waits for the first horses, so that it never delays them.
  const parts = useLaterParts(results.status !== 'loading');
  const beside = useRef<View>(null);
  return (
    <View style={styles.sideBySide}>
      <Text heading={1} style={styles.unseen}>
        Browse horses and ponies
      </Text>
      <SkipToResults results={beside} />
      <View style={styles.filters}>
        {parts ? (
          <parts.FilterColumn search={props.search} onChange={(search) => props.edit(() => search)} />
        ) : (
          <Loading label="Loading filters" style={styles.comingFilters}>
            {[1, 2, 3].map((block) => (
              <LoadingBlock key={block} height={2 * space.vast} borderRadius={radius.field} />
            ))}
          </Loading>
        )}
      </View>
      <View ref={beside} {...FOCUS_LANDING} style={styles.clipped}>
        <View style={styles.controls}>
          <View style={styles.field}>
            <KeywordField {...props} />
          </View>
          <View style={styles.market}>
            <MarketSwitch {...props} summary={results.summary} />
          </View>
        </View>
        <ResultsList {...props} results={results} />
      </View>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  clipped: { flex: 1, overflow: 'hidden' },
  sideBySide: { flex: 1, flexDirection: 'row', gap: space.sm, paddingLeft: space.xxl, paddingRight: space.lg },
  unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', opacity: 0 },
  filters: {
    width: FILTER_COLUMN_WIDTH,
    marginVertical: space.xl,
    borderRadius: radius.row,
    backgroundColor: colours.card,
    overflow: 'hidden',
  },
  comingFilters: { gap: space.xl, padding: space.lg },
  controls: {
    zIndex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    gap: space.md,
    paddingTop: space.xl,
    paddingBottom: space.md,
    paddingHorizontal: space.lg,
  },
  field: { zIndex: 1, flexGrow: 4, flexBasis: 360 },
  market: { flexGrow: 1, flexBasis: 360, minHeight: size.search },
}));
