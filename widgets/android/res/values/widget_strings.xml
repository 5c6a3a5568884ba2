<?xml version="1.0" encoding="utf-8"?>
<resources>
  <string name="widget_no_prices">Open the app to load prices</string>
  <string name="widget_pro_required">Unlock with Kilospot Pro</string>
  <string name="widget_no_solar_system">Set up your solar panels in the app</string>
  <string name="widget_no_solar_forecast">Open the app to load the forecast</string>
  <string name="widget_market_price">Market price %1$s %2$s</string>

  <string name="widget_small_label">Price now</string>
  <string name="widget_small_description">The market price, what you pay and the hours ahead.</string>
  <string name="widget_medium_label">Next 24 hours</string>
  <string name="widget_medium_description">The market price, what you pay and the next cheap hours.</string>
  <string name="widget_large_label">48-hour forecast</string>
  <string name="widget_large_description">Today and tomorrow, with your tariff over the market price. Needs Pro.</string>
  <string name="widget_solar_day_label">Solar today</string>
  <string name="widget_solar_day_description">What your panels should produce today, hour by hour. Needs Pro.</string>
  <string name="widget_solar_week_label">Solar week</string>
  <string name="widget_solar_week_description">What your panels should produce over the next 7 days. Needs Pro.</string>
</resources>
