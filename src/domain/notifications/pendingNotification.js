import { v5 as createNameBasedUuid } from "uuid";

/**
 * The id derives from accountId, kind and window, so a notification that is
 * submitted again, even after a lost write, replaces itself in the system.
 */
export const createPendingNotification = ({
  kind,
  accountId,
  window = null,
  dueAt,
}) => ({
  id: createNameBasedUuid(
    `leeway://account/${accountId}/${kind}/${window}`,
    createNameBasedUuid.URL,
  ),
  kind,
  accountId,
  window,
  dueAt,
  fireAt: dueAt,
  isSubmitted: false,
});

/** The system gives no delivery receipt. */
export const isDelivered = ({ isSubmitted, fireAt }, now) =>
  isSubmitted && fireAt <= now;
