import { eq } from 'drizzle-orm';
import type { Executor } from '../../infrastructure/db/database';
import { getRowOrNotFound } from '../../infrastructure/db/rows';
import { organizations, type OrganizationRow } from './schema';

export async function getOrganization(executor: Executor, orgId: string): Promise<OrganizationRow> {
  const rows = await executor.select().from(organizations).where(eq(organizations.id, orgId));
  return getRowOrNotFound(rows, `Organization ${orgId}`);
}
