import type { listReports } from '../moderation/review';

/** Users' text could otherwise move the cursor, reorder a line, or forge one. */
export const printable = (text: string) => text.replace(/[\p{Cc}\p{Bidi_Control}\u2028\u2029]/gu, ' ');

export const counted = (count: number, noun: string) =>
  `${count.toLocaleString('en-GB')} ${noun}${count === 1 ? '' : 's'}`;

type Report = Omit<Awaited<ReturnType<typeof listReports>>[number], 'createdAt' | 'resolvedAt'> & {
  createdAt: string;
  listingUrl: string | null;
};

const person = ({ displayName, email }: Report['author']) => printable(`${displayName} <${email ?? 'deleted'}>`);

const quoted = (text: string) => text.split('\n').map((line) => `    > ${printable(line)}`);

export const describeReport = (report: Report) =>
  [
    `Report ${report.id}, ${report.createdAt}`,
    report.listingId
      ? `  Listing   ${report.listingId}  ${report.listingUrl ?? `(${report.listingStatus})`}`
      : `  Message   ${report.messageId}`,
    `  Author    ${report.authorId}  ${person(report.author)}${report.authorSuspended ? '  (suspended)' : ''}`,
    `  Reporter  ${report.reporterId}  ${person(report.reporter)}`,
    '  Reason',
    ...quoted(report.reason),
    ...(report.copiedText ? ['  Text when reported', ...quoted(report.copiedText)] : []),
  ].join('\n');
