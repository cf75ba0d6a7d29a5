export const ROUTES = {
  tabs: "Tabs",
  overview: "Overview",
  resets: "Resets",
  widgets: "Widgets",
  settings: "Settings",
  addAccount: "AddAccount",
  login: "Login",
  accountDetail: "AccountDetail",
  favorites: "Favorites",
  gaugeAccount: "GaugeAccount",
  privacy: "Privacy",
  integrations: "Integrations",
};
