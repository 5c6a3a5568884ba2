export const ENTSOE_CONFIG = {
  url: 'https://web-api.tp.entsoe.eu/api',
  token: process.env.EXPO_PUBLIC_ENTSOE_TOKEN,
};
