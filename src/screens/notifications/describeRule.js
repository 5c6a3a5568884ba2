import { CalendarIcon, ClockIcon, SunIcon, ZapIcon } from '../../components/icons.js';
import { t } from '../../i18n/i18n.js';
import { formatAlertCondition } from '../../i18n/notificationText.js';
import { formatClockTime } from '../../i18n/timeText.js';
import { colors } from '../../theme/theme.js';

const STYLE_BY_KIND = {
  dailySummary: { icon: CalendarIcon, color: colors.accent },
  bestWindow: { icon: ClockIcon, color: colors.cheap },
  priceAlert: { icon: ZapIcon, color: colors.expensive },
  solarGrid: { icon: SunIcon, color: colors.solar },
};

function formatRuleDetail(rule) {
  if (rule.kind === 'priceAlert') return formatAlertCondition(rule);
  if (rule.kind === 'dailySummary')
    return t('notifications.dailySummary.detail', { time: formatClockTime(rule.minuteOfDay) });
  return t(`notifications.${rule.kind}.detail`);
}

/** Returns the `ListRow` props of a notification rule. */
export function describeRule(rule) {
  return {
    ...STYLE_BY_KIND[rule.kind],
    isIconOptional: true,
    title: t(`notifications.${rule.kind}.title`),
    detail: formatRuleDetail(rule),
  };
}
