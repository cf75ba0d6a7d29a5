import { useEffect } from "react";
import { useDispatch, useSelector, useStore } from "react-redux";
import { resolveDeepLink } from "@domain/deepLinks";
import { useServices } from "@hooks/useServices";
import { selectAccounts } from "@redux/selectors";
import { linkHandled, linkOpened } from "@redux/slices/sessionSlice";
import { ROUTES } from "./routeNames";

const TAB_ROUTES = { overview: ROUTES.overview, resets: ROUTES.resets };
const STACK_ROUTES = {
  account: ROUTES.accountDetail,
  add_account: ROUTES.addAccount,
};

/** Closes the open screens first, so that Back always leads from a link to a tab. */
const openDestination = (navigation, { destination, params }) => {
  navigation.navigate(
    ROUTES.tabs,
    { screen: TAB_ROUTES[destination] ?? ROUTES.overview },
    { pop: true },
  );
  if (STACK_ROUTES[destination]) {
    navigation.navigate(STACK_ROUTES[destination], params);
  }
};

/**
 * Opens deep links and pressed notifications. Both wait in the store as pendingUrl,
 * because they can arrive before the accounts are loaded and the navigator is ready.
 */
export const useLinkNavigation = (navigation, isReady) => {
  const { deepLinks } = useServices();
  const store = useStore();
  const dispatch = useDispatch();
  const pendingUrl = useSelector((state) => state.session.pendingUrl);

  useEffect(() => {
    deepLinks.getInitialUrl().then((url) => url && dispatch(linkOpened(url)));
    return deepLinks.subscribe((url) => dispatch(linkOpened(url)));
  }, [deepLinks, dispatch]);

  useEffect(() => {
    if (isReady && pendingUrl !== null) {
      openDestination(
        navigation,
        resolveDeepLink(pendingUrl, selectAccounts(store.getState())),
      );
      dispatch(linkHandled());
    }
  }, [isReady, pendingUrl, navigation, store, dispatch]);
};
