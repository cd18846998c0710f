import { EmptyCard } from './EmptyCard';

interface Props {
  title?: string;
  message?: string;
  onRetry: () => unknown;
  retrying?: boolean;
}

export const ErrorCard = ({
  title = "That didn't load",
  message = 'Check your connection, then try again.',
  onRetry,
  retrying,
}: Props) => (
  <EmptyCard
    failed
    icon="alert-circle-outline"
    title={title}
    message={message}
    action={{ label: 'Try again', onPress: () => void onRetry(), busy: retrying }}
  />
);
