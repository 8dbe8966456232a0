import { FREE_ENTITLEMENT } from '../constants/defaults';
import type { Entitlement } from '../types/billing';
import type { Database } from '../types/services';

interface EntitlementRow {
  premium: number;
  plan: Entitlement['plan'];
  in_trial: number;
}

export async function loadEntitlement(database: Database): Promise<Entitlement> {
  const [row] = await database.getAllAsync<EntitlementRow>('SELECT * FROM entitlement', []);
  if (row === undefined) {
    return FREE_ENTITLEMENT;
  }
  return { premium: row.premium === 1, plan: row.plan, inTrial: row.in_trial === 1 };
}

export async function saveEntitlement(
  database: Database,
  entitlement: Entitlement,
  checkedAt: number,
): Promise<void> {
  await database.runAsync(
    `INSERT OR REPLACE INTO entitlement (id, premium, plan, in_trial, checked_at)
     VALUES (1, ?, ?, ?, ?)`,
    [Number(entitlement.premium), entitlement.plan, Number(entitlement.inTrial), checkedAt],
  );
}
