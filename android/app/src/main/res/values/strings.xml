<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name">Leeway</string>
    <string name="widget_loading">Loading usage</string>
    <string name="widget_recommended_label">Recommended</string>
    <string name="widget_recommended_description">The AI with the most usage left.</string>
    <string name="widget_comparison_label">Comparison</string>
    <string name="widget_comparison_description">5-hour usage left for each account, side by side.</string>
    <string name="widget_details_label">Details</string>
    <string name="widget_details_description">5-hour and weekly usage left, with reset times.</string>
</resources>
