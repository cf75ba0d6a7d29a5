import { stateLoaded } from "../actions";
import { STATE_KEY } from "../persistence/recordKeys";
import {
  EMPTY_RECORDS,
  parseState,
  serializeState,
} from "../persistence/stateDocument";
import { selectIsLoaded } from "../selectors";
import { stateLoadFailed } from "../slices/sessionSlice";

/** Starts with no records. Keychain entries outlive an uninstall, so it deletes them first. */
export const loadEmptyState =
  () =>
  async (dispatch, _getState, { credentialStore }) => {
    await credentialStore.clearCredentials();
    dispatch(stateLoaded(EMPTY_RECORDS));
  };

const readState =
  () =>
  async (dispatch, _getState, { keyValueStore }) => {
    const text = await keyValueStore.getItem(STATE_KEY);
    if (text === null) {
      await dispatch(loadEmptyState());
      return;
    }
    const { records, failure } = parseState(text);
    dispatch(failure ? stateLoadFailed(failure) : stateLoaded(records));
  };

/** Loads the stored state unless it is loaded already. Resolves to whether it is loaded. */
export const loadState =
  () =>
  async (dispatch, getState, { runtime }) => {
    const isLoaded = () => selectIsLoaded(getState());
    if (!isLoaded()) {
      await runtime.enqueueStorageTask(async () => {
        if (!isLoaded()) {
          await dispatch(readState()).catch(() =>
            dispatch(stateLoadFailed("unreadable")),
          );
        }
      });
    }
    return isLoaded();
  };

/** Call it only inside a storage task, so that writes keep their order. */
export const saveState =
  () =>
  async (_dispatch, getState, { keyValueStore, runtime }) => {
    const text = serializeState(getState());
    if (text !== runtime.savedStateText) {
      await keyValueStore.setItem(STATE_KEY, text);
      runtime.savedStateText = text;
    }
  };
