import { laterCode, type LaterCodeState } from './laterCode';

const INSTALLED: LaterCodeState = { code: laterCode, failed: false, load() {} };

/** A phone has all of its code already. */
export const useLaterCode = () => INSTALLED;
