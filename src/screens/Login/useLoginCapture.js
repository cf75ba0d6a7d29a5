import { useEffect, useRef, useState } from "react";
import { useDispatch } from "react-redux";
import { useServices } from "@hooks/useServices";
import { addAccount, renewLogin } from "@redux/thunks/accountThunks";
import { findLoginConflict } from "@redux/thunks/loginConflictThunks";

// A provider can refuse a new login for a few seconds.
const AUTH_RETRY_DELAYS_MS = [1500, 3000, 4500];

/**
 * Turns a login page's session into a saved account. `step.name` is "browsing",
 * "verifying", "organizations", "duplicate", "different_user", "saving" or "failed".
 * The session and the captured login stay in refs, outside Redux and navigation.
 */
export const useLoginCapture = ({ provider, name, accountId }, onSaved) => {
  const { usageSources } = useServices();
  const dispatch = useDispatch();
  const [step, setStep] = useState({ name: "browsing" });
  const sessionRef = useRef(null);
  const loginRef = useRef(null);
  const retryTimeoutRef = useRef(null);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
      clearTimeout(retryTimeoutRef.current);
    };
  }, []);

  const showFailure = (reason) => setStep({ name: "failed", reason });

  const saveLogin = async () => {
    const login = loginRef.current;
    setStep({ name: "saving" });
    try {
      const savedAccountId = await dispatch(
        accountId
          ? renewLogin({ accountId, login })
          : addAccount({ provider, name, login }),
      );
      if (isMountedRef.current) {
        onSaved(savedAccountId);
      }
    } catch {
      showFailure("storage");
    }
  };

  const checkAndSaveLogin = async (login) => {
    loginRef.current = login;
    const conflict = await dispatch(
      findLoginConflict({ provider, accountId, identity: login.identity }),
    );
    if (conflict) {
      setStep({ name: conflict.kind, accountName: conflict.accountName });
    } else if (isMountedRef.current) {
      await saveLogin();
    }
  };

  const captureLogin = async ({ organizationId, retryCount = 0 } = {}) => {
    setStep({ name: "verifying" });
    const result = await usageSources[provider].captureCredential({
      ...sessionRef.current,
      organizationId,
    });
    if (!isMountedRef.current) {
      return;
    }
    if (result.failure === "auth" && retryCount < AUTH_RETRY_DELAYS_MS.length) {
      retryTimeoutRef.current = setTimeout(
        () => captureLogin({ organizationId, retryCount: retryCount + 1 }),
        AUTH_RETRY_DELAYS_MS[retryCount],
      );
    } else if (result.failure) {
      showFailure(result.failure);
    } else if (result.organizations) {
      setStep({ name: "organizations", organizations: result.organizations });
    } else {
      await checkAndSaveLogin(result).catch(() => showFailure("storage"));
    }
  };

  const updateSession = (session) => {
    sessionRef.current = session;
  };

  return { step, updateSession, captureLogin, saveLogin, showFailure };
};
