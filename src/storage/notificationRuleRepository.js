/** Resolves to the rules that the user has edited, keyed by kind. */
export async function readNotificationRules(database) {
  const rules = await database.readRecords('SELECT json FROM notification_rules');
  return Object.fromEntries(rules.map((rule) => [rule.kind, rule]));
}

export function writeNotificationRule(database, rule) {
  return database.writeStatements({
    sql: 'INSERT OR REPLACE INTO notification_rules (kind, json) VALUES (?, ?)',
    params: [rule.kind, JSON.stringify(rule)],
  });
}
