import { StarterCatalogueScreen } from './StarterCatalogueScreen';

export const catalogueScreens = { StarterCatalogue: StarterCatalogueScreen };
