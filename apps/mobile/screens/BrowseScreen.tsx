import { BrowseView } from '@/components/browse/BrowseView';
import { Page } from '@/components/layout/Page';
import { useBrowseSearch } from '@/hooks/useBrowseSearch';
import type { RouteProps } from '@/types/navigation';

export function BrowseScreen({ route }: RouteProps<'Browse'>) {
  const { search, edit } = useBrowseSearch(route.params);
  return <Page>{search && <BrowseView search={search} edit={edit} />}</Page>;
}
