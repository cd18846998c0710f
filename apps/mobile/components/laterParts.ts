import { FilterColumn } from './filters/FilterColumn';
import { FilterSheet } from './filters/FilterSheet';
import { ReportSheet } from './safety/ReportSheet';

/** Heavy parts that Browse and a profile open but do not need for their first paint. They get them from `useLaterParts`. */
export const laterParts = { FilterColumn, FilterSheet, ReportSheet };
