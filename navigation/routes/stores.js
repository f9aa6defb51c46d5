export const STORE_ROUTES = {
  StorePage: { path: 'stores/:storeId', getComponent: () => require('../../screens/stores/StorePageScreen').default },
  EditStore: { getComponent: () => require('../../screens/stores/EditStoreScreen').default },
};
