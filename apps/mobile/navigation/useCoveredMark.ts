/** A phone's navigator puts covered screens out of reach itself. */
export const useCoveredMark = (_showing: boolean): object | undefined => undefined;
