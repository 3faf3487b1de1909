import { useGetCatalogQuery } from './api';
import { formatPlatform, formatRegion } from './labels';

const EMPTY_CATALOG = { games: [], regions: [], platforms: [] };

/** Returns the server's well-known games, regions and platforms. They are empty until loaded. */
const useCatalog = () => {
  const { data: { games, regions, platforms } = EMPTY_CATALOG } = useGetCatalogQuery();

  return {
    games,
    regionOptions: regions.map((value) => ({ value, label: formatRegion(value) })),
    platformOptions: platforms.map((value) => ({ value, label: formatPlatform(value) })),
  };
};

export default useCatalog;
