// Notifications start off, because the first toggle-on requests the permission.
export const DEFAULT_SETTINGS = {
  refillNotify: false,
  lowQuotaNotify: false,
  loginNotify: false,
  quietHold: false,
  gaugeDefaultAccountId: null,
  isNotificationOfferDismissed: false,
};

export const shouldOfferNotifications = ({
  isNotificationOfferDismissed,
  refillNotify,
  loginNotify,
}) => !isNotificationOfferDismissed && !refillNotify && !loginNotify;
