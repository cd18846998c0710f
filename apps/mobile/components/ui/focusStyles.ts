import { Platform, type ViewStyle } from 'react-native';

/** Marks a region that `landOn` may hand the focus to. public/index.html draws it no ring. */
export const FOCUS_LANDING = Platform.select<object>({ web: { dataSet: { landing: 'true' } } });

/** For a control that fills a frame which would cut off a ring drawn outside it. */
export const INNER_RING: ViewStyle = { outlineOffset: -3 };

/** For a scroller with something floating over an end, so that Tab stops clear of it. */
export const coveredBy = ({ top = 0, bottom = 0 }) =>
  Platform.select({ web: { scrollPaddingTop: top, scrollPaddingBottom: bottom } as ViewStyle });
