import { TEXT_LIMITS } from '../limits';
import { text } from './common';

export const reportReason = text('Reason', TEXT_LIMITS.reportReason);
