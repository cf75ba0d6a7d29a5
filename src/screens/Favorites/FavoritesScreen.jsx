import Plus from "lucide-react-native/icons/plus";
import Star from "lucide-react-native/icons/star";
import { useDispatch, useSelector } from "react-redux";
import EmptyState from "@components/EmptyState";
import ListCard from "@components/ListCard";
import Notice from "@components/Notice";
import PillButton from "@components/PillButton";
import Screen from "@components/Screen";
import ScrollContent from "@components/ScrollContent";
import Section from "@components/Section";
import StackHeader from "@components/StackHeader";
import { useDeviceTerms } from "@hooks/useDeviceTerms";
import { ROUTES } from "@navigation/routeNames";
import { selectAccounts } from "@redux/selectors";
import { reorderFavorites } from "@redux/thunks/accountThunks";
import FavoriteRow from "./FavoriteRow";
import ReorderableList from "./ReorderableList";

const FavoritesScreen = ({ navigation }) => {
  const dispatch = useDispatch();
  const { displayLocations } = useDeviceTerms();
  const accounts = useSelector(selectAccounts);
  const favorites = accounts.filter(({ favorite }) => favorite);
  const otherAccounts = accounts.filter(({ favorite }) => !favorite);
  const explanation = `Favorites come first ${displayLocations}.`;

  return (
    <Screen>
      <StackHeader title="Favorites" />
      <ScrollContent>
        {accounts.length === 0 ? (
          <EmptyState
            icon={Star}
            title="No accounts to star"
            body={explanation}
          >
            <PillButton
              title="Add account"
              icon={Plus}
              onPress={() => navigation.navigate(ROUTES.addAccount)}
            />
          </EmptyState>
        ) : (
          <Section title="Starred" footnote={explanation}>
            {favorites.length === 0 ? (
              <Notice
                icon={Star}
                title="No favorites yet"
                body="Tap an account below to star it."
              />
            ) : (
              <ReorderableList
                accounts={favorites}
                onReorder={(ids) => dispatch(reorderFavorites(ids))}
              />
            )}
          </Section>
        )}
        {otherAccounts.length > 0 && (
          <Section title="Other accounts">
            <ListCard>
              {otherAccounts.map((account) => (
                <FavoriteRow key={account.id} account={account} />
              ))}
            </ListCard>
          </Section>
        )}
      </ScrollContent>
    </Screen>
  );
};

export default FavoritesScreen;
