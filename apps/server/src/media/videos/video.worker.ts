import { cleanVideo, type VideoOutcome } from './cleanVideo';

const [source, target, poster] = process.argv.slice(2) as [string, string, string];
const outcome = await cleanVideo(source, target, poster).catch((): VideoOutcome => ({ refusal: 'damaged' }));

// The outcome is the last line, since libraries may print too.
process.stdout.write(`\n${JSON.stringify(outcome)}`);
