// Controls of the preview, for the browser's console and the end-to-end tests: `window.preview`.
import { apiClient } from '../src/api/client';
import { clearQueries, queryClient } from '../src/api/queryClient';
import {
  closeAllOverlays,
  useOverlayStore,
} from '../src/components/overlays/overlayStore';
import { hideToast } from '../src/components/overlays/Toast';
import { businessScreens } from '../src/navigation/businessScreens';
import { services } from './services';

const AppTabs = businessScreens.Tabs;
let stackNavigation;

function PreviewTabs(props) {
  stackNavigation = props.navigation;
  return <AppTabs {...props} />;
}

function createPendingPromise() {
  return new Promise(() => {});
}

/** The stack knows the tabs only after the user has changed the tab. */
function listRouteNames() {
  const { routeNames, routes } = stackNavigation.getState();
  return [
    ...routes[0].state.routeNames,
    ...routeNames.filter(name => name !== 'Tabs'),
  ];
}

/** Shows a new instance of a tab or stack route, and discards the input of an open form. */
function openRoute(name, params) {
  const { routeNames, routes } = stackNavigation.getState();
  closeAllOverlays();
  hideToast();
  stackNavigation.reset({
    routes: routeNames.includes(name)
      ? [routes[0], { name, params }]
      : [{ name: 'Tabs', params: { screen: name, params } }],
  });
  const [discardDialog] = useOverlayStore.getState().overlays;
  discardDialog?.closeOverlay(true);
}

function stallRequests(shouldStall) {
  apiClient.interceptors.request.use(request =>
    shouldStall(request) ? createPendingPromise() : request,
  );
}

export function installPreviewControls() {
  businessScreens.Tabs = PreviewTabs;
  window.preview = {
    listRouteNames,
    openRoute,
    listFetchingQueries: () =>
      queryClient
        .getQueryCache()
        .findAll({ fetchStatus: 'fetching' })
        .map(query => query.queryHash),
    clearMemoryCache: () => queryClient.clear(),
    clearAllCaches: clearQueries,
    /** Leaves every later read pending, until the page is reloaded. */
    stallReads: () => stallRequests(({ method }) => method === 'get'),
    /** Leaves every later write to the server or the offline queue pending, until the page is reloaded. */
    stallWrites() {
      stallRequests(({ method }) => method !== 'get');
      // Other keys stay writable, because the profile and checkpoint queries wait for their writes.
      const { storage } = services;
      const setItem = storage.setItem.bind(storage);
      storage.setItem = (key, value) =>
        key.startsWith('queue/') ? createPendingPromise() : setItem(key, value);
    },
  };
}
