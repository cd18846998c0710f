import { FilterColumn } from './filters/FilterColumn';
import { FilterSheet } from './filters/FilterSheet';

/** Heavy parts that Browse opens but does not need for its first paint. It gets them from `useLaterParts`. */
export const laterParts = { FilterColumn, FilterSheet };
