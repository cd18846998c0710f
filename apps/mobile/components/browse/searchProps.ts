import type { Search } from '@horse-marketplace/domain/search/query';
import type { EditSearch } from '@/hooks/useBrowseSearch';

export interface SearchProps {
  search: Search;
  edit: EditSearch;
}
