import { useEffect, useState } from "react";
import { useDispatch, useSelector } from "react-redux";
import { loadHistory } from "@redux/thunks/historyThunks";

/** Reads an account's samples, and again after each write. `status` is "loading", "loaded" or "failed". */
export const useHistory = (accountId) => {
  const dispatch = useDispatch();
  const revision = useSelector((state) => state.session.historyRevision);
  const [history, setHistory] = useState({ status: "loading", samples: [] });

  useEffect(() => {
    let isCurrent = true;
    dispatch(loadHistory(accountId)).then(
      (samples) => isCurrent && setHistory({ status: "loaded", samples }),
      () => isCurrent && setHistory({ status: "failed", samples: [] }),
    );
    return () => {
      isCurrent = false;
    };
  }, [dispatch, accountId, revision]);

  return history;
};
