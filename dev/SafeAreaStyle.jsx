/**
 * A page cannot set env(safe-area-inset-*). On the web, SafeAreaProvider reads those
 * values from the padding of a hidden element, so this rule overrides that padding.
 * The provider subtracts its own distance from the window's edges, hence the margins.
 */
const SafeAreaStyle = ({ layout: { insets, marginTop, marginBottom } }) => (
  <style>
    {`body > [style*="safe-area-inset-top"] {
      padding-top: ${marginTop + insets.top}px !important;
      padding-bottom: ${marginBottom + insets.bottom}px !important;
    }`}
  </style>
);

export default SafeAreaStyle;
