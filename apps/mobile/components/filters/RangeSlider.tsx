import { RANGES, type Measure } from '@horse-marketplace/domain/search/query';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space } from '@/constants/metrics';
import type { FilterEdits } from '@/hooks/useFilterEdits';
import { edgesOf, MEASURES, scaleFor, valueAtEdge } from '@/utils/rangeScales';
import { Histogram } from './Histogram';
import { SliderThumb } from './SliderThumb';

export function RangeSlider({ measure, edits }: { measure: Measure; edits: FilterEdits }) {
  const [width, setWidth] = useState(0);
  const { search, facets } = edits;
  const [min, max] = RANGES[measure];
  const scale = scaleFor(measure, search);
  const bars = scale.bars.length;
  const [low, high] = edgesOf(scale, search[min], search[max]);
  const words = (value?: number) => (value === undefined ? 'Any' : MEASURES[measure].format(value));

  function thumb(end: 'min' | 'max') {
    const bound = end === 'min' ? min : max;
    const textAt = (edge: number) => words(valueAtEdge(scale, end, edge));
    return {
      valueText: words(search[bound]),
      barWidth: width / bars,
      onSlide: (edge: number) => edits.type(bound, textAt(edge)),
      onSettle: (edge: number) => edits.settle({ [bound]: textAt(edge) }),
    };
  }

  // Where the thumbs overlap, the one with more room to move can be reached.
  const minOnTop = low > bars / 2;
  return (
    <View style={styles.slider} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <Histogram
        counts={scale.bars.map((_, bar) => facets?.histograms[measure][scale.firstBar + bar] ?? 0)}
        edges={[low, high]}
      />
      <SliderThumb label={`Minimum ${measure}`} edge={low} limits={[0, high - 1]} onTop={minOnTop} {...thumb('min')} />
      <SliderThumb
        label={`Maximum ${measure}`}
        edge={high}
        limits={[low + 1, bars]}
        onTop={!minOnTop}
        {...thumb('max')}
      />
    </View>
  );
}

const styles = StyleSheet.create({ slider: { marginHorizontal: space.lg, paddingBottom: size.target / 2 - 1 } });
