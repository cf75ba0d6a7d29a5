import { useState } from "react";
import OfflineNotice from "@components/OfflineNotice";
import Screen from "@components/Screen";
import ScrollContent from "@components/ScrollContent";
import { listLimits } from "@domain/accountUsage";
import { useCloseOnBack } from "@hooks/useCloseOnBack";
import { useDeepSelector } from "@hooks/useDeepSelector";
import { useSyncRefreshControl } from "@hooks/useSyncRefreshControl";
import { selectAccountUsage } from "@redux/selectors";
import AccountActions from "./AccountActions";
import DetailHeader from "./DetailHeader";
import ExtraLimitsCard from "./ExtraLimitsCard";
import ForecastNotices from "./ForecastNotices";
import HistoryCard from "./history/HistoryCard";
import LimitsCard from "./LimitsCard";
import NotificationOffer from "./NotificationOffer";
import RemoveSheet from "./RemoveSheet";
import RenameSheet from "./RenameSheet";
import StatusNotices from "./StatusNotices";

const SHEETS = { rename: RenameSheet, remove: RemoveSheet };

const AccountDetail = ({ account }) => {
  const usage = useDeepSelector((state) =>
    selectAccountUsage(state, account.id),
  );
  const refreshControl = useSyncRefreshControl([account.id]);
  const [sheetName, setSheetName] = useState(null);
  const closeSheet = () => setSheetName(null);
  useCloseOnBack(sheetName !== null, closeSheet);
  const OpenSheet = SHEETS[sheetName];

  return (
    <Screen
      sheet={OpenSheet && <OpenSheet account={account} onClose={closeSheet} />}
    >
      <DetailHeader account={account} />
      <ScrollContent refreshControl={refreshControl}>
        <OfflineNotice />
        <StatusNotices account={account} status={usage.status} />
        <LimitsCard usage={usage} />
        <ForecastNotices usage={usage} />
        <NotificationOffer />
        {listLimits(usage).length > 0 && <HistoryCard usage={usage} />}
        <ExtraLimitsCard usage={usage} credits={account.credits} />
        <AccountActions
          account={account}
          usage={usage}
          onRename={() => setSheetName("rename")}
          onRemove={() => setSheetName("remove")}
        />
      </ScrollContent>
    </Screen>
  );
};

export default AccountDetail;
