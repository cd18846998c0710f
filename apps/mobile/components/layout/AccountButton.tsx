import { DiscButton } from '@/components/ui/DiscButton';

export const AccountButton = ({ variant }: { variant: 'onNav' | 'dark' }) => (
  <DiscButton icon="person-outline" label="Account" variant={variant} to={{ screen: 'Account' }} />
);
